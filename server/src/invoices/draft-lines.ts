import type { Case } from '@feenote/domain/api/cases';
import type { Expense, TimeEntry } from '@feenote/domain/api/entries';
import type { DraftFields } from '@feenote/domain/api/invoices';
import { pick } from 'es-toolkit';

import type { FirmContext } from '../context.ts';
import type { DraftLine } from './line-queries.ts';
import { listUnbilledExpenses } from '../entries/expense-queries.ts';
import { listUnbilledTime } from '../entries/time-queries.ts';

const BLANK_LINE = {
  sourceId: null,
  hidden: false,
  minutes: 0,
  userId: null,
  category: null,
  taskCode: null,
  activityCode: null,
  expenseCode: null,
};

/** The lines that a draft comes to now. A chosen entry that can no longer be billed has none. */
export function buildLines(context: FirmContext, matter: Case, draft: DraftFields): DraftLine[] {
  const period = { from: draft.periodStart, to: draft.periodEnd };
  const time = chosen(listUnbilledTime(context, matter.id, period), draft.timeEntryIds);
  const expenses = chosen(listUnbilledExpenses(context, matter.id, period), draft.expenseIds);

  const feeLines =
    matter.billingType === 'hourly'
      ? time.map(timeLine)
      : [...flatFeeLines(matter, draft), ...time.map((entry) => coveredTimeLine(entry, draft))];
  return [...feeLines, ...expenses.map(expenseLine)];
}

/** A code set on the draft stays where the source has none, as a flat fee never does. */
export function keepCodes(lines: DraftLine[], storedLines: DraftLine[]): DraftLine[] {
  const storedBySource = new Map(storedLines.map((line) => [line.sourceId, line]));
  return lines.map((line) => {
    const stored = storedBySource.get(line.sourceId) ?? line;
    return {
      ...line,
      taskCode: line.taskCode ?? stored.taskCode,
      activityCode: line.activityCode ?? stored.activityCode,
      expenseCode: line.expenseCode ?? stored.expenseCode,
    };
  });
}

function chosen<Entry extends { id: string }>(entries: Entry[], ids: string[]): Entry[] {
  const chosenIds = new Set(ids);
  return entries.filter((entry) => chosenIds.has(entry.id));
}

function flatFeeLines({ title, unbilled }: Case, { periodEnd }: DraftFields): DraftLine[] {
  if (unbilled.flatFee === null) return [];
  return [
    {
      kind: 'flat',
      ...BLANK_LINE,
      date: periodEnd,
      description: `Flat fee: ${title}`,
      quantity: 1,
      rate: unbilled.flatFee,
      amount: unbilled.flatFee,
    },
  ];
}

function timeLine(entry: TimeEntry): DraftLine {
  return {
    kind: 'time',
    ...BLANK_LINE,
    ...pick(entry, ['date', 'description', 'minutes', 'rate', 'amount', 'userId']),
    ...pick(entry, ['taskCode', 'activityCode']),
    sourceId: entry.id,
    quantity: entry.minutes / 60,
  };
}

function coveredTimeLine(entry: TimeEntry, { showHours }: DraftFields): DraftLine {
  return { ...timeLine(entry), rate: 0, amount: 0, hidden: !showHours };
}

function expenseLine(expense: Expense): DraftLine {
  return {
    kind: 'expense',
    ...BLANK_LINE,
    ...pick(expense, ['date', 'quantity', 'amount', 'userId', 'category', 'expenseCode']),
    sourceId: expense.id,
    description: expense.description || expense.category,
    rate: expense.unitCost,
  };
}
