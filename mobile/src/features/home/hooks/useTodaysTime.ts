import type { EntrySummary } from '@/features/entries/entry-summary';
import { useMyEntries } from '@/features/entries/hooks/useMyEntries';
import { useToday } from '@/services/useNow';

export function useTodaysTime(): EntrySummary[] {
  const today = useToday();
  return useMyEntries('timeEntry').filter((entry) => entry.date === today);
}
