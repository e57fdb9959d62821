import type { Expense, PeriodQuery } from '@feenote/domain/api/entries';
import { receiptUrl } from '@feenote/domain/api/receipts';

import type { FirmContext } from '../context.ts';
import { type EntryRow, toEntry, unbilledIn } from './entry-rows.ts';
import { unlinkReceipt } from '../receipts/queries.ts';

type ExpenseRow = EntryRow<Omit<Expense, 'receiptUrl'>> & { receiptId: string | null };

const SELECT_EXPENSES = `
  SELECT entries.id, caseId, userId, date, category, description, unitCost, quantity, billable,
    amount, expenseCode, receiptId, invoiceId, updatedAt
  FROM expenses AS entries
  JOIN record_versions AS versions ON kind = 'expense' AND versions.id = entries.id
  WHERE entries.firmId = :firmId`;

export function findExpense({ database, firmId }: FirmContext, id: string): Expense | null {
  const sql = `${SELECT_EXPENSES} AND entries.id = :id`;
  const row = database.get<ExpenseRow>(sql, { firmId, id });
  return row ? toExpense(row) : null;
}

export function listUnbilledExpenses(
  { database, firmId }: FirmContext,
  caseId: string,
  period: PeriodQuery,
): Expense[] {
  const sql = `${SELECT_EXPENSES} AND ${unbilledIn(period)} ORDER BY date, entries.id`;
  return database.all<ExpenseRow>(sql, { ...period, firmId, caseId }).map(toExpense);
}

export function upsertExpense(
  { database, firmId }: FirmContext,
  expense: Omit<Expense, 'receiptUrl' | 'invoiceId' | 'updatedAt'>,
): void {
  database.run(
    `INSERT INTO expenses (id, firmId, caseId, userId, date, category, description, unitCost,
       quantity, billable, amount, expenseCode)
     VALUES (:id, :firmId, :caseId, :userId, :date, :category, :description, :unitCost,
       :quantity, :billable, :amount, :expenseCode)
     ON CONFLICT (id) DO UPDATE SET caseId = :caseId, date = :date, category = :category,
       description = :description, unitCost = :unitCost, quantity = :quantity,
       billable = :billable, amount = :amount, expenseCode = :expenseCode
     WHERE firmId = :firmId`,
    { ...expense, firmId, billable: Number(expense.billable) },
  );
}

export function deleteExpense(context: FirmContext, id: string): void {
  const { database, firmId } = context;
  unlinkReceipt(context, id);
  database.run('DELETE FROM expenses WHERE firmId = :firmId AND id = :id', { firmId, id });
}

function toExpense({ receiptId, ...row }: ExpenseRow): Expense {
  return { ...toEntry(row), receiptUrl: receiptId && receiptUrl(row.id, receiptId) };
}
