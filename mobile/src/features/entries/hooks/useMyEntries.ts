import { useStore } from 'zustand';

import { useAccount } from '@/services/session/useAccount';

import { type EntrySummary, type LocalEntry, summarizeNewestFirst } from '../entry-summary';
import { usePricing } from './usePricing';

/** This person's own time or expenses, newest first, from the phone's store alone. */
export function useMyEntries(kind: LocalEntry['kind']): EntrySummary[] {
  const pricing = usePricing();
  const rows = useStore(useAccount().records.editable[kind].store);
  const entries = summarizeNewestFirst([...rows.values()], pricing);
  return entries.filter((entry) => entry.userId === pricing.me.id);
}
