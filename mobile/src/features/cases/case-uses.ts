import type { Day } from '@feenote/domain/days';
import { memoize } from 'es-toolkit/function';

import type { LocalEntry } from '@/features/entries/entry-summary';
import { shownFields } from '@/storage/local-record';
import { memoizeWeakly } from '@/storage/memoize-weakly';
import type { Rows } from '@/storage/table';

interface CaseUse {
  caseId: string;
  date: Day;
  /** Ids sort by when they were made. */
  entryId: string;
}

// Home, the forms and the pickers all ask, so each state of a table is scanned once.
const usesAmong = memoizeWeakly((rows: Rows<LocalEntry>) =>
  memoize((myId: string) => findLatestUses(rows, myId)),
);

/** This person's latest entry on each case. */
export function latestCaseUses(rows: Rows<LocalEntry>, myId: string): CaseUse[] {
  return usesAmong(rows)(myId);
}

function findLatestUses(rows: Rows<LocalEntry>, myId: string): CaseUse[] {
  const latest = new Map<string, CaseUse>();
  for (const local of rows.values()) {
    const fields = shownFields<LocalEntry['kind']>(local);
    const authorId = local.server?.record?.userId ?? myId;
    if (!fields || authorId !== myId) continue;
    const found = { caseId: fields.caseId, date: fields.date, entryId: local.id };
    const known = latest.get(found.caseId);
    if (!known || isLater(found, known)) latest.set(found.caseId, found);
  }
  return [...latest.values()];
}

function isLater(one: CaseUse, other: CaseUse): boolean {
  return one.date === other.date ? one.entryId > other.entryId : one.date > other.date;
}
