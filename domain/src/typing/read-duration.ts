import { plainText } from './plain-text.ts';
import { readSmallNumber } from './read-number.ts';
import { hoursToMinutes } from '../billing/duration.ts';

export type DurationUnit = 'hours' | 'minutes';

const CLOCK = /^(\d*):([0-5]\d)h?$/;
const HOURS_AND_MINUTES = /^(\d+)h([0-5]?\d)m?$/;
const THOUSANDS = /[.,]\d{3}/;

/**
 * Reads `1:30`, `1h30`, `1.5 hours` or `90 min` as minutes. A bare number is in the field's unit.
 * Returns null for anything else.
 */
export function readDuration(text: string, fieldUnit: DurationUnit): number | null {
  const typed = plainText(text)
    .replace(/ *(hours?|hrs?|h) */i, 'h')
    .replace(/ *(minutes?|mins?|m)$/i, 'm');

  const [, hours, minutes] = CLOCK.exec(typed) ?? HOURS_AND_MINUTES.exec(typed) ?? [];
  if (minutes) return Number(hours) * 60 + Number(minutes);

  const count = readSmallNumber(typed.replace(/[hm]$/, ''));
  if (count === null) return null;
  if ((statedUnit(typed) ?? fieldUnit) === 'hours') return hoursToMinutes(count);
  // Nobody means one minute by `1,200`.
  return THOUSANDS.test(typed) ? null : Math.round(count);
}

function statedUnit(typed: string): DurationUnit | null {
  if (typed.endsWith('h')) return 'hours';
  return typed.endsWith('m') ? 'minutes' : null;
}
