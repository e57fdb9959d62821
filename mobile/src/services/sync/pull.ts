import {
  type Pull,
  type PulledChange,
  pullSchema,
  type RecordByKind,
  type SyncedKind,
} from '@feenote/domain/api/sync';

import { type Cursor, isFirstPullDone } from '@/storage/cursor';
import { forgetDraftsToGoneClients, forgetPulls } from '@/storage/forget-records';
import { oldestStampHeld, type Records } from '@/storage/records';
import { forgetWithdrawnVersions } from '@/storage/saved-versions';

import type { SyncParts } from './sync-parts';
import { withServerCopy } from './transitions';
import { updateRecords } from './update-records';

/** Stores the server's changes, page by page. Returns whether there were any. */
export async function pull({ api, records }: SyncParts): Promise<boolean> {
  const cursorBefore = records.cursor.get();
  // An interrupted sign-out can leave cases behind, which a first pull would not delete.
  if (!cursorBefore) forgetPulls(records);

  let hasMore = true;
  while (hasMore) {
    const { since, deletesSince } = records.cursor.get() ?? {};
    const epoch = records.epoch.get();
    const page = await api.get('/sync', pullSchema, { since, deletesSince, epoch });
    if (!epoch) records.epoch.set(page.epoch);
    if (page.since !== since) storePage(records, page);
    hasMore = page.hasMore;
  }
  forgetDraftsToGoneClients(records);
  return records.cursor.get() !== cursorBefore;
}

function storePage(records: Records, page: Pull): void {
  const cursor = cursorAfter(records, page);
  storeChanges(records, page.changes);
  // After the records, so that an interruption repeats the page instead of skipping it.
  records.cursor.set(cursor);
}

function cursorAfter(records: Records, { since, hasMore, latestStamp }: Pull): Cursor {
  const cursor = records.cursor.get();
  if (!hasMore || isFirstPullDone(cursor)) return { since, isPartial: false };
  if (cursor) return { ...cursor, since };
  // What the first pull brings can only be deleted after it began, and an earlier copy only after
  // its own stamp. That spares a new phone a delete for every old record in the firm's history.
  return { since, isPartial: true, deletesSince: Math.min(latestStamp, oldestStampHeld(records)) };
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
