import type {
  Content,
  ContentText,
  CustomTableLayout,
  Size,
  TableCell,
} from 'pdfmake/interfaces.js';

import type { DocumentColumn, DocumentTable, Figure } from '../document-model.ts';
import { COLORS } from '../look.ts';
import { breakableRunsOf, runsOf } from './text.ts';

const WIDTHS: Record<DocumentColumn['kind'], Size> = {
  day: 62,
  name: 78,
  text: '*',
  figure: 'auto',
};

const CELL_STYLES: Record<DocumentColumn['kind'], string[]> = {
  day: ['day'],
  name: ['quiet'],
  text: [],
  figure: ['figure'],
};

// The title and the column headings. Both repeat on each page.
const HEADER_ROWS = 2;

export function linesTable({ title, columns, rows, total }: DocumentTable): Content {
  const row = (texts: string[], bold: boolean): ContentText[] =>
    columns.map(({ kind }, index) => ({
      text: cellText(texts[index] ?? '', kind),
      style: CELL_STYLES[kind],
      bold,
    }));

  const body: TableCell[][] = [
    [{ text: title, style: 'section', colSpan: columns.length }, ...columns.slice(1).map(() => '')],
    columns.map(({ heading, kind }) => ({ text: heading, style: [...CELL_STYLES[kind], 'label'] })),
    ...rows.map((texts, index) =>
      total && index === rows.length - 1 ? keepWithNext(row(texts, false)) : row(texts, false),
    ),
  ];
  if (total) body.push(row(total, true));

  return {
    table: {
      headerRows: HEADER_ROWS,
      keepWithHeaderRows: total && rows.length === 1 ? 2 : 1,
      dontBreakRows: true,
      widths: columns.map(({ kind }) => WIDTHS[kind]),
      body,
    },
    layout: {
      ...flushLayout(columns.length, 5),
      hLineWidth: (index) => (index < HEADER_ROWS || index === body.length ? 0 : 0.5),
      hLineColor: (index) => (index === HEADER_ROWS ? COLORS.text : COLORS.rule),
    },
    marginTop: 14,
  };
}

export function totalsTable(totals: Figure[]): Content {
  const body = totals.map(({ label, value, strong = false }): TableCell[] => {
    const emphasis = strong ? { bold: true, fontSize: 10.5 } : {};
    return [
      { text: label, style: strong ? [] : 'quiet', ...emphasis },
      { text: value, style: 'figure', ...emphasis },
    ];
  });
  return {
    table: { widths: ['*', 'auto'], body },
    layout: {
      ...flushLayout(2, 4),
      hLineWidth: (index) => (totals[index]?.strong ? 0.5 : 0),
      hLineColor: () => COLORS.rule,
    },
  };
}

function cellText(text: string, kind: DocumentColumn['kind']): ContentText['text'] {
  if (kind === 'text') return breakableRunsOf(text);
  return kind === 'name' ? runsOf(text) : text;
}

/** Rows that share a cell stay on one page, and the first cell of a total is empty. */
function keepWithNext(cells: ContentText[]): TableCell[] {
  return cells.map((cell, index) => (index === 0 ? { ...cell, rowSpan: 2 } : cell));
}

/** No vertical rules, and outer cells that line up with the page's margins. */
function flushLayout(columnCount: number, rowPadding: number): CustomTableLayout {
  return {
    vLineWidth: () => 0,
    paddingLeft: (index) => (index === 0 ? 0 : 6),
    paddingRight: (index) => (index === columnCount - 1 ? 0 : 6),
    paddingTop: () => rowPadding,
    paddingBottom: () => rowPadding - 1,
  };
}
