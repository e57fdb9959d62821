import type { TimeEntryFields } from '@feenote/domain/api/entries';
import { useStore } from 'zustand';

import { findLastEntry } from '@/features/entries/find-last-entry';
import { useHasLedes } from '@/features/ledes/hooks/useHasLedes';
import { useAccount } from '@/services/session/useAccount';

type Codes = Pick<TimeEntryFields, 'taskCode' | 'activityCode'>;

const NO_CODES: Codes = { taskCode: null, activityCode: null };

/** Looks up the codes that this person last used on a case. */
export function useLastCodes(): (caseId: string) => Codes {
  const hasLedes = useHasLedes();
  const rows = useStore(useAccount().records.editable.timeEntry.store);
  return (caseId) => {
    if (!hasLedes) return NO_CODES;
    const last = findLastEntry(rows, (entry) => entry.caseId === caseId && entry.taskCode !== null);
    const { taskCode, activityCode } = last ?? NO_CODES;
    return { taskCode, activityCode };
  };
}
