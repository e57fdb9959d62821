import type { FirmContext } from '../context.ts';

export interface Receipt {
  expenseId: string;
  receiptId: string;
}

/** Makes this the expense's receipt, and leaves any earlier one loose. */
export function linkReceipt(context: FirmContext, receipt: Receipt): void {
  unlinkReceipt(context, receipt.expenseId);
  context.database.run(
    'UPDATE expenses SET receiptId = :receiptId WHERE firmId = :firmId AND id = :expenseId',
    { ...receipt, firmId: context.firmId },
  );
  deleteLooseReceipt(context, receipt);
}

export function unlinkReceipt({ database, firmId }: FirmContext, expenseId: string): void {
  const where = 'firmId = :firmId AND id = :expenseId AND receiptId IS NOT NULL';
  database.run(
    `INSERT INTO loose_receipts (firmId, expenseId, receiptId)
     SELECT firmId, id, receiptId FROM expenses WHERE ${where}`,
    { firmId, expenseId },
  );
  database.run(`UPDATE expenses SET receiptId = NULL WHERE ${where}`, { firmId, expenseId });
}

export function listLooseReceipts({ database, firmId }: FirmContext): Receipt[] {
  const sql = 'SELECT expenseId, receiptId FROM loose_receipts WHERE firmId = :firmId';
  return database.all(sql, { firmId });
}

export function insertLooseReceipt({ database, firmId }: FirmContext, receipt: Receipt): void {
  database.run(
    `INSERT INTO loose_receipts (firmId, expenseId, receiptId)
     VALUES (:firmId, :expenseId, :receiptId) ON CONFLICT DO NOTHING`,
    { ...receipt, firmId },
  );
}

export function deleteLooseReceipt({ database, firmId }: FirmContext, receipt: Receipt): void {
  database.run(
    `DELETE FROM loose_receipts
     WHERE firmId = :firmId AND expenseId = :expenseId AND receiptId = :receiptId`,
    { ...receipt, firmId },
  );
}
