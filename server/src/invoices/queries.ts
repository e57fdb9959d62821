import type { Invoice, InvoiceLine, InvoiceSummary } from '@feenote/domain/api/invoices';
import { balanceOf, excessOf, isOverdue } from '@feenote/domain/billing/invoice-state';
import { type Day, daysBetween } from '@feenote/domain/days';

import type { FirmContext } from '../context.ts';
import { listLines } from './line-queries.ts';
import { firmToday } from '../firm/today.ts';
import { notFound } from '../http/refusal.ts';
import { listPaymentsOfInvoice } from '../payments/queries.ts';
import { listSendings } from '../sending/queries.ts';

type InvoiceRow = Omit<InvoiceSummary, 'showHours' | 'balance' | 'excess' | 'daysOverdue'> & {
  showHours: number;
};

const SELECT_INVOICES = `
  SELECT invoices.id, caseId, cases.title AS caseTitle, invoices.clientId,
    clients.name AS clientName, invoices.status, number, issueDate, dueDate, periodStart, periodEnd,
    subtotal, discount, taxPct, tax, total, paid, notes, showHours, invoices.accountingRef,
    (SELECT max(date) FROM payments WHERE invoiceId = invoices.id AND amount > 0) AS lastPaymentDate
  FROM invoices
  JOIN cases ON cases.id = caseId
  JOIN clients ON clients.id = invoices.clientId`;

export function getInvoiceSummary(context: FirmContext, id: string): InvoiceSummary {
  const row = context.database.get<InvoiceRow>(
    `${SELECT_INVOICES} WHERE invoices.firmId = :firmId AND invoices.id = :id`,
    { firmId: context.firmId, id },
  );
  if (!row) throw notFound('invoice');
  return toSummary(row, firmToday(context));
}

/** In the order of the ids. */
export function listInvoiceSummaries(context: FirmContext, ids: string[]): InvoiceSummary[] {
  // The `+` keeps SQLite from going through all of the firm's invoices by an index on `firmId`.
  const rows = context.database.all<InvoiceRow>(
    `${SELECT_INVOICES} JOIN json_each(:ids) AS wanted ON wanted.value = invoices.id
     WHERE +invoices.firmId = :firmId ORDER BY wanted.key`,
    { firmId: context.firmId, ids: JSON.stringify(ids) },
  );
  const today = firmToday(context);
  return rows.map((row) => toSummary(row, today));
}

export function getInvoice(
  context: FirmContext,
  id: string,
  lines = listLines(context, id),
): Invoice {
  const summary = getInvoiceSummary(context, id);
  return {
    ...summary,
    lines: lines.filter((line) => !line.hidden),
    payments: listPaymentsOfInvoice(context, id),
    sendings: listSendings(context, id),
    timeEntryIds: sourceIds(lines, 'time'),
    expenseIds: sourceIds(lines, 'expense'),
  };
}

export function isNumberUsed({ database, firmId }: FirmContext, number: string): boolean {
  const sql = 'SELECT 1 FROM invoices WHERE firmId = :firmId AND number = :number';
  return database.exists(sql, { firmId, number });
}

export function isIssued({ database, firmId }: FirmContext, id: string): boolean {
  const sql = `SELECT 1 FROM invoices WHERE firmId = :firmId AND id = :id AND status <> 'draft'`;
  return database.exists(sql, { firmId, id });
}

function toSummary(row: InvoiceRow, today: Day): InvoiceSummary {
  return {
    ...row,
    showHours: row.showHours === 1,
    balance: balanceOf(row),
    excess: excessOf(row),
    daysOverdue: isOverdue(row, today) ? daysBetween(row.dueDate, today) : 0,
  };
}

function sourceIds(lines: InvoiceLine[], kind: InvoiceLine['kind']): string[] {
  return lines.filter((line) => line.kind === kind).flatMap((line) => line.sourceId ?? []);
}
