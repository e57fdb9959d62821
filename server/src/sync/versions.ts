import type { SyncedKind } from '@feenote/domain/api/sync';

import type { FirmContext, Parts } from '../context.ts';

export interface Version {
  kind: SyncedKind;
  id: string;
  firmId: string;
  ownerId: string | null;
  updatedAt: number;
  editedAt: number;
  /** The lost version that a phone last brought back. */
  recoveredStamp: number | null;
  recoveredEpoch: string | null;
  editedSinceRecovery: 0 | 1;
}

/** Looks across firms, so that a push can tell a new id from another firm's. */
export function findVersion({ database }: Parts, kind: SyncedKind, id: string): Version | null {
  const sql = 'SELECT * FROM record_versions WHERE kind = :kind AND id = :id';
  return database.get<Version>(sql, { kind, id }) ?? null;
}

/**
 * Tells phones that a record was made, edited or deleted: those of its owner and its audience, or
 * without an owner everyone's. An edit based on an earlier stamp will conflict.
 */
export function stampEdit(
  context: FirmContext,
  kind: SyncedKind,
  id: string,
  ownerId: string | null = null,
): number {
  const stamp = takeStamps(context, 1);
  context.database.run(
    `INSERT INTO record_versions (kind, id, firmId, ownerId, updatedAt, editedAt)
     VALUES (:kind, :id, :firmId, :ownerId, :stamp, :stamp)
     ON CONFLICT DO UPDATE
       SET updatedAt = :stamp, editedAt = :stamp, editedSinceRecovery = 1
       WHERE firmId = :firmId`,
    { kind, id, firmId: context.firmId, ownerId, stamp },
  );
  context.database.run(
    'UPDATE record_shares SET updatedAt = :stamp WHERE kind = :kind AND id = :id AND ended = 0',
    { kind, id, stamp },
  );
  return stamp;
}

/** Tells phones of a change outside the form's fields, which no edit conflicts with. */
export function stampRefresh(context: FirmContext, kind: SyncedKind, ids: string[]): void {
  const firstStamp = takeStamps(context, ids.length);
  for (const [index, id] of ids.entries()) {
    context.database.run(
      `UPDATE record_versions SET updatedAt = :stamp
       WHERE firmId = :firmId AND kind = :kind AND id = :id`,
      { kind, id, firmId: context.firmId, stamp: firstStamp + index },
    );
  }
}

/** The first of `count` stamps in a row: the server's clock in microseconds, but always rising. */
function takeStamps({ database, clock, firmId }: FirmContext, count: number): number {
  const { lastStamp } = database.one<{ lastStamp: number }>(
    `UPDATE firms SET lastStamp = max(lastStamp, :now) + :count
     WHERE id = :firmId RETURNING lastStamp`,
    { firmId, count, now: clock().getTime() * 1000 },
  );
  return lastStamp - count + 1;
}
