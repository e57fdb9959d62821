import { afterEach, expect, test, vi } from 'vitest';

import { formatStopwatch } from '../src/formats.ts';
import {
  elapsedSeconds,
  isOverlong,
  minutesToLog,
  pauseTimer,
  resumeTimer,
  startTimer,
} from '../src/timer.ts';

afterEach(() => vi.unstubAllEnvs());

const at = (time) => new Date(`2027-01-07T${time}`);
const startedAt = (instant) => startTimer('entry', null, instant);

test('a pause is left out of the time', () => {
  const paused = pauseTimer(startedAt(at('09:00')), at('09:10'));
  expect(minutesToLog(resumeTimer(paused, at('10:00')), at('10:05'))).toBe(15);
});

test('pausing twice adds nothing', () => {
  const paused = pauseTimer(startedAt(at('09:00')), at('09:10'));
  expect(pauseTimer(paused, at('11:00'))).toEqual(paused);
});

test('resuming a running timer drops nothing', () => {
  const running = startedAt(at('09:00'));
  expect(resumeTimer(running, at('09:10'))).toEqual(running);
});

test.for([
  ['09:00:05', 1],
  ['09:15:29', 15],
  ['09:15:30', 16],
])('from 09:00 to %s is logged as %d min', ([end, minutes]) => {
  expect(minutesToLog(startedAt(at('09:00')), at(end))).toBe(minutes);
});

test.for([
  ['2027-11-07T00:30', '2027-11-07T02:30', 180],
  ['2027-03-14T01:30', '2027-03-14T03:30', 60],
])('across daylight saving in New York, %s to %s is %d minutes', ([start, end, minutes]) => {
  vi.stubEnv('TZ', 'America/New_York');
  expect(minutesToLog(startedAt(new Date(start)), new Date(end))).toBe(minutes);
});

test('a change of zone changes neither the time nor its date', () => {
  vi.stubEnv('TZ', 'America/New_York');
  const timer = startedAt(at('22:00'));
  vi.stubEnv('TZ', 'Europe/Berlin');

  const stopped = pauseTimer(timer, new Date('2027-01-08T04:10'));
  expect(stopped).toMatchObject({ date: '2027-01-07', countedMs: 10 * 60_000 });
});

test('a clock set back never gives a negative time', () => {
  expect(elapsedSeconds(startedAt(at('09:00')), at('08:00'))).toBe(0);
});

test('a clock set back during a pause loses nothing', () => {
  const paused = pauseTimer(startedAt(at('09:00')), at('09:10'));
  expect(minutesToLog(resumeTimer(paused, at('07:00')), at('07:05'))).toBe(15);
});

test.for([
  ['2027-01-08T09:00', false],
  ['2027-01-08T09:01', true],
])('at %s, a timer from 09:00 the day before is too long: %s', ([end, expected]) => {
  expect(isOverlong(startedAt(at('09:00')), new Date(end))).toBe(expected);
});

test.for([
  [0, '0:00:00'],
  [2538, '0:42:18'],
  [90_005, '25:00:05'],
])('%d seconds read as %s', ([seconds, text]) => {
  expect(formatStopwatch(seconds)).toBe(text);
});
