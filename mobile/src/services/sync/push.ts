import { type Change, pushResultsSchema } from '@feenote/domain/api/sync';

import { listUnsent, type Records } from '@/storage/records';

import { flagLostReceipts, rememberSaved } from './answers';
import type { SyncParts } from './sync-parts';
import { withResult, withSentMark } from './transitions';
import { updateRecords } from './update-records';

// Small enough to get through a weak signal before the time-out.
const CHANGES_IN_REQUEST = 100;

/** Sends changes until none is waiting. Returns whether there were any. */
export async function push(parts: SyncParts): Promise<boolean> {
  let changes = nextChanges(parts.records);
  const hadChanges = changes.length > 0;
  while (changes.length > 0) {
    await sendChanges(parts, changes);
    changes = nextChanges(parts.records);
  }
  return hadChanges;
}

function nextChanges(records: Records): Change[] {
  const changes = listUnsent(records).flatMap(({ kind, id, change, setback }) => {
    if (!change || setback) return [];
    const { changeId, base, fields, lostEpoch, ownerId } = change;
    return { changeId, kind, id, updatedAt: base, record: fields, lostEpoch, ownerId };
  });
  return changes.slice(0, CHANGES_IN_REQUEST);
}

async function sendChanges(parts: SyncParts, changes: Change[]): Promise<void> {
  const { api, records, newId } = parts;
  updateRecords(records, changes, withSentMark);
  const epoch = records.epoch.get();
  const { results } = await api.post('/sync', pushResultsSchema, { changes, epoch });

  const resultsById = new Map(results.map((result) => [result.changeId, result]));
  const answers = changes.map((change) => {
    const result = resultsById.get(change.changeId);
    if (!result) throw new Error('The server left a change unanswered.');
    return { ...change, result };
  });
  rememberSaved(records, answers);
  flagLostReceipts(parts, answers);
  updateRecords(records, answers, (local, { result }) => withResult(local, result, newId()));
}
