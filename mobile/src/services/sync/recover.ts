import {
  type EditableKind,
  epochSchema,
  type FieldsByKind,
  isStampLost,
} from '@feenote/domain/api/sync';

import { ApiError } from '@/services/api/errors';
import { forgetPulls } from '@/storage/forget-records';
import type { SavedVersion } from '@/storage/local-record';
import { listEditable, type Records } from '@/storage/records';
import { listCopies, rememberVersions } from '@/storage/saved-versions';

import type { SyncParts } from './sync-parts';
import { withRecovery } from './transitions';
import { updateRecords } from './update-records';

type IsLost = (version: { updatedAt: number }) => boolean;

export function isEpochChange(error: unknown): boolean {
  return error instanceof ApiError && error.body.code === 'epoch_changed';
}

/** Readies the store for a server that was restored from a backup. Each step is safe to repeat. */
export async function recoverFromRestore(parts: SyncParts): Promise<void> {
  const { epoch, gaps } = await parts.api.get('/sync/epoch', epochSchema);
  const isLost: IsLost = ({ updatedAt }) => isStampLost(updatedAt, gaps);

  queueLostVersions(parts, isLost);
  forgetLostHistory(parts.records, isLost);
  // Last, so that after an interruption the server refuses the old epoch again.
  parts.records.epoch.set(epoch);
}

function queueLostVersions({ records, newId }: SyncParts, isLost: IsLost): void {
  rememberVersions(records, listCopies(records).filter(isLost));
  const lost = records.savedVersions.all().filter(isLost);
  updateRecords(records, lost, (local, version) =>
    withRecovery(local, {
      changeId: newId(),
      base: version.updatedAt,
      fields: fieldsToSend(records, version) as FieldsByKind[typeof local.kind] | null,
      lostEpoch: records.epoch.get(),
      ownerId: version.ownerId,
    }),
  );
  records.savedVersions.write(lost.map(({ id }) => [id, null]));
}

/** A timekeeper cannot set a rate, not even one that an admin had set. */
function fieldsToSend(
  { me }: Records,
  { record }: SavedVersion,
): FieldsByKind[EditableKind] | null {
  if (!record || !('rateOverride' in record) || me.get()?.role === 'admin') return record;
  return { ...record, rateOverride: null };
}

function forgetLostHistory(records: Records, isLost: IsLost): void {
  const withLostCopy = listEditable(records).filter(({ server }) => server && isLost(server));
  updateRecords(records, withLostCopy, (local) => ({ ...local, server: null }));
  forgetPulls(records);
}
