import type { InvoiceLine } from '@feenote/domain/api/invoices';

import type { FirmContext } from '../context.ts';
import { newId } from '../database/ids.ts';

/** Hidden lines are the time that a flat fee covers, on an invoice that does not show hours. */
type StoredLine = InvoiceLine & { hidden: boolean };
export type DraftLine = Omit<StoredLine, 'id' | 'timekeeper'>;

type LineRow = InvoiceLine & { hidden: number };

const LINE_COLUMNS = `lines.id, kind, sourceId, hidden, date, description, quantity, minutes, rate,
  amount, userId, category, taskCode, activityCode, expenseCode,
  coalesce(timekeeper, (SELECT name FROM users WHERE users.id = userId)) AS timekeeper`;

const OF_INVOICE = 'firmId = :firmId AND invoiceId = :invoiceId';

export function listLines({ database, firmId }: FirmContext, invoiceId: string): StoredLine[] {
  const rows = database.all<LineRow>(
    `SELECT ${LINE_COLUMNS} FROM invoice_lines AS lines WHERE ${OF_INVOICE} ORDER BY position`,
    { firmId, invoiceId },
  );
  return rows.map(toLine);
}

export function listLineIds({ database, firmId }: FirmContext, invoiceId: string): string[] {
  const sql = `SELECT id FROM invoice_lines WHERE ${OF_INVOICE} ORDER BY position`;
  return database.all<{ id: string }>(sql, { firmId, invoiceId }).map((line) => line.id);
}

/** In the order of the ids. */
export function listChosenLines(
  { database, firmId }: FirmContext,
  invoiceId: string,
  ids: string[],
): StoredLine[] {
  const rows = database.all<LineRow>(
    `SELECT ${LINE_COLUMNS}
     FROM json_each(:ids) AS chosen CROSS JOIN invoice_lines AS lines ON lines.id = chosen.value
     WHERE ${OF_INVOICE} ORDER BY chosen.key`,
    { firmId, invoiceId, ids: JSON.stringify(ids) },
  );
  return rows.map(toLine);
}

export function replaceLines(
  { database, firmId }: FirmContext,
  invoiceId: string,
  lines: DraftLine[],
): void {
  database.run(`DELETE FROM invoice_lines WHERE ${OF_INVOICE}`, { firmId, invoiceId });
  for (const [position, line] of lines.entries()) {
    database.run(
      `INSERT INTO invoice_lines (id, firmId, invoiceId, position, kind, sourceId, hidden, date,
         description, quantity, minutes, rate, amount, userId, category, taskCode, activityCode,
         expenseCode)
       VALUES (:id, :firmId, :invoiceId, :position, :kind, :sourceId, :hidden, :date,
         :description, :quantity, :minutes, :rate, :amount, :userId, :category, :taskCode,
         :activityCode, :expenseCode)`,
      { id: newId(), firmId, invoiceId, position, ...line, hidden: Number(line.hidden) },
    );
  }
}

export function updateLineCodes({ database, firmId }: FirmContext, line: InvoiceLine): void {
  database.run(
    `UPDATE invoice_lines
     SET taskCode = :taskCode, activityCode = :activityCode, expenseCode = :expenseCode
     WHERE firmId = :firmId AND id = :id`,
    { firmId, ...line },
  );
}

export function freezeTimekeepers({ database, firmId }: FirmContext, invoiceId: string): void {
  database.run(
    `UPDATE invoice_lines SET timekeeper = (SELECT name FROM users WHERE id = userId)
     WHERE ${OF_INVOICE} AND hidden = 0`,
    { firmId, invoiceId },
  );
}

/** The entries that this case's drafts list, once for each draft. */
export function listDraftedEntries(
  { database, firmId }: FirmContext,
  caseId: string,
): { entryId: string; draftId: string }[] {
  return database.all(
    `SELECT sourceId AS entryId, invoices.id AS draftId
     FROM invoices INDEXED BY invoices_by_case JOIN invoice_lines ON invoiceId = invoices.id
     WHERE invoices.firmId = :firmId AND caseId = :caseId AND status = 'draft' AND kind <> 'flat'`,
    { firmId, caseId },
  );
}

function toLine(row: LineRow): StoredLine {
  return { ...row, hidden: row.hidden === 1 };
}
