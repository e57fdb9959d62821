import { DAYS_BACKUPS_KEPT, isSharedKind, type PulledChange } from '@feenote/domain/api/sync';
import { millisecondsInDay } from 'date-fns/constants';

import type { LocalRecord, SavedVersion } from './local-record';
import { listEditable, type Records } from './records';

const STAMPS_IN_DAY = millisecondsInDay * 1_000;

/** Keeps each version, unless a later one of its record is kept already. */
export function rememberVersions({ savedVersions }: Records, versions: SavedVersion[]): void {
  const news = versions.filter(
    ({ id, updatedAt }) => updatedAt > (savedVersions.get(id)?.updatedAt ?? 0),
  );
  savedVersions.write(news.map((version) => [version.id, version]));
}

/** The server's copies on this phone that a restore could lose, wherever they were made. */
export function listRecentCopies(records: Records): SavedVersion[] {
  return listCopies(records).filter((version) => isRecent(records, version));
}

export function listCopies(records: Records): SavedVersion[] {
  return listEditable(records).flatMap(copyIn);
}

export function forgetOldVersions(records: Records): void {
  const old = records.savedVersions.all().filter((version) => !isRecent(records, version));
  records.savedVersions.write(old.map(({ id }) => [id, null]));
}

/** Keeps no wording of a task or an event that was since deleted, erased or made private. */
export function forgetWithdrawnVersions({ savedVersions }: Records, changes: PulledChange[]): void {
  const withdrawn = changes.filter(({ kind, id, updatedAt, record }) => {
    const remembered = savedVersions.get(id);
    return isSharedKind(kind) && !record && remembered && remembered.updatedAt < updatedAt;
  });
  savedVersions.write(withdrawn.map(({ id }) => [id, null]));
}

function copyIn({ kind, id, server }: LocalRecord): SavedVersion[] {
  return server?.record ? [{ ...server, kind, id, ownerId: server.record.userId }] : [];
}

/** Goes by the server's latest stamp, so that a wrong clock on the phone forgets nothing. */
function isRecent({ cursor }: Records, { updatedAt }: SavedVersion): boolean {
  return updatedAt > (cursor.get()?.since ?? 0) - DAYS_BACKUPS_KEPT * STAMPS_IN_DAY;
}
