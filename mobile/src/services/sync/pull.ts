import {
  type PulledChange,
  pullSchema,
  type RecordByKind,
  type SyncedKind,
} from '@feenote/domain/api/sync';

import { isFirstPullDone } from '@/storage/cursor';
import type { Records } from '@/storage/records';
import { forgetWithdrawnVersions } from '@/storage/saved-versions';

import type { SyncParts } from './sync-parts';
import { withServerCopy } from './transitions';
import { updateRecords } from './update-records';

/** Stores the server's changes, page by page. Returns whether there were any. */
export async function pull({ api, records }: SyncParts): Promise<boolean> {
  const cursorBefore = records.cursor.get();
  const isFirstPull = !isFirstPullDone(cursorBefore);
  let hasMore = true;
  while (hasMore) {
    const epoch = records.epoch.get();
    const page = await api.get('/sync', pullSchema, { since: records.cursor.get()?.since, epoch });
    if (!epoch) records.epoch.set(page.epoch);
    if (page.changes.length > 0 || isFirstPull) {
      storeChanges(records, page.changes);
      // After the records, so that an interruption repeats the page instead of skipping it.
      records.cursor.set({ since: page.since, isPartial: isFirstPull && page.hasMore });
    }
    hasMore = page.hasMore;
  }
  return records.cursor.get() !== cursorBefore;
}

function storeChanges(records: Records, changes: PulledChange[]): void {
  for (const [, firm] of rowsOf(changes, 'firm')) {
    if (firm) records.firm.set(firm);
  }
  for (const [id, user] of rowsOf(changes, 'user')) {
    if (id === records.me.get()?.id && user && 'role' in user) records.me.set(user);
  }
  records.team.write(rowsOf(changes, 'user'));
  records.clients.write(rowsOf(changes, 'client'));
  records.cases.write(rowsOf(changes, 'case'));
  updateRecords(records, changes, (local, change) =>
    isOfKind(change, local.kind) ? withServerCopy(local, change) : local,
  );
  forgetWithdrawnVersions(records, changes);
}

function rowsOf<Kind extends SyncedKind>(
  changes: PulledChange[],
  kind: Kind,
): [string, RecordByKind[Kind] | null][] {
  return changes.filter((change) => isOfKind(change, kind)).map(({ id, record }) => [id, record]);
}

function isOfKind<Kind extends SyncedKind>(
  change: PulledChange,
  kind: Kind,
): change is PulledChange<Kind> {
  return change.kind === kind;
}
