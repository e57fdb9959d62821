import { tz } from '@date-fns/tz';
import { DAYS_BEFORE_ERASURE } from '@feenote/domain/api/deletion';
import { type Day, localDay, localNoon, plusDays } from '@feenote/domain/days';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';

import type { FirmContext } from '../context.ts';
import type { StoredRequest } from './queries.ts';
import { getFirm } from '../firm/queries.ts';
import { firmToday } from '../firm/today.ts';

type Dates = Pick<StoredRequest, 'eraseOn' | 'dueOn'>;

const MOST_DAYS_TO_FINISH = 30;
const REMINDER_DAYS_BEFORE_DUE = [7, 1];
const DAYS_BETWEEN_LATE_REMINDERS = 3;

const MIDNIGHT = '00:00';
const QUIET_HOUR = '03:00';
const MORNING = '08:00';

export function eraseDayFromToday(context: FirmContext): Day {
  return plusDays(firmToday(context), DAYS_BEFORE_ERASURE);
}

/** The GDPR allows one month, which across February is less than 30 days. */
export function dueDay(receivedOn: Day): Day {
  const received = localNoon(receivedOn);
  return localDay(min([addDays(received, MOST_DAYS_TO_FINISH), addMonths(received, 1)]));
}

/** When an open request is erased or, if it waits for an admin, when they are next reminded. */
export function nextStepTime(context: FirmContext, { eraseOn, dueOn }: Dates): string {
  if (eraseOn) return atOffice(context, eraseOn, MIDNIGHT);
  const today = firmToday(context);
  const reminderDays = REMINDER_DAYS_BEFORE_DUE.map((days) => plusDays(dueOn, -days));
  const nextDay = reminderDays.find((day) => day > today);
  return atOffice(context, nextDay ?? plusDays(today, DAYS_BETWEEN_LATE_REMINDERS), MORNING);
}

/** The next quiet hour, but no later than that of the request's day: what is late waits no more. */
export function scrubTime(context: FirmContext, { eraseOn, dueOn }: Dates): string {
  const today = firmToday(context);
  const hasPassed = atOffice(context, today, QUIET_HOUR) < context.clock().toISOString();
  const nextDay = hasPassed ? plusDays(today, 1) : today;
  const lastDay = eraseOn ?? dueOn;
  return atOffice(context, nextDay < lastDay ? nextDay : lastDay, QUIET_HOUR);
}

/** Noon, for a request of which only the day is known. */
export function receiptTime(context: FirmContext, receivedOn: Day): string {
  if (receivedOn === firmToday(context)) return context.clock().toISOString();
  return atOffice(context, receivedOn, '12:00');
}

function atOffice(context: FirmContext, day: Day, time: string): string {
  const instant = parseISO(`${day}T${time}`, { in: tz(getFirm(context).timeZone) });
  return new Date(instant).toISOString();
}
