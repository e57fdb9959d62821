.stack {
  gap: 0.75rem;
}

footer {
  margin-top: 0.75rem;
}

/* Read by screen readers alone. */
.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

/* Text */

.label {
  margin-bottom: 0.25rem;
  color: var(--quiet);
  font-size: 0.8125rem;
  font-weight: 500;
}

.figure {
  font-size: 2rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  letter-spacing: -0.02em;
  line-height: 1.25;
}

.detail {
  margin-top: 0.25rem;
  color: var(--quiet);
  font-size: 0.875rem;
}

/* Parts with a dot between them. On a new line, the dot falls outside and is hidden. */
.dotted {
  display: flex;
  flex-wrap: wrap;
  column-gap: 0.75rem;
  overflow: hidden;
  color: var(--quiet);
  font-size: 0.875rem;
}

.dotted > * + ::before {
  content: '·';
  display: inline-block;
  width: 0.75rem;
  margin-left: -0.75rem;
  text-align: center;
}

.footnote {
  color: var(--quiet);
  font-size: 0.75rem;
  font-weight: 500;
  text-align: center;
}

.empty {
  padding: 2rem 1rem;
  text-align: center;
  text-wrap: balance;
}

.empty .tile {
  width: 3.5rem;
  height: 3.5rem;
  margin: 0 auto 0.75rem;
  border-radius: 1rem;
  font-size: 1.375rem;
}

/* Tabs */

.tabs {
  display: flex;
  flex-wrap: wrap;
  margin-bottom: 0.75rem;
  border-radius: 0.75rem;
  background: var(--quiet-tint);
}

.tabs a {
  display: flex;
  flex: auto;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  min-height: 2.75rem;
  border: 3px solid transparent;
  border-radius: 0.75rem;
  color: var(--quiet);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}

.tabs a[aria-current],
.count {
  background: var(--accent) padding-box;
  color: var(--on-accent);
}

.tabs a:active,
.summary:active {
  opacity: 0.7;
}

/* Badges */

.badge,
.count {
  flex: none;
  padding: 0.125rem 0.5rem;
  border-radius: 1rem;
  font-size: 0.75rem;
  font-weight: 600;
}

/* Invoices */

.summary {
  display: grid;
  gap: 0.25rem;
  color: inherit;
  text-decoration: none;
}

.summary:hover h2 {
  text-decoration: underline;
}

.row {
  display: flex;
  align-items: start;
  justify-content: space-between;
  gap: 0.75rem;
}

.row-end {
  flex: none;
  max-width: 65%;
  font-variant-numeric: tabular-nums;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 0.75rem;
}

/* Side by side, the second takes all spare room. Once they wrap, each fills its row. */
.actions > :not(:only-child) {
  flex: auto;
}

.actions > :nth-child(2) {
  flex-grow: 999;
}

.waiting {
  display: grid;
  place-items: center;
  padding: 0.75rem;
  border-radius: 0.75rem;
  font-size: 0.875rem;
  font-weight: 600;
}

.facts {
  display: grid;
  gap: 0.5rem;
  padding-top: 0.75rem;
  border-top: 1px solid var(--border);
  font-size: 0.9375rem;
}

/* Messages */

.thread {
  display: grid;
  gap: 0.75rem;
  padding: 0.25rem 0;
}

.thread li {
  display: grid;
  justify-items: start;
  gap: 0.25rem;
  scroll-margin-top: 40vh;
}

.thread .from-client {
  justify-items: end;
}

.thread time {
  padding-inline: 0.25rem;
  color: var(--quiet);
  font-size: 0.75rem;
}

.bubble {
  max-width: 85%;
  padding: 0.5rem 0.75rem;
  border: 1px solid var(--border);
  border-radius: 1rem 1rem 1rem 0.25rem;
  background: var(--card);
}

.from-client .bubble {
  border-color: var(--accent);
  border-radius: 1rem 1rem 0.25rem;
  background: var(--accent);
  color: var(--on-accent);
}
