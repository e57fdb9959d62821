import { type TimeEntryFields, timeEntryFieldsSchema } from '@feenote/domain/api/entries';
import type { EventFields } from '@feenote/domain/api/events';
import { roundUpToIncrement } from '@feenote/domain/billing/duration';
import type { Day } from '@feenote/domain/days';
import { covers, spanOf } from '@feenote/domain/event-days';
import type { TypedNumbers } from '@feenote/domain/typing/typed-numbers';
import { minutesInDay } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { z } from 'zod';

export interface TimeValues extends Omit<TimeEntryFields, 'minutes' | 'rateOverride'> {
  hours: string;
  minutes: string;
  rateOverride: string;
}

type DurationValues = Pick<TimeValues, 'hours' | 'minutes'>;

export const BLANK_TIME: Omit<TimeEntryFields, 'caseId' | 'date'> = {
  minutes: 0,
  description: '',
  billable: true,
  rateOverride: null,
  taskCode: null,
  activityCode: null,
};

/** The entry that an event suggests. One of a day or longer does not say how long was worked. */
export function timeSpentAt(event: EventFields, today: Day): TimeEntryFields {
  const span = spanOf(event);
  const entry = { ...BLANK_TIME, caseId: event.caseId ?? '', description: event.title };
  const minutes = differenceInMinutes(event.end, event.start);
  if (!event.allDay && minutes < minutesInDay) return { ...entry, date: span.firstDay, minutes };
  return { ...entry, date: covers(span, today) ? today : span.firstDay };
}

/** Turns the minutes worked into the minutes billed. */
export type Rounding = (minutes: number) => number;

/** An entry saved under another increment keeps its time until someone changes that. */
export function createRounding(increment: number, savedMinutes: number | undefined): Rounding {
  return (minutes) => (minutes === savedMinutes ? minutes : roundUpToIncrement(minutes, increment));
}

export function timeFormSchema(
  typed: TypedNumbers,
  round: Rounding,
): z.ZodType<TimeEntryFields, object> {
  return z
    .looseObject({ hours: typed.hours, minutes: typed.minutes, rateOverride: typed.money })
    .transform((values): unknown => ({ ...values, minutes: round(sumMinutes(values)) }))
    .pipe(timeEntryFieldsSchema);
}

export function toTimeValues(fields: TimeEntryFields, typed: TypedNumbers): TimeValues {
  return {
    ...fields,
    ...toDurationValues(fields.minutes),
    rateOverride: typed.money.encode(fields.rateOverride),
  };
}

export function toDurationValues(minutes: number): DurationValues {
  return { hours: String(Math.floor(minutes / 60) || ''), minutes: String(minutes % 60 || '') };
}

/** The duration as typed so far. Text that is not yet a number counts as nothing. */
export function typedMinutes({ hours, minutes }: DurationValues, typed: TypedNumbers): number {
  return sumMinutes({
    hours: typed.hours.safeDecode(hours).data,
    minutes: typed.minutes.safeDecode(minutes).data,
  });
}

/** Both fields decode to minutes. */
function sumMinutes(fields: Partial<Record<keyof DurationValues, number | null>>): number {
  return (fields.hours ?? 0) + (fields.minutes ?? 0);
}
