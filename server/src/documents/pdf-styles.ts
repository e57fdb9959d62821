import type { Style, StyleDictionary } from 'pdfmake/interfaces.js';

export const COLORS = {
  text: '#0E1526',
  quiet: '#4B5B76',
  rule: '#DCE1E9',
  accent: '#1C56BE',
  accentTint: '#EAF1FD',
};

export const BODY_STYLE: Style = {
  font: 'Inter',
  fontSize: 9,
  lineHeight: 1.15,
  color: COLORS.text,
};

export const STYLES: StyleDictionary = {
  firm: { fontSize: 17, bold: true, marginBottom: 4 },
  title: { fontSize: 17, bold: true, color: COLORS.accent, alignment: 'right', marginBottom: 4 },
  section: { fontSize: 11, bold: true },
  label: { fontSize: 7.5, bold: true, color: COLORS.quiet },
  party: { fontSize: 10.5, bold: true, margin: [0, 3, 0, 2] },
  amountDue: { fontSize: 18, bold: true, color: COLORS.accent, marginTop: 3 },
  longAmountDue: { fontSize: 11, bold: true, color: COLORS.accent, margin: [0, 5, 0, 4] },
  quiet: { color: COLORS.quiet },
  figure: { alignment: 'right', noWrap: true, fontFeatures: ['tnum'] },
  footer: { fontSize: 7.5, color: COLORS.quiet },
};
