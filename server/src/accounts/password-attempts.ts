import { subMinutes } from 'date-fns/subMinutes';

import type { Parts } from '../context.ts';
import { fingerprint } from './secrets.ts';
import { tooOften } from '../http/refusal.ts';

const MAXIMUM_ATTEMPTS = { password: 10, reset: 3, invite: 3 };
const WINDOW_MINUTES = 15;

/** Counts by e-mail address rather than by network address, which a whole office shares. */
export function countAttempt(
  { database, clock }: Parts,
  email: string,
  purpose: keyof typeof MAXIMUM_ATTEMPTS = 'password',
): void {
  const attempt = { emailHash: fingerprint(email), purpose, at: clock().toISOString() };
  database.transaction(() => {
    database.run('DELETE FROM password_attempts WHERE at < :windowStart', {
      windowStart: subMinutes(clock(), WINDOW_MINUTES).toISOString(),
    });
    const { count } = database.one<{ count: number }>(
      `SELECT count(*) AS count FROM password_attempts
       WHERE emailHash = :emailHash AND purpose = :purpose`,
      attempt,
    );
    if (count >= MAXIMUM_ATTEMPTS[purpose]) {
      const message = `Too many attempts. Try again in ${WINDOW_MINUTES} minutes.`;
      throw tooOften('too_many_attempts', message);
    }
    database.run(
      'INSERT INTO password_attempts (emailHash, purpose, at) VALUES (:emailHash, :purpose, :at)',
      attempt,
    );
  });
}

export function forgetAttempts({ database }: Parts, email: string): void {
  database.run('DELETE FROM password_attempts WHERE emailHash = :emailHash', {
    emailHash: fingerprint(email),
  });
}
