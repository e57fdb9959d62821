import type { RecordByKind } from '@feenote/domain/api/sync';
import { useStore } from 'zustand';

import {
  type EntrySummary,
  type LocalEntry,
  summarizeNewestFirst,
} from '@/features/entries/entry-summary';
import { usePricing } from '@/features/entries/hooks/usePricing';
import { useAccount } from '@/services/session/useAccount';
import { withServerCopy } from '@/services/sync/transitions';
import { blankRecord, type LocalRecord, shownFields } from '@/storage/local-record';
import type { Rows } from '@/storage/table';

import { useUnbilled } from '../queries';

export interface UnbilledEntries {
  entries: EntrySummary[];
  /** `phoneOnly` where the server could not be asked, so colleagues' work is missing. */
  status: 'loading' | 'complete' | 'phoneOnly';
}

/** A case's unbilled work: what the server lists, with this phone's own records over it. */
export function useUnbilledEntries(caseId: string): UnbilledEntries {
  const { editable } = useAccount().records;
  const pricing = usePricing();
  const { data, error } = useUnbilled(caseId);
  const time = merge('timeEntry', useStore(editable.timeEntry.store), data?.timeEntries);
  const expenses = merge('expense', useStore(editable.expense.store), data?.expenses);

  const ofCase = [...time, ...expenses].filter(
    (local) => shownFields<LocalEntry['kind']>(local)?.caseId === caseId,
  );
  const entries = summarizeNewestFirst(ofCase, pricing).filter(
    (entry) => entry.billable && !entry.isInvoiced,
  );
  if (data) return { entries, status: 'complete' };
  return { entries, status: error ? 'phoneOnly' : 'loading' };
}

function merge<Kind extends LocalEntry['kind']>(
  kind: Kind,
  stored: Rows<LocalRecord<Kind>>,
  online: RecordByKind[Kind][] | undefined,
): LocalRecord<Kind>[] {
  const merged = new Map(stored);
  for (const record of online ?? []) {
    const local = stored.get(record.id) ?? blankRecord(kind, record.id);
    merged.set(record.id, withServerCopy(local, { updatedAt: record.updatedAt, record }));
  }
  return [...merged.values()];
}
