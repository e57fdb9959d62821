import { listActiveAdmins } from '../accounts/queries.ts';
import type { FirmContext, Parts } from '../context.ts';
import type { FirmLetter, Letter } from './letter.ts';
import { newId } from '../database/ids.ts';
import { getFirm } from '../firm/queries.ts';
import { retryAt } from '../jobs/back-off.ts';

export interface QueuedMail {
  id: string;
  /** A sealed `FirmLetter`. */
  letter: string;
  attempts: number;
  /** Set where it carries an invoice, which shows what became of it. */
  sendingId: string | null;
}

/**
 * Call it in the transaction of the change that the mail tells of. The mail is erased with whom it
 * concerns and with the firm, unless it confirms a deletion request, and so must outlive them.
 */
export function queueMail(
  context: FirmContext,
  concerns: { userId?: string; clientId?: string; requestId?: string; sendingId?: string },
  letter: Letter,
): void {
  const { database, clock, vault, firmId } = context;
  const firm = getFirm(context);
  const firmLetter: FirmLetter = { ...letter, firmName: firm.name, replyTo: firm.email };
  database.run(
    `INSERT INTO mail_queue (id, firmId, userId, clientId, requestId, sendingId, letter, dueAt)
     VALUES (:id, :firmId, :userId, :clientId, :requestId, :sendingId, :letter, :now)`,
    {
      id: newId(),
      firmId: concerns.requestId ? null : firmId,
      userId: concerns.userId,
      clientId: concerns.clientId,
      requestId: concerns.requestId,
      sendingId: concerns.sendingId,
      letter: vault.seal(firmLetter),
      now: clock().toISOString(),
    },
  );
}

export function queueMailToAdmins(
  context: FirmContext,
  concerns: { clientId?: string },
  letter: Omit<Letter, 'to'>,
): void {
  for (const { id, email } of listActiveAdmins(context)) {
    queueMail(context, { ...concerns, userId: id }, { ...letter, to: email });
  }
}

export function findDueMail({ database, clock }: Parts): QueuedMail | undefined {
  return database.get<QueuedMail>(
    `SELECT id, letter, attempts, sendingId FROM mail_queue
     WHERE dueAt <= :now ORDER BY dueAt LIMIT 1`,
    { now: clock().toISOString() },
  );
}

export function postponeMail({ database, clock }: Parts, { id, attempts }: QueuedMail): void {
  database.run('UPDATE mail_queue SET attempts = attempts + 1, dueAt = :dueAt WHERE id = :id', {
    id,
    dueAt: retryAt(clock(), attempts),
  });
}

export function removeMail({ database }: Parts, id: string): void {
  database.run('DELETE FROM mail_queue WHERE id = :id', { id });
}

export function hasMailOfRequest({ database }: Parts, requestId: string): boolean {
  return database.exists('SELECT 1 FROM mail_queue WHERE requestId = :requestId', { requestId });
}

export function removeMailOfRequest({ database }: Parts, requestId: string): void {
  database.run('DELETE FROM mail_queue WHERE requestId = :requestId', { requestId });
}
