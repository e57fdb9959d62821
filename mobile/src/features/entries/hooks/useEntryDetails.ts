import { useStore } from 'zustand';

import { joinDetails } from '@/components/join-details';
import { useAccount, useIsAdmin } from '@/services/session/useAccount';
import { useFormats } from '@/services/useFormats';

import type { EntrySummary } from '../entry-summary';

/** What tells entries apart within one case: `Jan 7 · 1.5 h · Dana`. */
export function useEntryDetails(): (entry: EntrySummary) => string {
  const { hours, shortDay } = useFormats();
  const seesColleagues = useIsAdmin();
  const team = useStore(useAccount().records.team.store);

  return ({ date, category, minutes, userId }) => {
    if (category !== null) return joinDetails(shortDay(date), category);
    const firstName = team.get(userId)?.name.split(' ')[0];
    return joinDetails(shortDay(date), hours(minutes), seesColleagues && firstName);
  };
}
