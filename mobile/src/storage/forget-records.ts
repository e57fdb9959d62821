import {
  DAYS_KEPT_ON_PHONE,
  EDITABLE_KINDS,
  type EditableKind,
  type RecordByKind,
} from '@feenote/domain/api/sync';
import { type Day, localDay, plusDays } from '@feenote/domain/days';

import { type LocalRecord, serverRecord } from './local-record';
import { listEditable, type Records } from './records';
import { forgetOldVersions, listRecentCopies, rememberVersions } from './saved-versions';

/** A restore ends every session, so one that the server ended keeps what it may have lost too. */
export function forgetAllButUnsent(records: Records, { wasEndedByServer = false } = {}): void {
  if (wasEndedByServer) {
    rememberVersions(records, listRecentCopies(records));
  } else {
    records.savedVersions.clear();
    records.messageDrafts.clear();
  }

  forgetPulls(records);
  for (const slot of [records.me, records.firm, records.lastCaseId]) slot.set(null);
  forgetSynced(records, () => true);
}

/** Drops the read-only copy of the firm, and makes the next pull a first one. */
export function forgetPulls({ cursor, team, clients, cases }: Records): void {
  // The cursor goes first, so that an interruption leaves a store that is pulled afresh.
  cursor.set(null);
  for (const table of [team, clients, cases]) table.clear();
}

/** Call it only after a whole pull. Until then, a missing client may just not have arrived. */
export function forgetDraftsToGoneClients({ clients, messageDrafts }: Records): void {
  const goneIds = [...messageDrafts.store.getState().keys()].filter((id) => !clients.get(id));
  messageDrafts.write(goneIds.map((id) => [id, null]));
}

export function forgetOldRecords(records: Records): void {
  const oldestDay = plusDays(localDay(new Date()), -DAYS_KEPT_ON_PHONE);
  forgetSynced(records, (local) => {
    const record = serverRecord(local);
    return !record || !isKeptOnPhone(record, oldestDay);
  });
  forgetCasesClosedBefore(records, oldestDay);
  forgetOldVersions(records);
}

/** The server's `IS_RECENT`, for records that age on the phone. An open task never ages. */
function isKeptOnPhone(record: RecordByKind[EditableKind], oldestDay: Day): boolean {
  if ('date' in record) return record.date >= oldestDay;
  if ('end' in record) return record.end >= oldestDay;
  return record.doneAt === null || record.doneAt >= oldestDay;
}

function forgetCasesClosedBefore(records: Records, oldestDay: Day): void {
  const { cases } = records;
  const longClosed = cases.all().filter(({ closedAt }) => closedAt && closedAt < oldestDay);
  if (longClosed.length === 0) return;
  const usedIds = new Set(listEditable(records).flatMap(caseIdsOf));
  cases.write(longClosed.filter(({ id }) => !usedIds.has(id)).map(({ id }) => [id, null]));
}

function caseIdsOf({ server, change, waiting }: LocalRecord): (string | null | undefined)[] {
  return [server?.record?.caseId, change?.fields?.caseId, waiting?.fields?.caseId];
}

function forgetSynced(records: Records, isUnwanted: (local: LocalRecord) => boolean): void {
  for (const kind of EDITABLE_KINDS) {
    const table = records.editable[kind];
    const unwanted = table.all().filter((local) => local.change === null && isUnwanted(local));
    table.write(unwanted.map((local) => [local.id, null]));
  }
}
