import { DAYS_KEPT_ON_PHONE, EDITABLE_KINDS, isKeptOnPhone } from '@feenote/domain/api/sync';
import { type Day, localDay, plusDays } from '@feenote/domain/days';

import { type LocalRecord, serverRecord } from './local-record';
import type { Records } from './records';
import { forgetOldVersions, listRecentCopies, rememberVersions } from './saved-versions';

/** A restore ends every session, so one that the server ended keeps what it may have lost too. */
export function forgetAllButUnsent(records: Records, { wasEndedByServer = false } = {}): void {
  if (wasEndedByServer) rememberVersions(records, listRecentCopies(records));
  else records.savedVersions.clear();

  // The cursor goes first, so that an interruption leaves a store that is pulled afresh.
  for (const slot of [records.cursor, records.me, records.firm, records.lastCaseId]) slot.set(null);
  for (const table of [records.team, records.clients, records.cases]) table.clear();
  forgetSynced(records, () => true);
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

function forgetCasesClosedBefore({ cases, editable }: Records, oldestDay: Day): void {
  const longClosed = cases.all().filter(({ closedAt }) => closedAt && closedAt < oldestDay);
  if (longClosed.length === 0) return;
  const usedIds = new Set(
    EDITABLE_KINDS.flatMap((kind) => editable[kind].all().flatMap(caseIdsOf)),
  );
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
