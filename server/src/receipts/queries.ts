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

/** Holds a receipt whose expense a restore lost, until a phone sends that again. */
export function insertWaitingReceipt(context: FirmContext, receipt: Receipt, until: Date): void {
  context.database.run(
    `INSERT OR REPLACE INTO loose_receipts (firmId, expenseId, receiptId, waitsUntil)
     VALUES (:firmId, :expenseId, :receiptId, :waitsUntil)`,
    { ...receipt, firmId: context.firmId, waitsUntil: until.toISOString() },
  );
}

export function linkWaitingReceipts(context: FirmContext, expenseId: string): void {
  const oldestFirst = context.database.all<Receipt>(
    `SELECT expenseId, receiptId FROM loose_receipts
     WHERE firmId = :firmId AND expenseId = :expenseId AND waitsUntil IS NOT NULL
     ORDER BY receiptId`,
    { firmId: context.firmId, expenseId },
  );
  for (const receipt of oldestFirst) linkReceipt(context, receipt);
}

/** Leaves out those that still wait for their expense. */
export function listLooseReceipts({ database, clock, firmId }: FirmContext): Receipt[] {
  return database.all(
    `SELECT expenseId, receiptId FROM loose_receipts
     WHERE firmId = :firmId AND (waitsUntil IS NULL OR waitsUntil < :now)`,
    { firmId, now: clock().toISOString() },
  );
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
