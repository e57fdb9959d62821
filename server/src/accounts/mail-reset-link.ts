import { setTimeout as sleep } from 'node:timers/promises';

import type { User } from '@feenote/domain/api/accounts';

import type { Parts } from '../context.ts';
import { countAttempt } from './password-attempts.ts';
import { createPasswordLink } from './password-links.ts';
import { findActiveUser } from './queries.ts';
import { queueMail } from '../mail/queue.ts';

export const RESET_MINUTES = 60;

// Far longer than the work takes, so that timing does not show which addresses have accounts.
const ANSWER_AFTER_MS = 200;

/** Anyone may ask, so every address is counted and kept waiting alike, with an account or not. */
export async function mailResetLink(parts: Parts, email: string): Promise<void> {
  const wait = sleep(ANSWER_AFTER_MS);
  parts.database.transaction(() => {
    countAttempt(parts, email, 'reset');
    const user = findActiveUser(parts, email);
    if (user) queueResetMail(parts, user);
  });
  await wait;
}

function queueResetMail(parts: Parts, { id, firmId, email }: User): void {
  const url = createPasswordLink(parts, id, { lifetime: { minutes: RESET_MINUTES } });
  const letter = {
    to: email,
    subject: 'Set a new Feenote password',
    paragraphs: [
      `Someone asked for a new password for ${email}. If it was not you, ignore this e-mail, and nothing changes.`,
    ],
    action: { label: 'Set a new password', url },
    footnote: `This link works once, within ${RESET_MINUTES} minutes. Please do not forward it.`,
  };
  queueMail({ ...parts, firmId }, { userId: id }, letter);
}
