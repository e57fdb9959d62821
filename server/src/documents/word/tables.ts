import { type IBorderOptions, type Table, TableCell, TableRow } from 'docx';
import { sum } from 'es-toolkit';

import type { DocumentColumn, DocumentTable, Figure } from '../document-model.ts';
import { COLORS } from '../look.ts';
import { fixedTable, isShort, paragraph, twips } from './parts.ts';
import type { StyleId } from './styles.ts';

type Kind = DocumentColumn['kind'];

interface RowLook {
  styles: Record<Kind, StyleId>;
  borders?: { top?: IBorderOptions; bottom?: IBorderOptions };
  repeats?: boolean;
}

const RULE: IBorderOptions = { style: 'single', size: 4, color: COLORS.rule };

const HEADINGS: RowLook = {
  styles: { day: 'Label', name: 'Label', text: 'Label', figure: 'AmountLabel' },
  borders: { bottom: { ...RULE, color: COLORS.text } },
  repeats: true,
};
const PLAIN: RowLook = {
  styles: { day: 'Detail', name: 'Detail', text: 'InvoiceText', figure: 'Amount' },
};
const LINE: RowLook = { ...PLAIN, borders: { bottom: RULE } };
const TOTAL: RowLook = {
  styles: { day: 'Total', name: 'Total', text: 'Total', figure: 'TotalAmount' },
  borders: { top: RULE },
};

const GAP = 12;
const ROW_PADDING = 4;
const DIGIT_WIDTH = 5.2;
const WIDTHS = { day: 72, name: 88, text: 0 };

export function linesTable(table: DocumentTable, width: number): Table {
  const { columns, rows, total } = table;
  const kinds = columns.map(({ kind }) => kind);
  const headings = columns.map(({ heading }) => heading);
  const isAboveTotal = (index: number): boolean => total !== null && index === rows.length - 1;

  const body = [
    row(headings, kinds, HEADINGS, true),
    ...rows.map((texts, index) => row(texts, kinds, LINE, isAboveTotal(index))),
  ];
  if (total) body.push(row(total, kinds, TOTAL, false));
  return fixedTable(columnWidths(table, width), body, ROW_PADDING);
}

export function totalsTable(totals: Figure[], width: number): Table {
  const rows = totals.map(({ label, value, strong }, index) =>
    row([label, value], ['name', 'figure'], strong ? TOTAL : PLAIN, index < totals.length - 1),
  );
  return fixedTable([width * 0.6, width * 0.4], rows, ROW_PADDING);
}

function row(texts: string[], kinds: Kind[], look: RowLook, keepNext: boolean): TableRow {
  const children = kinds.map(
    (kind, index) =>
      new TableCell({
        borders: look.borders,
        margins: kind === 'figure' ? undefined : { right: twips(GAP) },
        children: [paragraph(texts[index] ?? '', look.styles[kind], { keepNext })],
      }),
  );
  return new TableRow({ children, tableHeader: look.repeats, cantSplit: texts.every(isShort) });
}

/** Figures get the room that the longest needs, and the text gets what is left. */
function columnWidths({ columns, rows, total }: DocumentTable, width: number): number[] {
  const allRows = [columns.map(({ heading }) => heading), ...rows, total ?? []];
  const longestIn = (index: number): number =>
    Math.max(...allRows.map((texts) => texts[index]?.length ?? 0));

  const taken = columns.map(({ kind }, index) =>
    kind === 'figure' ? longestIn(index) * DIGIT_WIDTH + GAP : WIDTHS[kind],
  );
  return taken.map((own) => own || width - sum(taken));
}
