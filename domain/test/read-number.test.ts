import { expect, test } from 'vitest';

import { readNumber } from '../src/typing/read-number.ts';

test.for([
  ['123,00', 123],
  ['12,5', 12.5],
  ['1,500.00', 1500],
  ['1.500,00', 1500],
  ['1 500', 1500],
  ['1\u202f500,25', 1500.25],
  ['1 500,250', 1500.25],
  ['1’500.25', 1500.25],
  ['1,50,000', 150_000],
  ['1.234.567', 1_234_567],
  ['0,725', 0.725],
  ['.1', 0.1],
  ['5.', 5],
  ['  42 ', 42],
  ['１２．５', 12.5],
  ['١٬٥٠٠٫٥', 1500.5],
])('reads %j as %d in any region', ([text, value]) => {
  expect([readNumber(text, '.'), readNumber(text, ',')]).toEqual([value, value]);
});

test.for([
  ['1,500', '.', 1500],
  ['1,500', ',', 1.5],
  ['1.500', '.', 1.5],
  ['1.500', ',', 1500],
])('reads %j, where the decimal mark is %j, as %d', ([text, mark, value]) => {
  expect(readNumber(text, mark)).toBe(value);
});

test.for(['', '.', 'ten', '-5', '1e3', '0x10', '1,2,3', '1..5', '1 5', '1h45m', '1:30'])(
  'does not guess at %j',
  (text) => {
    expect(readNumber(text, '.')).toBeNull();
  },
);

test('refuses more digits than a number can hold', () => {
  expect(readNumber('9'.repeat(400), '.')).toBeNull();
});
