import type { Style, StyleDictionary } from 'pdfmake/interfaces.js';

import { COLORS } from '../look.ts';

export const BODY_STYLE: Style = {
  font: 'text',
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
  day: { color: COLORS.quiet, noWrap: true },
  figure: { alignment: 'right', noWrap: true, font: 'figures' },
  footer: { fontSize: 7.5, color: COLORS.quiet },
};
