import type { EventFields } from '@feenote/domain/api/events';
import { type Day, plusDays } from '@feenote/domain/days';
import { formatCount } from '@feenote/domain/formats';
import { daysInWeek, minutesInDay, minutesInHour } from 'date-fns/constants';

import type { ScreenFormats } from '@/services/useFormats';

import type { ShownEvent } from './shown-events';

const LARGER_UNITS = [
  { name: 'week', size: daysInWeek * minutesInDay },
  { name: 'day', size: minutesInDay },
  { name: 'hour', size: minutesInHour },
];

/** `15 minutes before` */
export function reminderInWords(minutes: number | null, allDay: boolean): string {
  if (minutes === null) return 'No reminder';
  if (minutes === 0) return allDay ? 'On the day' : 'At the start';
  const unit = LARGER_UNITS.find(({ size }) => minutes % size === 0) ?? { name: 'minute', size: 1 };
  return `${formatCount(minutes / unit.size, unit.name)} before`;
}

/** `Today, 2:00 PM`, `Tomorrow, all day` or `Jan 12 – Jan 14` */
export function whenInWords(event: ShownEvent, today: Day, formats: ScreenFormats): string {
  const { firstDay, lastDay, allDay } = event;
  const names = { [today]: 'Today', [plusDays(today, 1)]: 'Tomorrow' };
  const day = names[firstDay] ?? formats.shortDay(firstDay);
  const start = allDay ? day : `${day}, ${formats.time(event.start)}`;
  if (firstDay !== lastDay) return `${start} – ${formats.shortDay(lastDay)}`;
  return allDay ? `${start}, all day` : start;
}

/** The part of one day that an event takes, in a line or two. */
export function hoursOnDay(event: ShownEvent, day: Day, { time }: ScreenFormats): string[] {
  const starts = !event.allDay && day === event.firstDay;
  const ends = !event.allDay && day === event.lastDay;
  if (starts && ends) return [time(event.start), time(event.end)];
  if (starts) return ['From', time(event.start)];
  return ends ? ['Until', time(event.end)] : ['All day'];
}

/** A line for each field, to compare two versions by. */
export function eventInWords(
  event: EventFields,
  caseTitle: string,
  formats: ScreenFormats,
): string[] {
  const moment = event.allDay ? formats.shortDay : formats.dayAndTime;
  return [
    event.title,
    caseTitle,
    `From ${moment(event.start)}`,
    `Until ${moment(event.end)}`,
    event.location ?? '',
    reminderInWords(event.reminderMin, event.allDay),
  ];
}
