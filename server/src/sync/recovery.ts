import { type Change, isSharedKind, isStampLost } from '@feenote/domain/api/sync';

import { listGaps } from './epoch.ts';
import type { Version } from './versions.ts';
import { findUser } from '../accounts/queries.ts';
import type { UserContext } from '../context.ts';
import { notAllowed, notFound } from '../http/refusal.ts';

/** A version of a record that a restore lost, and that a phone now sends again. */
export interface Recovery {
  stamp: number;
  epoch: string;
}

export function isLost(context: UserContext, stamp: number | null): stamp is number {
  return stamp !== null && isStampLost(stamp, listGaps(context));
}

export function recoveryIn(
  context: UserContext,
  { lostEpoch: epoch, updatedAt: stamp }: Change,
): Recovery | null {
  return epoch && isLost(context, stamp) ? { stamp, epoch } : null;
}

/** Several phones can each hold a lost version of one record, and they come back in any order. */
export function placeRecovery(
  { stamp, epoch }: Recovery,
  version: Version | null,
): 'newer' | 'older' | 'unrelated' {
  if (!version) return 'newer';
  const recoveredStamp = version.recoveredStamp ?? 0;
  if (version.recoveredEpoch === epoch) {
    if (stamp <= recoveredStamp) return 'older';
    if (!version.editedSinceRecovery) return 'newer';
  }
  return stamp > Math.max(version.editedAt, recoveredStamp) ? 'newer' : 'unrelated';
}

export function markRecovered(
  { database, firmId }: UserContext,
  { kind, id }: Change,
  recovery: Recovery,
): void {
  database.run(
    `UPDATE record_versions
     SET recoveredStamp = :stamp, recoveredEpoch = :epoch, editedSinceRecovery = 0
     WHERE firmId = :firmId AND kind = :kind AND id = :id`,
    { ...recovery, firmId, kind, id },
  );
}

/** A colleague's record that a phone brings back stays theirs. For an entry that takes an admin. */
export function ownerOfNewRecord(
  context: UserContext,
  { kind, ownerId, updatedAt }: Change,
): string {
  const { user } = context;
  if (!ownerId || ownerId === user.id || !isLost(context, updatedAt)) return user.id;
  if (!isSharedKind(kind) && user.role !== 'admin') {
    throw notAllowed('This is not yours to change.');
  }
  if (!findUser(context, ownerId)) throw notFound('person');
  return ownerId;
}
