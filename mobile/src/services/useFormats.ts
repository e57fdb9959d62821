import { type Day, localDay, plusDays } from '@feenote/domain/days';
import { createFormats, type Formats } from '@feenote/domain/formats';
import { createTypedNumbers, type TypedNumbers } from '@feenote/domain/typing/typed-numbers';

import type { Region } from '@/device/device';
import { useDevice } from '@/device/useDevice';

import { useFirmBasics } from './session/useAccount';

export interface ScreenFormats extends Formats {
  /** `Jan 7`, with the year only where it is not this one. */
  shortDay: (day: Day) => string;
  /** `Today`, `Yesterday` or `Tuesday, January 5`, with the year only where it is not this one. */
  namedDay: (day: Day, today: Day) => string;
  /** `Jan 1 – Jan 7` */
  period: (start: Day, end: Day) => string;
  /** `2:05 PM`, on the phone's clock. */
  time: (instant: string) => string;
  /** `Jan 7, 2:05 PM` */
  dayAndTime: (instant: string) => string;
  /** `$200.00 / h` */
  rate: (amount: number) => string;
  /** Reads and writes the text of number fields. */
  typed: TypedNumbers;
}

// Intl's formatters are slow to build, and every row of every list asks for them.
const cache = new Map<string, ScreenFormats>();

/** The firm's currency, written as the phone's region writes figures and dates. */
export function useFormats(): ScreenFormats {
  return cachedFormats(useDevice().region, useFirmBasics().currency);
}

function cachedFormats(region: Region, currency: string): ScreenFormats {
  const key = [region.locale, region.decimalMark, currency].join(' ');
  const formats = cache.get(key) ?? createScreenFormats(region, currency);
  cache.set(key, formats);
  return formats;
}

function createScreenFormats(region: Region, currency: string): ScreenFormats {
  const formats = createFormats(region.locale, currency);
  const time = clockFormat(region.locale);

  function shortDay(day: Day): string {
    const isThisYear = day.slice(0, 4) === localDay(new Date()).slice(0, 4);
    return isThisYear ? formats.dayOfMonth(day) : formats.day(day);
  }

  function namedDay(day: Day, today: Day): string {
    if (day === today) return 'Today';
    if (day === plusDays(today, -1)) return 'Yesterday';
    const year = day.slice(0, 4);
    return today.startsWith(year) ? formats.dayOfWeek(day) : `${formats.dayOfWeek(day)}, ${year}`;
  }

  return {
    ...formats,
    shortDay,
    namedDay,
    period: (start, end) =>
      start === end ? shortDay(end) : `${shortDay(start)} – ${shortDay(end)}`,
    time,
    dayAndTime: (instant) => `${shortDay(localDay(new Date(instant)))}, ${time(instant)}`,
    rate: (amount) => `${formats.money(amount)} / h`,
    typed: createTypedNumbers(region.decimalMark, currency),
  };
}

/** A formatter keeps the zone that it was built in, so this one is given the clock's reading. */
function clockFormat(locale: string): ScreenFormats['time'] {
  const format = new Intl.DateTimeFormat(locale, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });
  return (instant) => {
    const local = new Date(instant);
    return format.format(Date.UTC(2000, 0, 1, local.getHours(), local.getMinutes()));
  };
}
