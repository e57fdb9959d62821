import { totalMinutes } from '@feenote/domain/billing/duration';
import { groupBy } from 'es-toolkit/array';
import { useStore } from 'zustand';

import type { ListSection } from '@/components/layout/sectioned-rows';
import {
  type EntrySummary,
  type LocalEntry,
  summarizeNewestFirst,
  totalOfEntries,
} from '@/features/entries/entry-summary';
import { useMyEntries } from '@/features/entries/hooks/useMyEntries';
import { usePricing } from '@/features/entries/hooks/usePricing';
import { useAccount } from '@/services/session/useAccount';
import { useFormats } from '@/services/useFormats';
import { useToday } from '@/services/useNow';

/** This person's entries by day, after any that the server did not take. */
export function useTimesheetSections(kind: LocalEntry['kind']): ListSection<EntrySummary>[] {
  const { hours, money, namedDay } = useFormats();
  const today = useToday();
  const undecided = useUndecidedEntries(kind);
  const settled = useMyEntries(kind).filter((entry) => !entry.local.setback);

  const days = Object.entries(groupBy(settled, (entry) => entry.date)).map(([day, items]) => ({
    id: day,
    title: namedDay(day, today),
    total: kind === 'timeEntry' ? hours(totalMinutes(items)) : money(totalOfEntries(items)),
    items,
  }));
  return [{ id: 'undecided', title: 'Needs your decision', items: undecided }, ...days];
}

/** An admin's corrections to colleagues' entries too, which once invoiced are in no other list. */
function useUndecidedEntries(kind: LocalEntry['kind']): EntrySummary[] {
  const pricing = usePricing();
  const rows = useStore(useAccount().records.editable[kind].store);
  const undecided = [...rows.values()].filter((local) => local.setback);
  return summarizeNewestFirst(undecided, pricing);
}
