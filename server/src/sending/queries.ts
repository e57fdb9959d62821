import type { Sending } from '@feenote/domain/api/invoices';
import type { SendingFields } from '@feenote/domain/api/sending';

import type { FirmContext, Parts, UserContext } from '../context.ts';
import { type SendingRow, type Setback, toSending } from './views.ts';
import { notFound } from '../http/refusal.ts';

/** Newest first. */
export function listSendings({ database, firmId }: FirmContext, invoiceId: string): Sending[] {
  const rows = database.all<SendingRow>(
    `SELECT id, recipient, formats, createdAt, sentAt, setback,
       (SELECT number FROM invoices WHERE id = :invoiceId) AS number,
       EXISTS (SELECT 1 FROM mail_queue WHERE sendingId = invoice_sendings.id) AS isQueued
     FROM invoice_sendings WHERE firmId = :firmId AND invoiceId = :invoiceId
     ORDER BY createdAt DESC, rowid DESC`,
    { firmId, invoiceId },
  );
  return rows.map(toSending);
}

export function getSending(context: FirmContext, invoiceId: string, id: string): Sending {
  const found = listSendings(context, invoiceId).find((sending) => sending.id === id);
  if (!found) throw notFound('mail');
  return found;
}

export function countSendingsSince(
  { database, firmId }: FirmContext,
  invoiceId: string,
  since: Date,
): number {
  return database.one<{ count: number }>(
    `SELECT count(*) AS count FROM invoice_sendings
     WHERE firmId = :firmId AND invoiceId = :invoiceId AND createdAt > :since`,
    { firmId, invoiceId, since: since.toISOString() },
  ).count;
}

export function insertSending(
  { database, clock, firmId, user }: UserContext,
  sending: Omit<SendingFields, 'message'> & { id: string; invoiceId: string; clientId: string },
): void {
  const formats = JSON.stringify(sending.formats);
  database.run(
    `INSERT INTO invoice_sendings
       (id, firmId, invoiceId, clientId, userId, recipient, formats, createdAt)
     VALUES (:id, :firmId, :invoiceId, :clientId, :userId, :to, :formats, :now)`,
    { ...sending, formats, firmId, userId: user.id, now: clock().toISOString() },
  );
}

/** Without a setback, the mail has gone. */
export function recordTry({ database, clock }: Parts, id: string, setback: Setback | null): void {
  database.run('UPDATE invoice_sendings SET sentAt = :sentAt, setback = :setback WHERE id = :id', {
    id,
    setback,
    sentAt: setback ? null : clock().toISOString(),
  });
}

export function isOfVoidInvoice({ database }: Parts, id: string): boolean {
  return database.exists(
    `SELECT 1 FROM invoice_sendings JOIN invoices ON invoices.id = invoiceId
     WHERE invoice_sendings.id = :id AND status = 'void'`,
    { id },
  );
}
