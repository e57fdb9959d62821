import { expect, onTestFinished, test } from 'vitest';

import { createFormats, formatClock, formatCount } from '../src/formats.ts';
import { createTypedNumbers } from '../src/typing/typed-numbers.ts';

const formats = createFormats('en-US', 'USD');

/** As on iOS, whose JavaScript engine lacks it. */
function removeFormatToParts() {
  const { prototype } = Intl.NumberFormat;
  const original = Object.getOwnPropertyDescriptor(prototype, 'formatToParts');
  delete prototype.formatToParts;
  onTestFinished(() => void Object.defineProperty(prototype, 'formatToParts', original));
}

test.for([
  [123_456, 'USD', '$1,234.56'],
  [0, 'USD', '$0.00'],
  [-2_000, 'USD', '−$20.00'],
  [72.5, 'USD', '$0.725'],
  [1_500, 'JPY', '¥1,500'],
])('writes %d in %s as %s', ([amount, currency, text]) => {
  expect(createFormats('en-US', currency).money(amount)).toBe(text);
});

test('writes a negated zero without a sign', () => {
  expect(formats.money(-0)).toBe('$0.00');
});

test('writes money as the reader’s region does', () => {
  expect(createFormats('de-DE', 'EUR').money(123_456)).toBe('1.234,56\u00a0€');
});

test('shows money and reads it back without formatToParts', () => {
  removeFormatToParts();
  const shown = createFormats('en-US', 'USD').money(123_456);

  expect(shown).toBe('$1,234.56');
  expect(createTypedNumbers('.', 'USD').money.decode(shown)).toBe(123_456);
});

test('writes hours as a decimal only where that is exact', () => {
  expect([90, 50].map(formats.hours)).toEqual(['1.5 h', '0:50 h']);
});

test('writes minutes as a clock does, past 24 hours too', () => {
  expect([5, 90, 1_505].map(formatClock)).toEqual(['0:05', '1:30', '25:05']);
});

test.for([
  ['day', 'Jan 31, 2027'],
  ['dayOfMonth', 'Jan 31'],
  ['dayOfWeek', 'Sunday, January 31'],
])('writes a %s as %s', ([format, text]) => {
  expect(formats[format]('2027-01-31')).toBe(text);
});

test('uses the singular for one alone', () => {
  const counts = [0, 1, 2].map((count) => formatCount(count, 'entry', 'entries'));
  expect(counts).toEqual(['0 entries', '1 entry', '2 entries']);
});
