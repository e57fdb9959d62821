import type { InvoiceLine } from '@feenote/domain/api/invoices';

import type { FirmContext } from '../context.ts';
import { newId } from '../database/ids.ts';

/** Hidden lines are the time that a flat fee covers, on an invoice that does not show hours. */
export type StoredLine = InvoiceLine & { hidden: boolean };
export type DraftLine = Omit<StoredLine, 'id' | 'timekeeper'>;

/** All of them, or those from position `start` up to but not including `end`. */
export function listLines(
  { database, firmId }: FirmContext,
  invoiceId: string,
  positions = { start: 0, end: Infinity },
): StoredLine[] {
  const rows = database.all<InvoiceLine & { hidden: number }>(
    `SELECT lines.id, kind, sourceId, hidden, date, description, quantity, minutes, rate, amount,
       userId, coalesce(timekeeper, users.name) AS timekeeper, category, taskCode, activityCode,
       expenseCode
     FROM invoice_lines AS lines LEFT JOIN users ON users.id = userId
     WHERE lines.firmId = :firmId AND invoiceId = :invoiceId
       AND position >= :start AND position < :end
     ORDER BY position`,
    { firmId, invoiceId, ...positions },
  );
  return rows.map((row) => ({ ...row, hidden: row.hidden === 1 }));
}

export function replaceLines(
  { database, firmId }: FirmContext,
  invoiceId: string,
  lines: DraftLine[],
): void {
  const scope = { firmId, invoiceId };
  database.run(
    'DELETE FROM invoice_lines WHERE firmId = :firmId AND invoiceId = :invoiceId',
    scope,
  );
  for (const [position, line] of lines.entries()) {
    database.run(
      `INSERT INTO invoice_lines (id, firmId, invoiceId, position, kind, sourceId, hidden, date,
         description, quantity, minutes, rate, amount, userId, category, taskCode, activityCode,
         expenseCode)
       VALUES (:id, :firmId, :invoiceId, :position, :kind, :sourceId, :hidden, :date,
         :description, :quantity, :minutes, :rate, :amount, :userId, :category, :taskCode,
         :activityCode, :expenseCode)`,
      { ...line, ...scope, id: newId(), position, hidden: Number(line.hidden) },
    );
  }
}

export function updateLineCodes({ database, firmId }: FirmContext, line: InvoiceLine): void {
  database.run(
    `UPDATE invoice_lines
     SET taskCode = :taskCode, activityCode = :activityCode, expenseCode = :expenseCode
     WHERE firmId = :firmId AND id = :id`,
    { ...line, firmId },
  );
}

export function freezeTimekeepers({ database, firmId }: FirmContext, invoiceId: string): void {
  database.run(
    `UPDATE invoice_lines SET timekeeper = (SELECT name FROM users WHERE id = userId)
     WHERE firmId = :firmId AND invoiceId = :invoiceId AND hidden = 0`,
    { firmId, invoiceId },
  );
}

export function listDraftIdsHolding({ database, firmId }: FirmContext, sourceId: string): string[] {
  const drafts = database.all<{ id: string }>(
    `SELECT invoices.id FROM invoice_lines AS lines JOIN invoices ON invoices.id = invoiceId
     WHERE lines.firmId = :firmId AND sourceId = :sourceId AND status = 'draft'`,
    { firmId, sourceId },
  );
  return drafts.map((draft) => draft.id);
}
