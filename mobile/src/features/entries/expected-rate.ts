import type { User } from '@feenote/domain/api/accounts';
import type { CaseBasics } from '@feenote/domain/api/cases';
import type { TimeEntry, TimeEntryFields } from '@feenote/domain/api/entries';
import { entryRate, overrideAfterEdit } from '@feenote/domain/billing/rates';

export interface ExpectedRate {
  /** Null where only the server knows: a colleague's standing rates are not on this phone. */
  rate: number | null;
  source: string;
}

/** The rate that the server will give an entry, worked out from the phone's own copy. */
export function expectedRate(
  fields: Pick<TimeEntryFields, 'caseId' | 'rateOverride'>,
  saved: TimeEntry | null,
  matter: CaseBasics | undefined,
  me: User,
): ExpectedRate {
  const entry = { caseId: fields.caseId, rateOverride: overrideAfterEdit(me.role, fields, saved) };
  const caseRate = matter?.myRate ?? null;
  const rate = entryRate(entry, saved, { caseRate, defaultRate: me.defaultRate });

  if (entry.rateOverride !== null) return { rate, source: 'For this entry only' };
  if (saved?.caseId === entry.caseId && saved.rateOverride === null) {
    return { rate, source: 'As saved' };
  }
  if (saved && saved.userId !== me.id) return { rate: null, source: 'Set when it is saved' };
  return { rate, source: caseRate === null ? 'Your default rate' : 'From the case' };
}
