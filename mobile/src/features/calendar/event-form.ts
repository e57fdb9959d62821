import { type EventFields, eventFieldsSchema } from '@feenote/domain/api/events';
import { type Day, localDay } from '@feenote/domain/days';
import { morningOf } from '@feenote/domain/event-days';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { setHours } from 'date-fns/setHours';
import { z } from 'zod';

// So that a new event ends on the day that it starts.
const LATEST_SUGGESTED_HOUR = 22;

/** `start` and `end` are always instants here, so that the times outlast a try of "All day". */
export interface EventValues extends Pick<EventFields, 'title' | 'allDay' | 'start' | 'end'> {
  caseId: string;
  location: string;
  reminderMin: string;
  isCopied: boolean;
}

export const eventFormSchema = z
  .custom<EventValues>()
  .transform((values): unknown => ({
    ...values,
    caseId: values.caseId || null,
    start: values.allDay ? localDay(new Date(values.start)) : values.start,
    end: values.allDay ? localDay(new Date(values.end)) : values.end,
    reminderMin: readReminder(values.reminderMin),
  }))
  .pipe(eventFieldsSchema);

/** An hour long: from the next full hour today, and in the morning on another day. */
export function newEvent(day: Day, caseId: string | null, now: Date): EventFields {
  const nextHour = Math.min(now.getHours() + 1, LATEST_SUGGESTED_HOUR);
  const start = day === localDay(now) ? setHours(morningOf(day), nextHour) : morningOf(day);
  return {
    title: '',
    caseId,
    allDay: false,
    start: start.toISOString(),
    end: addHours(start, 1).toISOString(),
    location: null,
    reminderMin: null,
  };
}

export function toEventValues(event: EventFields, isCopied: boolean): EventValues {
  const { title, allDay, start, end } = event;
  return {
    title,
    caseId: event.caseId ?? '',
    allDay,
    start: allDay ? morningOf(start).toISOString() : start,
    end: allDay ? addHours(morningOf(end), 1).toISOString() : end,
    location: event.location ?? '',
    reminderMin: String(event.reminderMin ?? ''),
    isCopied,
  };
}

/** The end that keeps an event as long as it was before its start moved. */
export function movedEnd({ allDay, start, end }: EventValues, earlierStart: string): string {
  const length = allDay
    ? differenceInCalendarDays(end, earlierStart)
    : Date.parse(end) - Date.parse(earlierStart);
  // The end was picked first, and the start is now catching up with it.
  if (length < 0) return end;
  if (allDay) return addDays(end, differenceInCalendarDays(start, earlierStart)).toISOString();
  return new Date(Date.parse(start) + length).toISOString();
}

export function readReminder(choice: string): number | null {
  return choice === '' ? null : Number(choice);
}
