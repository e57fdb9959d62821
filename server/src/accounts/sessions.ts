import type { Tokens } from '@feenote/domain/api/accounts';
import { ACCOUNT_ERASED } from '@feenote/domain/api/deletion';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';

import type { Parts } from '../context.ts';
import { fingerprint, newToken } from './secrets.ts';
import { newId } from '../database/ids.ts';
import { notSignedIn, Refusal } from '../http/refusal.ts';

const ACCESS_MINUTES = 60;
const REFRESH_DAYS = 90;

interface Session {
  sessionId: string;
  userId: string;
  firmId: string;
}

const SELECT_SESSION = `
  SELECT sessionId, userId, firmId FROM session_tokens
  JOIN sessions ON sessions.id = sessionId AND ended = 0
  JOIN users ON users.id = userId AND users.active = 1`;

export function startSession(parts: Parts, userId: string): Tokens {
  const id = newId();
  return parts.database.transaction(() => {
    parts.database.run('INSERT INTO sessions (id, userId) VALUES (:id, :userId)', { id, userId });
    return issueTokens(parts, id, null);
  });
}

export function findSession({ database, clock }: Parts, accessToken: string): Session | undefined {
  return database.get<Session>(
    `${SELECT_SESSION} WHERE accessHash = :accessHash AND accessExpiresAt > :now`,
    { accessHash: fingerprint(accessToken), now: clock().toISOString() },
  );
}

/**
 * A refresh token works until one issued for it is used, because on a weak signal the reply that
 * carries the new token can be lost.
 */
export function refreshSession(parts: Parts, refreshToken: string): Tokens {
  const { database, clock } = parts;
  const refreshHash = fingerprint(refreshToken);
  return database.transaction(() => {
    const session = database.get<Session>(
      `${SELECT_SESSION} WHERE refreshHash = :refreshHash AND refreshExpiresAt > :now`,
      { refreshHash, now: clock().toISOString() },
    );
    if (!session) throw refusalOf(parts, refreshHash);

    database.run(
      `DELETE FROM session_tokens
       WHERE sessionId = :sessionId AND refreshHash <> :refreshHash
         AND parentHash IS NOT :refreshHash`,
      { sessionId: session.sessionId, refreshHash },
    );
    return issueTokens(parts, session.sessionId, refreshHash);
  });
}

export function endSession({ database }: Parts, refreshToken: string): void {
  database.run(
    `UPDATE sessions SET ended = 1
     WHERE id = (SELECT sessionId FROM session_tokens WHERE refreshHash = :refreshHash)`,
    { refreshHash: fingerprint(refreshToken) },
  );
}

export function endSessionsOf({ database }: Parts, userId: string, keptId: string | null): void {
  database.run('UPDATE sessions SET ended = 1 WHERE userId = :userId AND id IS NOT :keptId', {
    userId,
    keptId,
  });
}

export function listRefreshHashes({ database }: Parts, userId: string): string[] {
  const tokens = database.all<{ refreshHash: string }>(
    'SELECT refreshHash FROM session_tokens JOIN sessions ON id = sessionId WHERE userId = :userId',
    { userId },
  );
  return tokens.map((token) => token.refreshHash);
}

export function markTokensErased({ database }: Parts, requestId: string, hashes: string[]): void {
  database.run(
    `INSERT OR IGNORE INTO erased_tokens (refreshHash, requestId)
     SELECT value, :requestId FROM json_each(:hashes)`,
    { requestId, hashes: JSON.stringify(hashes) },
  );
}

export function listErasedTokens({ database }: Parts, requestId: string): string[] {
  const tokens = database.all<{ refreshHash: string }>(
    'SELECT refreshHash FROM erased_tokens WHERE requestId = :requestId',
    { requestId },
  );
  return tokens.map((token) => token.refreshHash);
}

/** A phone wipes its store for an erased account, but keeps unsent work when a session ends. */
function refusalOf({ database }: Parts, refreshHash: string): Refusal {
  const sql = 'SELECT 1 FROM erased_tokens WHERE refreshHash = :refreshHash';
  if (!database.exists(sql, { refreshHash })) return notSignedIn();
  return new Refusal(401, ACCOUNT_ERASED, 'This account has been erased.');
}

function issueTokens(
  { database, clock }: Parts,
  sessionId: string,
  parentHash: string | null,
): Tokens {
  const tokens = { accessToken: newToken(), refreshToken: newToken() };
  database.run(
    `INSERT INTO session_tokens
       (refreshHash, accessHash, parentHash, sessionId, accessExpiresAt, refreshExpiresAt)
     VALUES
       (:refreshHash, :accessHash, :parentHash, :sessionId, :accessExpiresAt, :refreshExpiresAt)`,
    {
      refreshHash: fingerprint(tokens.refreshToken),
      accessHash: fingerprint(tokens.accessToken),
      parentHash,
      sessionId,
      accessExpiresAt: addMinutes(clock(), ACCESS_MINUTES).toISOString(),
      refreshExpiresAt: addDays(clock(), REFRESH_DAYS).toISOString(),
    },
  );
  return tokens;
}
