import type { Change, EditableKind } from '@feenote/domain/api/sync';
import { plusDays } from '@feenote/domain/days';
import { viewUnbilled } from '@feenote/server/cases/case-views';
import type { Parts, UserContext } from '@feenote/server/context';
import { newId } from '@feenote/server/database/ids';
import { firmToday } from '@feenote/server/firm/today';
import { finalizeInvoice } from '@feenote/server/invoices/finalize-invoice';
import { addDraft } from '@feenote/server/invoices/save-draft';
import { recordPayment } from '@feenote/server/payments/record-payment';
import { pushChanges } from '@feenote/server/sync/push-changes';
import { subDays } from 'date-fns/subDays';

import type { DemoCase, DemoInvoice, Person } from './demo-data.ts';

export type Team = Record<Person, UserContext>;

export function backdated<Context extends Parts>(context: Context, days: number): Context {
  return { ...context, clock: () => subDays(context.clock(), days) };
}

export function captureWork(team: Team, caseId: string, { time, expenses }: DemoCase): void {
  for (const [daysAgo, person, minutes, description, billable = true] of time) {
    const entry = { caseId, minutes, description, billable };
    capture(backdated(team[person], daysAgo), 'timeEntry', entry);
  }
  for (const [daysAgo, category, description, unitCost, quantity = 1] of expenses) {
    const expense = { caseId, category, description, unitCost, quantity, billable: true };
    capture(backdated(team.dana, daysAgo), 'expense', expense);
  }
}

/** Returns the invoice's id. */
export function bill(admin: UserContext, caseId: string, invoice: DemoInvoice): string {
  const biller = backdated(admin, invoice.daysAgo);
  const today = firmToday(biller);
  const { timeEntries, expenses } = viewUnbilled(biller, caseId, { to: today });
  const draft = addDraft(biller, {
    caseId,
    periodStart: timeEntries[0]?.date ?? today,
    periodEnd: today,
    dueDate: plusDays(today, 30),
    timeEntryIds: timeEntries.map((entry) => entry.id),
    expenseIds: expenses.map((expense) => expense.id),
    discount: invoice.discount ?? 0,
  });
  if (invoice.isDraft) return draft.id;

  finalizeInvoice(biller, draft.id);
  if (!invoice.payment) return draft.id;

  const { daysAgo, amount = draft.total, ...payment } = invoice.payment;
  const cashier = backdated(admin, daysAgo);
  recordPayment(cashier, draft.id, { ...payment, amount, date: firmToday(cashier) });
  return draft.id;
}

function capture(author: UserContext, kind: EditableKind, fields: object): void {
  pushNew(author, kind, { ...fields, date: firmToday(author) });
}

export function pushNew(author: UserContext, kind: EditableKind, record: Change['record']): void {
  const change = { changeId: newId(), kind, id: newId(), updatedAt: null, record };
  const [result] = pushChanges(author, [change]);
  if (result?.outcome !== 'saved') throw new Error(`Demo ${kind} refused: ${result?.message}`);
}
