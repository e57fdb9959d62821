import { minutesWorked, totalsOfWeek } from '@/features/home/week-hours';

const THURSDAY = '2027-01-07';
const hourOn = (date, billable = true) => ({ date, billable, minutes: 60 });
const minutesByDay = (entries, today) => totalsOfWeek(entries, today).map(minutesWorked);

test('the week runs from Monday to Friday', () => {
  const entries = ['2027-01-03', '2027-01-04', '2027-01-11'].map((date) => hourOn(date));
  expect(minutesByDay(entries, THURSDAY)).toEqual([60, 0, 0, 0, 0]);
});

test('billable time is counted apart from the rest', () => {
  const entries = [hourOn(THURSDAY), hourOn(THURSDAY), hourOn(THURSDAY, false)];
  expect(totalsOfWeek(entries, THURSDAY)[3]).toMatchObject({
    billableMinutes: 120,
    otherMinutes: 60,
  });
});

test.each([
  ['Saturday', '2027-01-09', [0, 0, 0, 0, 0, 60]],
  ['Sunday', '2027-01-10', [0, 0, 0, 0, 0, 0, 60]],
])('a %s that was worked shows', (_name, date, minutes) => {
  expect(minutesByDay([hourOn(date, false)], THURSDAY)).toEqual(minutes);
});

test('today shows on a weekend without any time', () => {
  expect(totalsOfWeek([], '2027-01-10').at(-1).day).toBe('2027-01-10');
});
