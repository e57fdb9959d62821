import type { BooksProblem } from '@feenote/domain/api/accounting';

import type { FirmContext } from '../../context.ts';
import type { Changes } from '../providers/provider.ts';

// The queue holds which records to look at, not what happened to them, so queueing one twice does
// no harm. Queue a record in the transaction that changes it. A firm with no set-up queues nothing.

export type RecordKind = 'client' | 'invoice';

type ProblemRecord = Pick<BooksProblem, 'clientId' | 'invoiceId'>;

const INVOICE_SYNCS = '(accountingRef IS NOT NULL OR issueDate >= syncFrom)';

export function queueClient(context: FirmContext, id: string): void {
  queueWhere(context, 'client', 'id = :id', { id });
}

export function queueInvoice(context: FirmContext, id: string): void {
  queueWhere(context, 'invoice', `id = :id AND ${INVOICE_SYNCS}`, { id });
}

/** A client whose cases are all closed is left until it is edited, or one of its invoices is sent. */
export function queueUnsent(context: FirmContext): void {
  const isCurrent = `(NOT EXISTS (SELECT 1 FROM cases WHERE clientId = clients.id)
    OR EXISTS (SELECT 1 FROM cases WHERE clientId = clients.id AND status = 'open'))`;
  queueWhere(context, 'invoice', `accountingRef IS NULL AND ${INVOICE_SYNCS}`);
  queueWhere(context, 'client', `accountingRef IS NULL AND ${isCurrent}`);
}

export function queueFailed(context: FirmContext): void {
  const failed = context.database.all<ProblemRecord>(
    `SELECT clientId, invoiceId FROM books_problems
     WHERE firmId = :firmId AND kind = 'failed' AND answer IS NULL`,
    { firmId: context.firmId },
  );
  for (const problem of failed) queueRecordOf(context, problem);
}

export function queueRecordOf(context: FirmContext, { clientId, invoiceId }: ProblemRecord): void {
  if (invoiceId) queueInvoice(context, invoiceId);
  else queueClient(context, clientId);
}

export function queueEveryLinkedInvoice(context: FirmContext): void {
  queueWhere(context, 'invoice', 'accountingRef IS NOT NULL');
}

export function queueChanged(context: FirmContext, { invoiceIds, paymentIds }: Changes): void {
  for (const booksId of invoiceIds) {
    queueWhere(context, 'invoice', 'accountingRef = :booksId', { booksId });
  }
  for (const booksId of paymentIds) {
    const links = context.database.all<{ invoiceId: string }>(
      'SELECT invoiceId FROM books_payments WHERE firmId = :firmId AND booksId = :booksId',
      { firmId: context.firmId, booksId },
    );
    for (const { invoiceId } of links) queueInvoice(context, invoiceId);
  }
}

/** After the date to sync from has moved. An invoice that may already have been sent carries on. */
export function dropInvoicesLeftOut({ database, firmId }: FirmContext): void {
  const isLeftOut = `firmId = :firmId AND EXISTS (SELECT 1 FROM invoices
    JOIN books_setups USING (firmId) WHERE invoices.id = recordId AND NOT ${INVOICE_SYNCS})`;
  database.run(`DELETE FROM books_queue WHERE batchId IS NULL AND ${isLeftOut}`, { firmId });
  database.run(`DELETE FROM books_problems WHERE answer IS NULL AND ${isLeftOut}`, { firmId });
}

function queueWhere(
  { database, clock, firmId }: FirmContext,
  kind: RecordKind,
  condition: string,
  parameters: object = {},
): void {
  database.run(
    `INSERT INTO books_queue (recordId, firmId, kind, dueAt)
     SELECT id, firmId, :kind, :now FROM ${kind}s JOIN books_setups USING (firmId)
     WHERE firmId = :firmId AND ${condition}
     ON CONFLICT DO UPDATE SET goesAgain = 1, dueAt = coalesce(dueAt, :now)`,
    { ...parameters, firmId, kind, now: clock().toISOString() },
  );
}
