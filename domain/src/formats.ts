import { decimalsOf, toFaceValue, UNIT_COST_EXTRA_DECIMALS } from './currency.ts';
import type { Day } from './days.ts';

/** How figures and days are written for one reader, on a screen or on paper. */
export interface Formats {
  /** `$1,234.56` */
  money: (amount: number) => string;
  /** `12.5` */
  number: (value: number) => string;
  /** `1.5 h`, or `0:50 h` where a decimal would not be exact. */
  hours: (minutes: number) => string;
  /** `Jan 7, 2027` */
  day: (day: Day) => string;
  /** `Jan 7` */
  dayOfMonth: (day: Day) => string;
  /** `Thursday, January 7` */
  dayOfWeek: (day: Day) => string;
  /** `T` for a Thursday */
  dayInitial: (day: Day) => string;
}

const COUNTS = new Intl.NumberFormat('en-US');

export function createFormats(locale: string, currency: string): Formats {
  const numbers = new Intl.NumberFormat(locale, { maximumFractionDigits: 3 });
  return {
    money: moneyFormat(locale, currency),
    number: (value) => numbers.format(value),
    hours: (minutes) =>
      `${hasExactHours(minutes) ? numbers.format(minutes / 60) : formatClock(minutes)} h`,
    day: dayFormat(locale, { year: 'numeric', month: 'short', day: 'numeric' }),
    dayOfMonth: dayFormat(locale, { month: 'short', day: 'numeric' }),
    dayOfWeek: dayFormat(locale, { weekday: 'long', month: 'long', day: 'numeric' }),
    dayInitial: dayFormat(locale, { weekday: 'narrow' }),
  };
}

/** Three minutes are 0.05 h, so only their multiples have an exact decimal. */
export function hasExactHours(minutes: number): boolean {
  return minutes % 3 === 0;
}

/** 90 minutes are `1:30`. */
export function formatClock(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

/** 2,538 seconds are `0:42:18`. */
export function formatStopwatch(seconds: number): string {
  return `${formatClock(Math.floor(seconds / 60))}:${String(seconds % 60).padStart(2, '0')}`;
}

/** `1 entry`, `2,000 entries` */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${COUNTS.format(count)} ${count === 1 ? singular : plural}`;
}

function moneyFormat(locale: string, currency: string): Formats['money'] {
  const format = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: decimalsOf(currency),
    maximumFractionDigits: decimalsOf(currency) + UNIT_COST_EXTRA_DECIMALS,
  });
  // Intl writes a negated zero with its sign.
  return (amount) => format.format(toFaceValue(amount, currency) || 0).replace('-', '−');
}

function dayFormat(locale: string, options: Intl.DateTimeFormatOptions): (day: Day) => string {
  const format = new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  return (day) => format.format(new Date(`${day}T00:00:00Z`));
}
