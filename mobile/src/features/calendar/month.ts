import { type Day, localDay, localNoon, plusDays } from '@feenote/domain/days';
import { daysOf, type DaySpan } from '@feenote/domain/event-days';
import { daysInWeek } from 'date-fns/constants';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { chunk } from 'es-toolkit/array';

export function monthOf(day: Day): DaySpan {
  const noon = localNoon(day);
  return { firstDay: localDay(startOfMonth(noon)), lastDay: localDay(endOfMonth(noon)) };
}

/** The whole weeks that hold a month, so with days of its neighbours at each end. */
export function weeksOf(month: DaySpan, firstWeekday: number): Day[][] {
  const columnOf = (day: Day): number =>
    (localNoon(day).getDay() - firstWeekday + daysInWeek) % daysInWeek;
  const firstDay = plusDays(month.firstDay, -columnOf(month.firstDay));
  const lastDay = plusDays(month.lastDay, daysInWeek - 1 - columnOf(month.lastDay));
  return chunk(daysOf({ firstDay, lastDay }), daysInWeek);
}
