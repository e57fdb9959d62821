import type { Day } from '@feenote/domain/days';
import { useStore } from 'zustand';

import { useAccount } from '@/services/session/useAccount';
import { shownFields } from '@/storage/local-record';

import { type EntrySummary, type LocalEntry, summarizeNewestFirst } from '../entry-summary';
import { usePricing } from './usePricing';

/**
 * This person's own time or expenses, newest first, from the phone's store alone.
 * Given `days`, it prices and sorts only the entries of those days.
 */
export function useMyEntries(kind: LocalEntry['kind'], days?: Day[]): EntrySummary[] {
  const pricing = usePricing();
  const rows = useStore(useAccount().records.editable[kind].store);
  const wanted = [...rows.values()].filter((local) => !days || fallsOn(local, days));
  return summarizeNewestFirst(wanted, pricing).filter((entry) => entry.userId === pricing.me.id);
}

function fallsOn(local: LocalEntry, days: Day[]): boolean {
  const fields = shownFields<LocalEntry['kind']>(local);
  return fields !== null && days.includes(fields.date);
}
