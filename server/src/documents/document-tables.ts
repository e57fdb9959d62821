import { totalAmount } from '@feenote/domain/billing/amounts';
import { totalMinutes } from '@feenote/domain/billing/duration';
import { formatClock, type Formats } from '@feenote/domain/formats';
import { groupBy } from 'es-toolkit';

import type { DocumentColumn, DocumentTable, PrintedLine } from './document-model.ts';

const DATE: DocumentColumn = { heading: 'Date', kind: 'day' };
const DESCRIPTION: DocumentColumn = { heading: 'Description', kind: 'text' };
const TIME: DocumentColumn = { heading: 'Time', kind: 'figure' };
const AMOUNT: DocumentColumn = { heading: 'Amount', kind: 'figure' };

export function documentTables(lines: PrintedLine[], formats: Formats): DocumentTable[] {
  const ofKind = (kind: PrintedLine['kind']): PrintedLine[] =>
    lines.filter((line) => line.kind === kind);

  return [
    flatFeeTable(ofKind('flat'), formats),
    timeTable(ofKind('time'), formats),
    timekeeperTable(ofKind('time'), formats),
    expenseTable(ofKind('expense'), formats),
  ].filter((table) => table.rows.length > 0);
}

function flatFeeTable(lines: PrintedLine[], { money }: Formats): DocumentTable {
  return {
    title: 'Fees',
    columns: [DESCRIPTION, AMOUNT],
    rows: lines.map((line) => [line.description, money(line.amount)]),
    total: null,
  };
}

function timeTable(lines: PrintedLine[], { day, money }: Formats): DocumentTable {
  const totalTime = formatClock(totalMinutes(lines));
  return {
    title: 'Professional services',
    columns: [
      DATE,
      DESCRIPTION,
      { heading: 'Timekeeper', kind: 'name' },
      TIME,
      { heading: 'Rate', kind: 'figure' },
      AMOUNT,
    ],
    rows: lines.map((line) => [
      day(line.date),
      line.description,
      line.timekeeper ?? '',
      formatClock(line.minutes),
      money(line.rate),
      money(line.amount),
    ]),
    total: ['', 'Total services', '', totalTime, '', money(totalAmount(lines))],
  };
}

/** Has no rate column: lines round one by one, so their sum need not equal time × rate. */
function timekeeperTable(lines: PrintedLine[], { money }: Formats): DocumentTable {
  const linesByPerson = Object.values(groupBy(lines, (line) => line.userId ?? ''));
  const rows = linesByPerson.map((ownLines) => [
    ownLines[0]?.timekeeper ?? '',
    formatClock(totalMinutes(ownLines)),
    money(totalAmount(ownLines)),
  ]);
  return {
    title: 'Summary by timekeeper',
    columns: [{ heading: 'Timekeeper', kind: 'text' }, TIME, AMOUNT],
    // With one person it would only repeat the total above it.
    rows: rows.length > 1 ? rows : [],
    total: null,
  };
}

function expenseTable(lines: PrintedLine[], { day, money, number }: Formats): DocumentTable {
  return {
    title: 'Expenses',
    columns: [
      DATE,
      DESCRIPTION,
      { heading: 'Category', kind: 'name' },
      { heading: 'Qty', kind: 'figure' },
      { heading: 'Cost', kind: 'figure' },
      AMOUNT,
    ],
    rows: lines.map((line) => [
      day(line.date),
      line.description,
      line.category ?? '',
      number(line.quantity),
      money(line.rate),
      money(line.amount),
    ]),
    total: ['', 'Total expenses', '', '', '', money(totalAmount(lines))],
  };
}
