import {
  type IParagraphOptions,
  Paragraph,
  Tab,
  Table,
  TableBorders,
  type TableRow,
  TextRun,
} from 'docx';
import { sum } from 'es-toolkit';

import type { StyleId } from './styles.ts';

export function twips(points: number): number {
  return Math.round(points * 20);
}

/** Word ignores a line break inside text, so each becomes a break of its own. */
export function paragraph(text: string, style: StyleId, options?: IParagraphOptions): Paragraph {
  const children = text
    .split('\n')
    .map((line, index) => new TextRun({ text: line, break: index > 0 ? 1 : 0 }));
  return new Paragraph({ ...options, style, children });
}

/** Errs towards no, because Word cuts off a row that may not split but is taller than a page. */
export function isShort(text: string): boolean {
  return text.length <= 500 && text.split('\n').length <= 10;
}

/** One line with a run at each end of this width. */
export function spread(left: TextRun, right: TextRun, width: number, style: StyleId): Paragraph {
  return new Paragraph({
    style,
    tabStops: [{ type: 'right', position: twips(width) }],
    children: [left, new TextRun({ children: [new Tab()] }), right],
  });
}

/** A table without rules that ends at the right margin, whose columns no long word can widen. */
export function fixedTable(widths: number[], rows: TableRow[], rowPadding = 0): Table {
  const columnWidths = widths.map(twips);
  return new Table({
    rows,
    columnWidths,
    width: { type: 'dxa', size: sum(columnWidths) },
    layout: 'fixed',
    alignment: 'right',
    borders: TableBorders.NONE,
    margins: { left: 0, right: 0, top: twips(rowPadding), bottom: twips(rowPadding) },
  });
}
