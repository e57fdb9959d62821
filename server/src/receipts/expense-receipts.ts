import type { Expense } from '@feenote/domain/api/entries';
import { receiptUrl } from '@feenote/domain/api/receipts';

import { logActivity } from '../activity/queries.ts';
import type { UserContext } from '../context.ts';
import { linkReceipt, type Receipt, unlinkReceipt } from './queries.ts';
import { eraseLooseReceipts, readReceiptFile, writeReceiptFile } from './receipt-files.ts';
import { checkEntryIsOpen } from '../entries/editable-entries.ts';
import { findExpense } from '../entries/expense-queries.ts';
import { notFound } from '../http/refusal.ts';
import { findOutcome, insertOutcome } from '../sync/outcomes.ts';
import { stampRefresh } from '../sync/versions.ts';

export function readReceipt(context: UserContext, receipt: Receipt): Buffer {
  if (!holds(getVisibleExpense(context, receipt.expenseId), receipt)) throw notFound('receipt');
  return readReceiptFile(context, receipt);
}

/** A repeat changes nothing, so a late retry cannot bring back a photo that has been replaced. */
export function attachReceipt(context: UserContext, receipt: Receipt, jpeg: Buffer): Expense {
  const expense = getVisibleExpense(context, receipt.expenseId);
  const changeId = receiptUrl(receipt.expenseId, receipt.receiptId);
  if (holds(expense, receipt) || findOutcome(context, changeId)) return expense;
  // A first receipt is always taken, since it may have waited on a phone while the bill went out.
  if (expense.receiptUrl) checkEntryIsOpen(context, null, expense);

  writeReceiptFile(context, receipt, jpeg);
  commitChange(context, expense.id, () => {
    linkReceipt(context, receipt);
    insertOutcome(context, changeId, { outcome: 'saved', updatedAt: null, message: null });
  });
  return getVisibleExpense(context, expense.id);
}

/** Removes only the photo that is named, and never one that has taken its place. */
export function removeReceipt(context: UserContext, receipt: Receipt): void {
  const expense = getVisibleExpense(context, receipt.expenseId);
  if (!holds(expense, receipt)) return;
  checkEntryIsOpen(context, null, expense);
  commitChange(context, expense.id, () => unlinkReceipt(context, expense.id));
}

function commitChange(context: UserContext, expenseId: string, change: () => void): void {
  context.database.transaction(() => {
    change();
    stampRefresh(context, 'expense', [expenseId]);
    logActivity(context, 'updated', 'expense', expenseId);
  });
  eraseLooseReceipts(context);
}

function getVisibleExpense(context: UserContext, id: string): Expense {
  const { user } = context;
  const expense = findExpense(context, id);
  if (expense && (user.role === 'admin' || expense.userId === user.id)) return expense;
  throw notFound('expense');
}

function holds(expense: Expense, { expenseId, receiptId }: Receipt): boolean {
  return expense.receiptUrl === receiptUrl(expenseId, receiptId);
}
