import type { ReactNode } from 'react';

import { joinDetails, shorten } from '@/components/join-details';
import { useFormats } from '@/services/useFormats';

import type { EntrySummary } from '../entry-summary';
import { EntryRow } from './EntryRow';
import { usePricing } from '../hooks/usePricing';

const LONGEST_CASE_TITLE = 40;

/** An entry in a list of one person's day, where its case is what tells it apart. */
export function MyEntryRow({ entry }: { entry: EntrySummary }): ReactNode {
  const { hours } = useFormats();
  const matter = usePricing().cases.get(entry.caseId);
  const caseTitle = matter && shorten(matter.title, LONGEST_CASE_TITLE);
  return (
    <EntryRow
      entry={entry}
      subtitle={joinDetails(caseTitle, entry.category ?? hours(entry.minutes))}
    />
  );
}
