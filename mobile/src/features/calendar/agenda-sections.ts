import type { Day } from '@feenote/domain/days';
import { daysOf } from '@feenote/domain/event-days';
import { groupBy, sortBy } from 'es-toolkit/array';

import type { ListSection } from '@/components/layout/sectioned-rows';
import type { ScreenFormats } from '@/services/useFormats';

import type { ShownEvent } from './shown-events';

// A year's leave would otherwise bury every other event.
const MOST_DAYS_OF_ONE_EVENT = 31;

interface Listing {
  id: string;
  day: Day;
  event: ShownEvent;
}

/** Sorted events under each day that they fall on, from today. */
export function agendaSections(
  events: ShownEvent[],
  today: Day,
  { namedDay }: ScreenFormats,
): ListSection<Listing>[] {
  const listings = events.flatMap((event) => listingsFrom(today, event));
  const byDay = groupBy(sortBy(listings, ['day']), ({ day }) => day);
  return Object.entries(byDay).map(([day, items]) => ({
    id: day,
    title: namedDay(day, today),
    items,
  }));
}

function listingsFrom(today: Day, event: ShownEvent): Listing[] {
  const firstDay = event.firstDay < today ? today : event.firstDay;
  const days = daysOf({ firstDay, lastDay: event.lastDay }, MOST_DAYS_OF_ONE_EVENT);
  return days.map((day) => ({ id: `${day} ${event.id}`, day, event }));
}
