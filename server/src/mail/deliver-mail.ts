import type { FastifyBaseLogger } from 'fastify';
import { z } from 'zod';

import type { Parts } from '../context.ts';
import type { FirmLetter } from './letter.ts';
import { findDueMail, postponeMail, type QueuedMail, removeMail } from './queue.ts';
import { isOfVoidInvoice, recordTry } from '../sending/queries.ts';
import type { Setback } from '../sending/views.ts';

// About five days of trying.
const MOST_ATTEMPTS = 480;

const failureSchema = z
  .object({ code: z.string(), command: z.string(), responseCode: z.number() })
  .partial()
  .catch({});

export async function deliverMail(
  parts: Parts,
  log: FastifyBaseLogger,
  stopping: AbortSignal,
): Promise<void> {
  for (let mail = findDueMail(parts); mail; mail = findDueMail(parts)) {
    if (stopping.aborted) return;
    // Noted first, or a disk too full to note a delivery would have the mail sent over and over.
    postponeMail(parts, mail);
    const setback = await deliver(parts, mail, log);
    settle(parts, mail, setback);
    // The mail server is probably down, and each further mail would wait for its own time-out.
    if (setback === 'postponed') return;
  }
}

/** Returns why the mail did not go, or null if it did. */
async function deliver(
  parts: Parts,
  mail: QueuedMail,
  log: FastifyBaseLogger,
): Promise<Setback | null> {
  if (mail.sendingId && isOfVoidInvoice(parts, mail.sendingId)) return 'voided';
  try {
    await parts.mailer(parts.vault.open<FirmLetter>(mail.letter));
    return null;
  } catch (error) {
    // Not the error's message, which can name the recipient.
    const { code, command, responseCode = 0 } = failureSchema.parse(error);
    const setback = setbackOf(mail, command, responseCode);
    const givenUp = setback !== 'postponed';
    log.warn({ mailId: mail.id, code, responseCode, givenUp }, 'A mail was not sent');
    return setback;
  }
}

function setbackOf(mail: QueuedMail, command: string | undefined, responseCode: number): Setback {
  if (responseCode >= 500 && command === 'RCPT TO') return 'addressRefused';
  if (responseCode >= 500 && command === 'DATA') return 'contentRefused';
  return mail.attempts >= MOST_ATTEMPTS ? 'expired' : 'postponed';
}

function settle(parts: Parts, mail: QueuedMail, setback: Setback | null): void {
  parts.database.transaction(() => {
    if (mail.sendingId) recordTry(parts, mail.sendingId, setback);
    if (setback !== 'postponed') removeMail(parts, mail.id);
  });
}
