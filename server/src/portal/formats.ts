import type { Firm } from '@feenote/domain/api/firm';
import type { Day } from '@feenote/domain/days';
import { createFormats, type Formats } from '@feenote/domain/formats';
import { memoize } from 'es-toolkit';

export interface PortalFormats extends Formats {
  /** `Jan 7`, with the year only where it is not this one. */
  shortDay: (day: Day) => string;
  /** `Jan 7, 2027, 3:04 PM CST`. It names the firm's zone, since a page cannot know the reader's. */
  moment: (instant: string) => string;
}

const LOCALE = 'en-US';

// Intl's formatters take longer to build than a page does.
const formatsFor = memoize((currency: string) => createFormats(LOCALE, currency));
const momentsIn = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat(LOCALE, {
      year: 'numeric',
      month: 'short',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
      timeZone,
      timeZoneName: 'short',
    }),
);

export function portalFormats({ currency, timeZone }: Firm, today: Day): PortalFormats {
  const formats = formatsFor(currency);
  const thisYear = today.slice(0, 4);
  return {
    ...formats,
    shortDay: (day) => (day.startsWith(thisYear) ? formats.dayOfMonth(day) : formats.day(day)),
    moment: (instant) => momentsIn(timeZone).format(new Date(instant)),
  };
}
