import { expect, test } from 'vitest';

import { createTypedNumbers } from '../src/typing/typed-numbers.ts';

const dollars = createTypedNumbers('.', 'USD');
const problemWith = (typed, text) => typed.safeDecode(text).error?.issues[0].message;

test.for([
  ['123,00', 12_300],
  ['12,5', 1_250],
  ['1,500.00', 150_000],
  ['1.500,00', 150_000],
  ['1,500', 150_000],
  ['19.99', 1_999],
  [' $ 250 ', 25_000],
  ['250 usd', 25_000],
  ['US$250', 25_000],
  ['＄２５０', 25_000],
  ['\u202a250\u202c', 25_000],
  ['0', 0],
])('reads %j as %d cents', ([text, cents]) => {
  expect(dollars.money.decode(text)).toBe(cents);
});

test.for(['money', 'unitCost', 'number', 'percent'])('a blank %s is no value', (kind) => {
  expect(dollars[kind].decode('  ')).toBeNull();
});

test.for([
  ['.', 'USD', '1.200', 'Is that 1200 or 1.20?'],
  [',', 'USD', '$1,200', 'Is that 1200 or 1,20?'],
  ['.', 'JPY', '1.000', 'Is that 1000 or 1?'],
  [',', 'TND', '1.255', 'Is that 1255 or 1,255?'],
])('where the decimal mark is %j, asks what %s %s means', ([mark, currency, text, question]) => {
  expect(problemWith(createTypedNumbers(mark, currency).money, text)).toContain(question);
});

test.for(['€100', '100 £', 'CA$100', '100 EUR'])('does not take %j for dollars', (text) => {
  expect(problemWith(dollars.money, text)).toContain('in USD');
});

test.for([
  [',', 'DKK', 'kr.50'],
  [',', 'DKK', '50,00 kr.'],
  ['.', 'CHF', 'Fr. 50.–'],
  [',', 'EUR', '50,- €'],
  ['.', 'INR', 'Rs.50/-'],
])('where the decimal mark is %j, reads %s %j as 50', ([mark, currency, text]) => {
  expect(createTypedNumbers(mark, currency).money.decode(text)).toBe(5_000);
});

test('does not take a sign between digits for a thousands mark', () => {
  expect(problemWith(createTypedNumbers(',', 'EUR').unitCost, '1€859')).toContain('in EUR');
});

test('does not take the dot after a code for a decimal mark', () => {
  expect(problemWith(dollars.money, 'USD.50')).toContain('in USD');
});

test.for(['1,200', '1.200 min'])('does not take %j for one minute', (text) => {
  expect(problemWith(dollars.minutes, text)).toContain('Enter a time');
});

test.for(['-5', '−$5.00', '$-5'])('names the minus sign in %j', (text) => {
  expect(problemWith(dollars.money, text)).toBe('Leave out the minus sign.');
});

test('refuses a fraction of a cent', () => {
  expect(problemWith(dollars.money, '0.725')).toBe('Use at most 2 decimals.');
});

test('a unit cost may hold a fraction of a cent', () => {
  expect(dollars.unitCost.decode('0.725')).toBe(72.5);
});

test('shows a unit cost with all of its decimals', () => {
  expect(dollars.unitCost.encode(72.5)).toBe('0.725');
});

test('refuses decimals in a currency that has none', () => {
  expect(problemWith(createTypedNumbers('.', 'JPY').money, '12.5')).toBe('JPY has no decimals.');
});

test('reads a currency with three decimals', () => {
  expect(createTypedNumbers('.', 'KWD').money.decode('1.255')).toBe(1_255);
});

test('says what an amount looks like', () => {
  expect(problemWith(dollars.money, 'lots')).toBe('Enter an amount in USD, such as 250.');
});

test('shows what it understood with the region’s decimal mark', () => {
  expect(createTypedNumbers(',', 'EUR').money.encode(150_000)).toBe('1500,00');
});

test.for(['8.875 %', '8,875', '８．８７５％', '%8,875'])('reads %j as a percentage', (text) => {
  expect(dollars.percent.decode(text)).toBe(8.875);
});

test('any time in a day reads back as it is shown', () => {
  const { hours } = createTypedNumbers(',', 'EUR');
  const times = Array.from({ length: 24 * 60 }, (_, minutes) => minutes);
  expect(times.map((minutes) => hours.decode(hours.encode(minutes)))).toEqual(times);
});
