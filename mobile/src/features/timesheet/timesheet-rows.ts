import type { Day } from '@feenote/domain/days';
import { groupBy, partition } from 'es-toolkit/array';

import type { EntrySummary } from '@/features/entries/entry-summary';

export type TimesheetRow =
  /** Without a day, it heads the entries that wait for a decision. */
  | { type: 'heading'; id: string; day: Day | null; entries: EntrySummary[] }
  | { type: 'entry'; id: string; entry: EntrySummary; index: number; count: number };

/** Sorted entries under a heading for each day, after any that the server did not take. */
export function timesheetRows(entries: EntrySummary[]): TimesheetRow[] {
  const [undecided, others] = partition(entries, (entry) => entry.local.setback !== null);
  const days = Object.entries(groupBy(others, (entry) => entry.date));
  return [
    ...sectionRows(null, undecided),
    ...days.flatMap(([day, ofDay]) => sectionRows(day, ofDay)),
  ];
}

function sectionRows(day: Day | null, entries: EntrySummary[]): TimesheetRow[] {
  const count = entries.length;
  if (count === 0) return [];
  return [
    { type: 'heading', id: day ?? 'undecided', day, entries },
    ...entries.map((entry, index) => ({
      type: 'entry' as const,
      id: entry.id,
      entry,
      index,
      count,
    })),
  ];
}
