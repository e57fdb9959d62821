import type { Day } from '@feenote/domain/days';
import type { Formats } from '@feenote/domain/formats';
import { memoize } from 'es-toolkit';

import type { FirmContext } from '../context.ts';
import { regionOf } from '../documents/regions.ts';
import { firmFormats } from '../firm/formats.ts';
import { getFirm } from '../firm/queries.ts';
import { firmToday } from '../firm/today.ts';

export interface PortalFormats extends Formats {
  /** `Jan 7`, with the year only where it is not this one. */
  shortDay: (day: Day) => string;
  /** `Jan 7, 2027, 3:04 PM CST`. It names the firm's zone, since a page cannot know the reader's. */
  moment: (instant: string) => string;
}

const MOMENT: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
  timeZoneName: 'short',
};

// Intl's formatters take longer to build than a page does.
const momentsIn = memoize((locale: string) =>
  memoize((timeZone: string) => new Intl.DateTimeFormat(locale, { ...MOMENT, timeZone })),
);

export function portalFormats(context: FirmContext): PortalFormats {
  const firm = getFirm(context);
  const formats = firmFormats(context);
  const momentsAt = momentsIn(regionOf(firm).locale);
  const thisYear = firmToday(context).slice(0, 4);
  return {
    ...formats,
    shortDay: (day) => (day.startsWith(thisYear) ? formats.dayOfMonth(day) : formats.day(day)),
    moment: (instant) => momentsAt(firm.timeZone).format(new Date(instant)),
  };
}
