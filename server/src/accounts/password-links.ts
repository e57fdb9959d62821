import { INVITE_DAYS, type User } from '@feenote/domain/api/accounts';
import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';

import type { Parts } from '../context.ts';
import { getUser } from './queries.ts';
import { fingerprint, newToken } from './secrets.ts';

interface LinkTerms {
  lifetime?: Duration;
  /** The admin who is handed the link. It works only while they are one. */
  sharedById?: string;
}

/** The address of a page on which this person can set their password, once. */
export function createPasswordLink(
  { database, clock, publicUrl }: Parts,
  userId: string,
  { lifetime = { days: INVITE_DAYS }, sharedById }: LinkTerms = {},
): string {
  const token = newToken();
  const expiresAt = add(clock(), lifetime).toISOString();
  database.run(
    `INSERT INTO password_links (tokenHash, userId, sharedById, expiresAt)
     VALUES (:tokenHash, :userId, :sharedById, :expiresAt)`,
    { tokenHash: fingerprint(token), userId, sharedById, expiresAt },
  );
  return new URL(`/set-password/${token}`, publicUrl).href;
}

export function findPasswordLinkUser(parts: Parts, token: string): User | null {
  const link = parts.database.get<{ userId: string; firmId: string }>(
    `SELECT userId, users.firmId FROM password_links
     JOIN users ON users.id = userId AND users.active = 1
     LEFT JOIN users AS sharer ON sharer.id = sharedById
     WHERE tokenHash = :tokenHash AND expiresAt > :now
       AND (sharedById IS NULL OR (sharer.role = 'admin' AND sharer.active = 1))`,
    { tokenHash: fingerprint(token), now: parts.clock().toISOString() },
  );
  return link ? getUser({ ...parts, firmId: link.firmId }, link.userId) : null;
}

export function deletePasswordLinks({ database }: Parts, userId: string): void {
  database.run('DELETE FROM password_links WHERE userId = :userId', { userId });
}
