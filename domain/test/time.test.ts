import { afterEach, expect, test, vi } from 'vitest';

import { roundUpToIncrement } from '../src/billing/duration.ts';
import { daysBetween, localDay, plusDays } from '../src/days.ts';
import { readDuration } from '../src/typing/read-duration.ts';

afterEach(() => vi.unstubAllEnvs());

test.for([
  ['1', 60],
  ['1.5', 90],
  ['1,5', 90],
  ['.1', 6],
  ['4.1', 246],
  ['8.3', 498],
])('%s hours are %d minutes', ([text, minutes]) => {
  expect(readDuration(text, 'hours')).toBe(minutes);
});

test('a bare number of minutes stays minutes', () => {
  expect(readDuration('90', 'minutes')).toBe(90);
});

test.for(['1:30', '１：３０', '1h30', '1 hr 30 min', '1,5 H', '1.5 hours', '90m', '90 minutes'])(
  'reads %j as 90 minutes in either field',
  (text) => {
    expect([readDuration(text, 'hours'), readDuration(text, 'minutes')]).toEqual([90, 90]);
  },
);

test.for(['1:5', '1:75', '1.5h30', '1 30', '1:30:00', 'h'])('does not guess at %j', (text) => {
  expect(readDuration(text, 'hours')).toBeNull();
});

test.for([
  [7, 1, 7],
  [7, 6, 12],
  [498, 6, 498],
  [16, 15, 30],
])('%d minutes in steps of %d are %d', ([minutes, increment, rounded]) => {
  expect(roundUpToIncrement(minutes, increment)).toBe(rounded);
});

test.for([
  ['America/Los_Angeles', '2027-01-31T23:30-08:00'],
  ['Europe/Berlin', '2027-01-31T00:15+01:00'],
])('a day picked near midnight in %s stays that day', ([zone, instant]) => {
  vi.stubEnv('TZ', zone);
  expect(localDay(new Date(instant))).toBe('2027-01-31');
});

test('counts whole days across a change of the clocks', () => {
  vi.stubEnv('TZ', 'America/New_York');
  expect(daysBetween('2027-03-13', '2027-03-15')).toBe(2);
});

test('adds days across a leap day', () => {
  expect(plusDays('2028-01-31', 30)).toBe('2028-03-01');
});
