import { totalMinutes } from '@feenote/domain/billing/duration';
import { type Day, weekOf } from '@feenote/domain/days';
import { partition } from 'es-toolkit/array';

import type { EntrySummary } from '@/features/entries/entry-summary';

const FRIDAY_INDEX = 4;

export interface DayTotal {
  day: Day;
  billableMinutes: number;
  otherMinutes: number;
}

export function totalOfDay(entries: EntrySummary[], day: Day): DayTotal {
  const ofDay = entries.filter((entry) => entry.date === day);
  const [billable, others] = partition(ofDay, (entry) => entry.billable);
  return { day, billableMinutes: totalMinutes(billable), otherMinutes: totalMinutes(others) };
}

export function minutesWorked({ billableMinutes, otherMinutes }: DayTotal): number {
  return billableMinutes + otherMinutes;
}

/** Monday to Friday, and on into the weekend as far as today or the last day worked. */
export function totalsOfWeek(entries: EntrySummary[], today: Day): DayTotal[] {
  const totals = weekOf(today).map((day) => totalOfDay(entries, day));
  const lastIndex = totals.findLastIndex(
    (total) => total.day === today || minutesWorked(total) > 0,
  );
  return totals.slice(0, Math.max(FRIDAY_INDEX, lastIndex) + 1);
}
