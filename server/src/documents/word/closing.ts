import { type Table, TableCell, TableRow } from 'docx';

import type { InvoiceDocument } from '../document-model.ts';
import { bodyWidth } from '../look.ts';
import { fixedTable, isShort, paragraph, twips } from './parts.ts';
import { totalsTable } from './tables.ts';

const TOTALS_WIDTH = 236;

/** The notes, with the totals beside them. */
export function closing({ notes, totals, paper }: InvoiceDocument): Table {
  const paragraphs = notes.flatMap(({ title, text }) => [
    paragraph(title, 'NoteTitle'),
    paragraph(text, 'Note'),
  ]);
  const children = [
    new TableCell({ margins: { right: twips(40) }, children: paragraphs }),
    new TableCell({ children: [totalsTable(totals, TOTALS_WIDTH)] }),
  ];
  const sides = [notes.map(({ text }) => text), totals.map(({ label }) => label)];
  const cantSplit = sides.every((texts) => isShort(texts.join('\n')));
  const widths = [bodyWidth(paper) - TOTALS_WIDTH, TOTALS_WIDTH];
  return fixedTable(widths, [new TableRow({ children, cantSplit })]);
}
