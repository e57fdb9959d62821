import type { Expense, PeriodQuery } from '@feenote/domain/api/entries';

import type { FirmContext } from '../context.ts';
import { type EntryRow, toEntry, unbilledIn } from './entry-rows.ts';

const SELECT_EXPENSES = `
  SELECT entries.id, caseId, userId, date, category, description, unitCost, quantity, billable,
    amount, expenseCode, invoiceId, updatedAt
  FROM expenses AS entries
  JOIN record_versions AS versions ON kind = 'expense' AND versions.id = entries.id
  WHERE entries.firmId = :firmId`;

export function findExpense({ database, firmId }: FirmContext, id: string): Expense | null {
  const sql = `${SELECT_EXPENSES} AND entries.id = :id`;
  const row = database.get<EntryRow<Expense>>(sql, { firmId, id });
  return row ? toEntry(row) : null;
}

export function listUnbilledExpenses(
  { database, firmId }: FirmContext,
  caseId: string,
  period: PeriodQuery,
): Expense[] {
  const sql = `${SELECT_EXPENSES} AND ${unbilledIn(period)} ORDER BY date, entries.id`;
  return database.all<EntryRow<Expense>>(sql, { ...period, firmId, caseId }).map(toEntry);
}

export function upsertExpense(
  { database, firmId }: FirmContext,
  expense: Omit<Expense, 'invoiceId' | 'updatedAt'>,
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

export function deleteExpense({ database, firmId }: FirmContext, id: string): void {
  database.run('DELETE FROM expenses WHERE firmId = :firmId AND id = :id', { firmId, id });
}
