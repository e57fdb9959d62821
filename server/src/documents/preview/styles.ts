import { COLORS } from '../look.ts';

const SHEET = `
* { box-sizing: border-box; margin: 0; }
html { color-scheme: only light; background: #fff; -webkit-text-size-adjust: 100%; }
body { max-width: 816px; margin: auto; padding: 56px; color: ${COLORS.text};
  font: 14px/1.45 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
p, td { white-space: pre-line; }
h1, .title { margin-bottom: 6px; font-size: 22px; line-height: 1.2; font-weight: 600; }
h2, th { color: ${COLORS.quiet}; font-size: 12px; font-weight: 600; }
.title { color: ${COLORS.accent}; text-align: right; }
.details, dt, .day, .name { color: ${COLORS.quiet}; }
header, .parties, footer { display: grid; gap: 20px 32px; align-items: start; }
header { grid-template-columns: 1fr 210px; }
.parties { grid-template-columns: 1fr 1fr 210px; margin-top: 28px; }
.party { margin: 2px 0; font-size: 16px; font-weight: 600; }
.due { padding: 12px 16px; background: ${COLORS.accentTint}; print-color-adjust: exact; }
.due p { color: ${COLORS.accent}; font-size: 24px; font-weight: 600; }
.due .long { font-size: 16px; }
dl div { display: flex; justify-content: space-between; gap: 12px; }
dd, .figure { text-align: right; white-space: nowrap; }
footer dd, .figure { font-variant-numeric: tabular-nums; }
table { width: 100%; margin-top: 28px; border-collapse: collapse; }
caption { padding-bottom: 6px; font-size: 16px; font-weight: 600; text-align: left; }
th, td { padding: 8px 0 8px 16px; text-align: left; vertical-align: top; }
th:first-child, td:first-child { padding-left: 0; }
th, .day { white-space: nowrap; }
.name { width: 130px; }
thead tr { border-bottom: 1px solid ${COLORS.text}; }
tbody tr { border-bottom: 1px solid ${COLORS.rule}; break-inside: avoid; }
tbody tr:last-child { border-bottom: 0; }
.total { font-weight: 600; }
footer { grid-template-columns: 1fr 1fr; margin-top: 20px; }
footer dl div { padding: 6px 0; }
footer section { padding: 8px 0; }
.strong { border-top: 1px solid ${COLORS.rule}; font-size: 16px; font-weight: 600; }
.strong dt { color: inherit; }
.mark { position: fixed; top: 50%; left: 50%; transform: translate(-50%, -50%) rotate(-50deg);
  font-size: 26vmin; font-weight: 600; white-space: nowrap; opacity: 0.06; pointer-events: none; }`;

// Six columns do not fit a phone. A row becomes its text and amount, with the rest beneath them.
const PHONE = `
body { padding: 24px 20px; font-size: 15px; }
header, .parties, footer { grid-template-columns: 1fr; }
.parties { margin-top: 20px; padding-top: 20px; border-top: 1px solid ${COLORS.rule}; }
.title { font-size: 18px; text-align: left; }
table, caption, tbody { display: block; }
caption { border-bottom: 1px solid ${COLORS.text}; }
thead, td:empty { display: none; }
tr { display: flex; flex-wrap: wrap; gap: 1px 12px; padding: 10px 0; }
tr::after { content: ''; order: 3; width: 100%; }
td { order: 4; padding: 0; color: ${COLORS.quiet}; font-size: 13px; font-weight: 400; }
.name { width: auto; }
.text, td:last-child { color: inherit; font-size: inherit; font-weight: inherit; }
.text { order: 1; flex: 1; }
td:last-child { order: 2; }
.figure:not(:last-child)::before { content: attr(data-heading) ' '; }
footer dl { order: -1; }`;

export const STYLES = `${SHEET} @media screen and (max-width: 720px) { ${PHONE} }`;
