import { addDays } from 'date-fns/addDays';

import { deleteLinks, type PortalLink, spendLink } from './links.ts';
import { fingerprint, newToken } from '../accounts/secrets.ts';
import type { FirmContext, Parts } from '../context.ts';

export const SESSION_DAYS = 30;

/** Spends the link, and returns the token for the browser's cookie. */
export function startSession(parts: Parts, link: PortalLink): string {
  const { database, clock } = parts;
  const { firmId, clientId } = link;
  const token = newToken();
  const expiresAt = addDays(clock(), SESSION_DAYS).toISOString();
  database.transaction(() => {
    spendLink(parts, link);
    database.run('DELETE FROM portal_sessions WHERE clientId = :clientId AND expiresAt <= :now', {
      clientId,
      now: clock().toISOString(),
    });
    database.run(
      `INSERT INTO portal_sessions (tokenHash, firmId, clientId, expiresAt)
       VALUES (:tokenHash, :firmId, :clientId, :expiresAt)`,
      { tokenHash: fingerprint(token), firmId, clientId, expiresAt },
    );
  });
  return token;
}

export function isSessionOf({ database, clock }: Parts, clientId: string, token: string): boolean {
  return database.exists(
    `SELECT 1 FROM portal_sessions
     WHERE tokenHash = :tokenHash AND clientId = :clientId AND expiresAt > :now`,
    { tokenHash: fingerprint(token), clientId, now: clock().toISOString() },
  );
}

export function endSession({ database }: Parts, token: string): void {
  database.run('DELETE FROM portal_sessions WHERE tokenHash = :tokenHash', {
    tokenHash: fingerprint(token),
  });
}

/** Signs the client out everywhere, and withdraws every link that they were sent. */
export function endPortalAccess(context: FirmContext, clientId: string): void {
  const sql = 'DELETE FROM portal_sessions WHERE firmId = :firmId AND clientId = :clientId';
  context.database.run(sql, { firmId: context.firmId, clientId });
  deleteLinks(context, clientId);
}
