import type { FastifyBaseLogger } from 'fastify';
import { z } from 'zod';

import type { Parts } from '../context.ts';
import type { FirmLetter } from './letter.ts';
import { findDueMail, postponeMail, type QueuedMail, removeMail } from './queue.ts';

// About five days of trying.
const MOST_ATTEMPTS = 480;

const failureSchema = z
  .object({ code: z.string(), command: z.string(), responseCode: z.number() })
  .partial()
  .catch({});

export async function deliverMail(parts: Parts, log: FastifyBaseLogger): Promise<void> {
  for (let mail = findDueMail(parts); mail; mail = findDueMail(parts)) {
    const isDone = await deliver(parts, mail, log);
    // The mail server is probably down, and each further mail would wait for its own time-out.
    if (!isDone) return postponeMail(parts, mail);
    removeMail(parts, mail.id);
  }
}

/** Whether the mail is finished with: sent, or beyond hope. */
async function deliver(parts: Parts, mail: QueuedMail, log: FastifyBaseLogger): Promise<boolean> {
  try {
    await parts.mailer(parts.vault.open<FirmLetter>(mail.letter));
    return true;
  } catch (error) {
    // Not the error's message, which can name the recipient.
    const { code, command, responseCode = 0 } = failureSchema.parse(error);
    const isRefused = responseCode >= 500 && (command === 'RCPT TO' || command === 'DATA');
    const givenUp = isRefused || mail.attempts >= MOST_ATTEMPTS;
    log.warn({ mailId: mail.id, code, responseCode, givenUp }, 'A mail was not sent');
    return givenUp;
  }
}
