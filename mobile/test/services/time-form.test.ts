import { createTypedNumbers } from '@feenote/domain/typing/typed-numbers';

import { BLANK_TIME, createRounding, timeFormSchema } from '@/features/time/time-form';

function readDuration(duration, round = createRounding(1)) {
  const caseId = '01900000-0000-7000-8000-000000000000';
  const entry = {
    ...BLANK_TIME,
    caseId,
    date: '2027-01-07',
    description: 'Call',
    rateOverride: '',
  };
  const schema = timeFormSchema(createTypedNumbers('.', 'USD'), round);
  const { data, error } = schema.safeParse({ ...entry, hours: '', minutes: '', ...duration });
  return data?.minutes ?? error.issues[0].message;
}

test.each([
  ['1', 60],
  ['1.5', 90],
  ['1,5', 90],
  ['.1', 6],
  ['4.1', 246],
  ['8.3', 498],
])('%s in the Hours field is %d minutes', (hours, minutes) => {
  expect(readDuration({ hours }, createRounding(6))).toBe(minutes);
});

test('90 in the Hours field is refused as over 24 hours', () => {
  expect(readDuration({ hours: '90' })).toBe('An entry cannot be over 24 hours.');
});

test('90 in the Minutes field is an hour and a half', () => {
  expect(readDuration({ minutes: '90' })).toBe(90);
});

test('an empty duration is refused', () => {
  expect(readDuration({})).toBe('Enter at least 1 minute.');
});

test('a duration is rounded up to the firm’s increment', () => {
  expect(readDuration({ minutes: '16' }, createRounding(15))).toBe(30);
});

test('an unchanged duration is not rounded again under a new increment', () => {
  expect(readDuration({ minutes: '16' }, createRounding(15, 16))).toBe(16);
});
