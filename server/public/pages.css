:root {
  color-scheme: light dark;
  --page: #f4f6f9;
  --card: #ffffff;
  --border: #dce1e9;
  --text: #0e1526;
  --quiet: #4b5b76;
  --quiet-tint: #e6eaf0;
  --accent: #1c56be;
  --on-accent: #ffffff;
  --accent-tint: #eaf1fd;
  --good: #157339;
  --good-tint: #e1f7e9;
  --caution: #9a4a08;
  --caution-tint: #fef2d5;
  --bad: #b42020;
  --bad-tint: #fde7e7;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #080c16;
    --card: #141d30;
    --border: #222e48;
    --text: #f2f5f9;
    --quiet: #9eacc1;
    --quiet-tint: #1d2840;
    --accent: #6aa9f7;
    --on-accent: #080c16;
    --accent-tint: #172a48;
    --good: #55dc8a;
    --good-tint: #12301f;
    --caution: #f7c04a;
    --caution-tint: #352a10;
    --bad: #f88585;
    --bad-tint: #3a1a1d;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 34rem;
  margin-inline: auto;
  padding: 1.5rem 1rem 3rem;
  background: var(--page);
  color: var(--text);
  font-family: 'Inter Variable', system-ui, sans-serif;
  line-height: 1.4;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.375rem;
  letter-spacing: -0.02em;
  line-height: 1.25;
  text-wrap: balance;
}

h2 {
  font-size: 1rem;
  font-weight: 600;
}

strong {
  font-weight: 600;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.quiet {
  color: var(--quiet);
}

.lead {
  margin-top: 0.25rem;
  color: var(--quiet);
  font-size: 0.9375rem;
}

.bad {
  color: var(--bad);
}

.stack {
  display: grid;
  gap: 1rem;
}

.masthead {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  margin-bottom: 1rem;
}

.masthead p {
  font-size: 0.875rem;
}

.emblem,
.monogram {
  flex: none;
  align-self: start;
  width: 2.5rem;
  height: 2.5rem;
}

.monogram {
  display: grid;
  place-items: center;
  border-radius: 0.75rem;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
}

.card {
  padding: 1rem;
  border: 1px solid var(--border);
  border-radius: 1rem;
  background: var(--card);
}

.field {
  display: grid;
  gap: 0.25rem;
  font-size: 0.8125rem;
}

.field label {
  color: var(--quiet);
  font-weight: 500;
}

.field :is(input, textarea) {
  width: 100%;
  min-height: 3rem;
  padding: 0.75rem;
  border: 1px solid var(--border);
  border-radius: 0.75rem;
  background: var(--card);
  color: inherit;
  font: inherit;
  font-size: 1rem;
}

.field textarea {
  resize: vertical;
}

.field :focus-visible {
  outline-offset: -1px;
}

.card .field input {
  background: var(--page);
}

.field input[readonly] {
  background: var(--quiet-tint);
}

.field [aria-invalid='true'] {
  border-color: var(--bad);
  outline-color: var(--bad);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  min-height: 3rem;
  padding: 0.5rem 1rem;
  border: 0;
  border-radius: 0.75rem;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button.outlined {
  border: 1px solid var(--border);
  background: var(--card);
  color: var(--text);
}

.button.bare {
  background: none;
  color: var(--accent);
}

.button.danger {
  background: var(--bad);
}

@media (hover: hover) {
  .button:hover {
    filter: brightness(0.95);
  }
}

.button:active {
  opacity: 0.7;
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.75;
  stroke-linecap: round;
  stroke-linejoin: round;
  vertical-align: text-bottom;
}

.written {
  font-size: 0.9375rem;
  white-space: pre-wrap;
}

.notice {
  padding: 0.75rem 1rem;
  border-radius: 1rem;
}

.notice p {
  font-size: 0.875rem;
}

.notice .button {
  margin-block: 0.75rem 0.25rem;
}

.tone-accent {
  background: var(--accent-tint);
  color: var(--accent);
}

.tone-good {
  background: var(--good-tint);
  color: var(--good);
}

.tone-caution {
  background: var(--caution-tint);
  color: var(--caution);
}

.tone-bad {
  background: var(--bad-tint);
  color: var(--bad);
}

.tone-quiet {
  background: var(--quiet-tint);
  color: var(--quiet);
}

.group h2 {
  margin-block: 0.25rem 0.5rem;
  color: var(--quiet);
  font-size: 0.75rem;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.group ul {
  padding: 0;
}

.group li {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  padding: 0.75rem 1rem;
  font-size: 0.9375rem;
}

.group li + li {
  border-top: 1px solid var(--border);
}

.group li p {
  font-size: 0.8125rem;
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.25rem;
  height: 2.25rem;
  border-radius: 0.625rem;
}
