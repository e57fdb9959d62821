import { expenseFieldsSchema, timeEntryFieldsSchema } from '@feenote/domain/api/entries';
import { expenseAmount, timeAmount } from '@feenote/domain/billing/amounts';
import { entryRate, overrideAfterEdit } from '@feenote/domain/billing/rates';

import { checkCaseIsOpen } from '../cases/queries.ts';
import { getStandingRates } from '../cases/rate-queries.ts';
import type { UserContext } from '../context.ts';
import { deleteExpense, findExpense, upsertExpense } from './expense-queries.ts';
import { deleteTimeEntry, findTimeEntry, upsertTimeEntry } from './time-queries.ts';
import { notAllowed, wrongState } from '../http/refusal.ts';
import { linkWaitingReceipts } from '../receipts/queries.ts';
import { type Editable, parseFields } from '../sync/editable.ts';

export const editableTime: Editable<'timeEntry'> = {
  find: findTimeEntry,
  check: checkEntryIsOpen,
  delete: deleteTimeEntry,

  readFields({ user }, pushed, saved) {
    const fields = parseFields(timeEntryFieldsSchema, pushed);
    const rateOverride = overrideAfterEdit(user.role, fields, saved);
    if (fields.rateOverride !== null && fields.rateOverride !== rateOverride) {
      throw notAllowed('Only an admin can set a rate.');
    }
    return { ...fields, rateOverride };
  },

  save(context, entry, saved) {
    const rate = entryRate(entry, saved, getStandingRates(context, entry));
    upsertTimeEntry(context, { ...entry, rate, amount: timeAmount({ ...entry, rate }) });
  },
};

export const editableExpenses: Editable<'expense'> = {
  find: findExpense,
  check: checkEntryIsOpen,
  delete: deleteExpense,

  readFields: (_context, pushed) => parseFields(expenseFieldsSchema, pushed),

  save(context, expense, saved) {
    upsertExpense(context, { ...expense, amount: expenseAmount(expense) });
    if (!saved) linkWaitingReceipts(context, expense.id);
  },
};

export function checkEntryIsOpen(
  context: UserContext,
  fields: { caseId: string } | null,
  saved: { caseId: string; invoiceId: string | null } | null,
): void {
  if (saved?.invoiceId) {
    throw wrongState('invoiced', 'This entry is on a final invoice, so it cannot change.');
  }
  for (const entry of [saved, fields]) {
    if (entry) checkCaseIsOpen(context, entry.caseId);
  }
}
