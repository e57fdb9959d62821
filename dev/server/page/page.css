h2 {
  margin-block: 0.25rem 0.5rem;
  color: var(--quiet);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

dt,
.card p {
  font-size: 0.8125rem;
}

dt {
  color: var(--quiet);
}

dd {
  font-weight: 500;
  user-select: all;
}

dd + dt {
  margin-top: 0.75rem;
}

.control {
  display: grid;
  grid-template-columns: 1fr 6.25rem;
  align-items: center;
  gap: 0.75rem;
}

.control + .control {
  padding-top: 1rem;
  border-top: 1px solid var(--border);
}

.control input {
  width: 0;
  min-width: 100%;
}

.field + .button {
  align-self: end;
}

.button.plain {
  background: var(--quiet-tint);
  color: var(--text);
}

.done {
  color: var(--accent);
  font-weight: 600;
  scroll-margin-top: 50vh;
}

.done:not(:target) {
  display: none;
}

.control.wide {
  grid-template-columns: 1fr;
}

.choices {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(5.75rem, 1fr));
  gap: 0.5rem;
}
