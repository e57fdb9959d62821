import type { IParagraphStyleOptions, IStylesOptions } from 'docx';

import { COLORS } from '../look.ts';

// Word counts type in half points, and lengths in twips, which are twentieths of a point.
const LABEL = { size: 15, bold: true, color: COLORS.quiet };
const RIGHT = { alignment: 'right' } as const;

const PARAGRAPH_STYLES = {
  InvoiceText: { name: 'Invoice Text' },
  Detail: { name: 'Detail', run: { color: COLORS.quiet } },
  FirmName: {
    name: 'Firm Name',
    run: { size: 34, bold: true },
    paragraph: { spacing: { after: 80 } },
  },
  PartyName: {
    name: 'Party Name',
    run: { size: 21, bold: true },
    paragraph: { spacing: { before: 60, after: 40 } },
  },
  Label: { name: 'Label', run: LABEL },
  NoteTitle: {
    name: 'Note Title',
    run: LABEL,
    paragraph: { keepNext: true, spacing: { before: 100, after: 60 } },
  },
  Note: { name: 'Note', paragraph: { spacing: { after: 160 } } },
  Amount: { name: 'Amount', paragraph: RIGHT },
  AmountLabel: { name: 'Amount Label', run: LABEL, paragraph: RIGHT },
  Total: { name: 'Total', run: { bold: true } },
  TotalAmount: { name: 'Total Amount', run: { bold: true }, paragraph: RIGHT },
  Balance: {
    name: 'Balance',
    run: { size: 36, bold: true, color: COLORS.accent },
    paragraph: { spacing: { before: 60 } },
  },
  LongBalance: { name: 'Long Balance', basedOn: 'Balance', run: { size: 22 } },
  Footer: { name: 'footer', run: { size: 15, color: COLORS.quiet } },
} satisfies Record<string, Omit<IParagraphStyleOptions, 'id'>>;

export type StyleId = keyof typeof PARAGRAPH_STYLES | 'Title' | 'Heading1';

export const STYLES: IStylesOptions = {
  default: {
    document: {
      // Few readers have Inter, and a missing font would move every line.
      run: { font: { ascii: 'Arial', hAnsi: 'Arial', cs: 'Arial' }, size: 18, color: COLORS.text },
      paragraph: { spacing: { line: 276, lineRule: 'auto' } },
    },
    title: {
      run: { size: 34, bold: true, color: COLORS.accent },
      paragraph: { ...RIGHT, spacing: { after: 80 } },
    },
    heading1: {
      run: { size: 22, bold: true, color: COLORS.text },
      paragraph: { keepNext: true, outlineLevel: 0, spacing: { before: 380, after: 80 } },
    },
  },
  paragraphStyles: [
    { id: 'Normal', name: 'Normal', quickFormat: true },
    ...Object.entries(PARAGRAPH_STYLES).map(([id, style]) => ({
      id,
      basedOn: 'Normal',
      quickFormat: true,
      ...style,
    })),
  ],
};
