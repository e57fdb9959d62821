import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A calendar day as `YYYY-MM-DD`, with no time and no zone. Days sort and compare as text. */
export type Day = string;

/** The day that this device's own clock shows at an instant. */
export function localDay(instant: Date): Day {
  return formatISO(instant, { representation: 'date' });
}

/** Noon, because daylight saving skips midnight in some zones. */
export function localNoon(day: Day): Date {
  return parseISO(`${day}T12:00`);
}

export function plusDays(day: Day, count: number): Day {
  return localDay(addDays(localNoon(day), count));
}

/** The seven days, Monday to Sunday, that a day is among. */
export function weekOf(day: Day): Day[] {
  const monday = localDay(startOfISOWeek(localNoon(day)));
  return Array.from({ length: 7 }, (_, index) => plusDays(monday, index));
}

export function daysBetween(earlier: Day, later: Day): number {
  return differenceInCalendarDays(localNoon(later), localNoon(earlier));
}
