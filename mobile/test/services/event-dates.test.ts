/** @jest-environment @feenote/mobile/test/support/zone-environment.js */
import { spanOf } from '@feenote/domain/event-days';
import { Platform } from 'react-native';

import { calendarDates } from '@/device/expo/calendar-dates';
import { eventFormSchema, newEvent, toEventValues } from '@/features/calendar/event-form';
import { monthOf, weeksOf } from '@/features/calendar/month';
import { timeSpentAt } from '@/features/time/time-form';

const DAY = '2027-03-15';
const ONE_DAY = { firstDay: DAY, lastDay: DAY };
const deadline = {
  ...newEvent(DAY, null, new Date()),
  title: 'Discovery closes',
  allDay: true,
  start: DAY,
  end: DAY,
};

describe.each([
  ['Australia/Sydney', '+11:00'],
  ['America/Los_Angeles', '-07:00'],
  ['Europe/Berlin', '+01:00'],
])('in %s', (timeZone, offset) => {
  const at = (time) => new Date(`${DAY}T${time}${offset}`);
  const between = (start, end) => ({ start: at(start).toISOString(), end: at(end).toISOString() });
  beforeEach(() => globalThis.setTimeZone(timeZone));

  test('an all-day deadline keeps its day through the form', () => {
    expect(eventFormSchema.parse(toEventValues(deadline, false))).toEqual(deadline);
  });

  test('times near midnight, made all-day, keep their day', () => {
    const values = { ...toEventValues(deadline, false), ...between('00:15', '23:30') };

    expect(eventFormSchema.parse(values)).toEqual(deadline);
  });

  test('a timed event falls on the phone’s day', () => {
    expect(spanOf(between('00:15', '23:30'))).toEqual(ONE_DAY);
  });

  test('an event that ends at midnight stays off the next day', () => {
    expect(spanOf(between('23:00', '24:00'))).toEqual(ONE_DAY);
  });

  test('an all-day deadline reaches iOS’s calendar as that one local day', () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    expect(calendarDates(deadline)).toEqual({
      startDate: at('00:00'),
      endDate: at('23:59:59.999'),
      timeZone,
    });
  });

  test('an all-day deadline reaches Android’s calendar as UTC midnights', () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    expect(calendarDates(deadline)).toEqual({
      startDate: new Date('2027-03-15T00:00Z'),
      endDate: new Date('2027-03-16T00:00Z'),
      timeZone: 'UTC',
    });
  });

  test('time for a late call is logged on the call’s day', () => {
    const call = { ...deadline, allDay: false, ...between('23:30', '23:54') };

    expect(timeSpentAt(call, '2027-03-20')).toMatchObject({ date: DAY, minutes: 24 });
  });
});

test('time for a trial that is under way is logged today, with the hours left open', () => {
  const trial = { ...deadline, end: '2027-03-19' };

  expect(timeSpentAt(trial, '2027-03-17')).toMatchObject({ date: '2027-03-17', minutes: 0 });
});

test.each([
  ['Sunday', 0, '2026-12-27', '2027-02-06'],
  ['Monday', 1, '2026-12-28', '2027-01-31'],
])('a month fills whole weeks that start on %s', (_name, firstWeekday, first, last) => {
  const days = weeksOf(monthOf('2027-01-07'), firstWeekday).flat();

  expect([days[0], days.at(-1)]).toEqual([first, last]);
});
