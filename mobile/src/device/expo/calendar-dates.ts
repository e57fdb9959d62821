import { localNoon, plusDays } from '@feenote/domain/days';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { Platform } from 'react-native';

import type { EventCopy } from '../schedule';

interface CalendarDates {
  startDate: Date;
  endDate: Date;
  timeZone: string;
}

/** An event's dates as the system's calendar takes them. */
export function calendarDates({ allDay, start, end }: EventCopy): CalendarDates {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  if (!allDay) return { startDate: new Date(start), endDate: new Date(end), timeZone };

  // Android keeps whole days as UTC midnights, and ends them on the day after the last.
  if (Platform.OS === 'android') {
    return {
      startDate: new Date(`${start}T00:00:00Z`),
      endDate: new Date(`${plusDays(end, 1)}T00:00:00Z`),
      timeZone: 'UTC',
    };
  }
  return { startDate: startOfDay(localNoon(start)), endDate: endOfDay(localNoon(end)), timeZone };
}
