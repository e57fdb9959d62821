import type { Version } from './versions.ts';
import type { FirmContext, UserContext } from '../context.ts';

type RecordKey = Pick<Version, 'kind' | 'id'>;

interface Share extends RecordKey {
  /** A user's id, or the firm's for everyone. */
  audienceId: string;
  updatedAt: number;
}

/** Call it after `stampEdit`, which tells the earlier audience. */
export function replaceShare(context: FirmContext, share: Share): void {
  endShare(context, share);
  context.database.run(
    `INSERT INTO record_shares (kind, id, audienceId, firmId, updatedAt)
     VALUES (:kind, :id, :audienceId, :firmId, :updatedAt)
     ON CONFLICT DO UPDATE SET updatedAt = :updatedAt, ended = 0`,
    { ...share, firmId: context.firmId },
  );
}

export function endShare({ database }: FirmContext, { kind, id }: RecordKey): void {
  database.run('UPDATE record_shares SET ended = 1 WHERE kind = :kind AND id = :id', { kind, id });
}

/** Holds for a deleted record too, so that an edit to it is a conflict and not a refusal. */
export function isSharedWithCaller(
  { database, firmId, user }: UserContext,
  { kind, id }: RecordKey,
): boolean {
  return database.exists(
    `SELECT 1 FROM record_shares
     WHERE kind = :kind AND id = :id AND audienceId IN (:firmId, :userId) AND ended = 0`,
    { kind, id, firmId, userId: user.id },
  );
}
