import type { Integration, IntegrationKind } from '@feenote/domain/api/integrations';

import type { FirmContext } from '../context.ts';
import { newId } from '../database/ids.ts';

interface NewConnection {
  kind: IntegrationKind;
  provider: NonNullable<Integration['provider']>;
  /** Null until the admin has chosen, where a consent covers several accounts. */
  accountId: string | null;
  accountName: string | null;
  testMode: boolean;
  /** Sealed by the vault. */
  credentials: string;
}

export interface Connection extends NewConnection, Pick<Integration, 'lastSyncAt' | 'lastError'> {
  connectionId: string;
  blocked: boolean;
  failures: number;
  syncAt: string;
  pausedUntil: string | null;
}

type Row = Omit<Connection, 'testMode' | 'blocked'> & { testMode: number; blocked: number };

const OF_KIND = 'firmId = :firmId AND kind = :kind';
export const STILL_CONNECTED = `${OF_KIND} AND connectionId = :connectionId`;

export function findConnection(
  { database, firmId }: FirmContext,
  kind: IntegrationKind,
): Connection | undefined {
  const row = database.get<Row>(
    `SELECT kind, connectionId, provider, accountId, accountName, testMode, credentials, lastSyncAt,
       lastError, blocked, failures, syncAt, pausedUntil
     FROM integrations WHERE ${OF_KIND} AND connectionId IS NOT NULL`,
    { firmId, kind },
  );
  return row && { ...row, testMode: row.testMode === 1, blocked: row.blocked === 1 };
}

export function findLastError(
  { database, firmId }: FirmContext,
  kind: IntegrationKind,
): string | null {
  const sql = `SELECT lastError FROM integrations WHERE ${OF_KIND}`;
  return database.get<Pick<Row, 'lastError'>>(sql, { firmId, kind })?.lastError ?? null;
}

export function saveConnection(
  { database, clock, firmId }: FirmContext,
  connection: NewConnection,
): void {
  database.run(
    `REPLACE INTO integrations (firmId, kind, connectionId, provider, accountId, accountName,
       testMode, credentials, syncAt)
     VALUES (:firmId, :kind, :connectionId, :provider, :accountId, :accountName,
       :testMode, :credentials, :now)`,
    {
      ...connection,
      firmId,
      connectionId: newId(),
      testMode: Number(connection.testMode),
      now: clock().toISOString(),
    },
  );
}

export function saveRefusal(
  { database, firmId }: FirmContext,
  kind: IntegrationKind,
  reason: string,
): void {
  const sql =
    'REPLACE INTO integrations (firmId, kind, lastError) VALUES (:firmId, :kind, :reason)';
  database.run(sql, { firmId, kind, reason });
}

export function scheduleSync(
  { database, firmId }: FirmContext,
  connection: Connection,
  syncAt: string,
): void {
  const sql = `UPDATE integrations SET syncAt = :syncAt WHERE ${STILL_CONNECTED}`;
  database.run(sql, { ...connection, firmId, syncAt });
}

export function markSynced({ database, clock, firmId }: FirmContext, connection: Connection): void {
  database.run(
    `UPDATE integrations SET accountName = :accountName, lastSyncAt = :now, lastError = NULL,
       blocked = 0, failures = 0
     WHERE ${STILL_CONNECTED}`,
    { ...connection, firmId, now: clock().toISOString() },
  );
}

/** A `retryAt` can only bring the next sync forward. */
export function markFailed(
  { database, firmId }: FirmContext,
  connection: Connection,
  failure: { reason: string; blocks: boolean; retryAt: string | null },
): void {
  database.run(
    `UPDATE integrations SET lastError = :reason, blocked = max(blocked, :blocks),
       failures = failures + 1, syncAt = min(syncAt, coalesce(:retryAt, syncAt))
     WHERE ${STILL_CONNECTED}`,
    { ...connection, ...failure, firmId, blocks: Number(failure.blocks) },
  );
}

export function deleteIntegration({ database, firmId }: FirmContext, kind: IntegrationKind): void {
  database.run(`DELETE FROM integrations WHERE ${OF_KIND}`, { firmId, kind });
}
