import type { User } from '@feenote/domain/api/accounts';
import { addDays } from 'date-fns/addDays';

import type { Parts } from '../context.ts';
import { getUser } from './queries.ts';
import { fingerprint, newToken } from './secrets.ts';
import { Refusal } from '../http/refusal.ts';

const LINK_DAYS = 7;

/** The address of a page on which this person can set their password, once. */
export function createPasswordLink({ database, clock, publicUrl }: Parts, userId: string): string {
  const token = newToken();
  database.run(
    `INSERT INTO password_links (tokenHash, userId, expiresAt)
     VALUES (:tokenHash, :userId, :expiresAt)`,
    { tokenHash: fingerprint(token), userId, expiresAt: addDays(clock(), LINK_DAYS).toISOString() },
  );
  return new URL(`/set-password/${token}`, publicUrl).href;
}

export function getPasswordLinkUser(parts: Parts, token: string): User {
  const link = parts.database.get<{ userId: string; firmId: string }>(
    `SELECT userId, firmId FROM password_links
     JOIN users ON users.id = userId AND users.active = 1
     WHERE tokenHash = :tokenHash AND expiresAt > :now`,
    { tokenHash: fingerprint(token), now: parts.clock().toISOString() },
  );
  if (!link) {
    const message = 'This link has expired or was already used. Ask its sender for a new one.';
    throw new Refusal(404, 'link_expired', message);
  }
  return getUser({ ...parts, firmId: link.firmId }, link.userId);
}

export function deletePasswordLinks({ database }: Parts, userId: string): void {
  database.run('DELETE FROM password_links WHERE userId = :userId', { userId });
}
