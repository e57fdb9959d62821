import { DAYS_KEPT_ON_PHONE, EDITABLE_KINDS } from '@feenote/domain/api/sync';
import { localDay, plusDays } from '@feenote/domain/days';

import { type LocalRecord, serverRecord } from './local-record';
import type { Records } from './records';

export function forgetAllButUnsent(records: Records): void {
  // The cursor goes first, so that an interruption leaves a store that is pulled afresh.
  for (const slot of [records.cursor, records.me, records.firm, records.lastCaseId]) slot.set(null);
  for (const table of [records.team, records.clients, records.cases]) table.clear();
  forgetSynced(records, () => true);
}

export function forgetOldRecords(records: Records): void {
  const oldestDay = plusDays(localDay(new Date()), -DAYS_KEPT_ON_PHONE);
  forgetSynced(records, (local) => {
    const record = serverRecord(local);
    return !record || record.date < oldestDay;
  });
}

function forgetSynced(records: Records, isUnwanted: (local: LocalRecord) => boolean): void {
  for (const kind of EDITABLE_KINDS) {
    const table = records.editable[kind];
    const unwanted = table.all().filter((local) => local.change === null && isUnwanted(local));
    table.write(unwanted.map((local) => [local.id, null]));
  }
}
