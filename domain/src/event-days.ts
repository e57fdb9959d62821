import { parseISO } from 'date-fns/parseISO';

import type { EventFields } from './api/events.ts';
import { type Day, daysBetween, localDay, plusDays } from './days.ts';

export interface DaySpan {
  firstDay: Day;
  lastDay: Day;
}

/** The days that an event falls on, by this device's clock. */
export function spanOf(event: Pick<EventFields, 'allDay' | 'start' | 'end'>): DaySpan {
  if (event.allDay) return { firstDay: event.start, lastDay: event.end };
  const start = Date.parse(event.start);
  // An event that ends at midnight takes nothing of the day that begins then.
  const lastMoment = Math.max(start, Date.parse(event.end) - 1);
  return { firstDay: localDay(new Date(start)), lastDay: localDay(new Date(lastMoment)) };
}

export function covers({ firstDay, lastDay }: DaySpan, day: Day): boolean {
  return firstDay <= day && day <= lastDay;
}

export function daysOf({ firstDay, lastDay }: DaySpan, most = Infinity): Day[] {
  const length = Math.min(daysBetween(firstDay, lastDay) + 1, most);
  return Array.from({ length }, (_, index) => plusDays(firstDay, index));
}

/** 9:00 by this device's clock, which stands in wherever a day needs a time. */
export function morningOf(day: Day): Date {
  return parseISO(`${day}T09:00`);
}
