import Big from 'big.js';
import { z } from 'zod';

import { decimalsOf, toFaceValue, toMinorUnits, UNIT_COST_EXTRA_DECIMALS } from '../currency.ts';
import { formatClock, hasExactHours } from '../formats.ts';
import { withoutCurrency } from './currency-signs.ts';
import { plainText } from './plain-text.ts';
import { type DurationUnit, readDuration } from './read-duration.ts';
import { type DecimalMark, otherMark, readNumber, readSmallNumber } from './read-number.ts';

/** Decodes a field's text to a number, or to null when it is blank, and encodes it back. */
export type TypedNumber = z.ZodCodec<z.ZodString, z.ZodNullable<z.ZodNumber>>;

export interface TypedNumbers {
  number: TypedNumber;
  percent: TypedNumber;
  /** Decodes to whole minutes, as `minutes` does. */
  hours: TypedNumber;
  minutes: TypedNumber;
  /** Decodes to the currency's smallest unit. */
  money: TypedNumber;
  /** Like `money`, but may hold a fraction of that unit. */
  unitCost: TypedNumber;
}

type Reading = number | { problem: string };

// As in `50,-`, `50.–` and India's `50/-`.
const NO_CENTS = /[.,/][-–—]{1,2}$/;

export function createTypedNumbers(mark: DecimalMark, currency: string): TypedNumbers {
  const notANumber = { problem: `Enter a number, such as 1${mark}5.` };
  const write = (value: number): string => writeNumber(value, mark);
  const writeHours = (minutes: number): string =>
    hasExactHours(minutes) ? write(minutes / 60) : formatClock(minutes);

  return {
    number: typedNumber((text) => readNumber(text, mark) ?? notANumber, write),
    percent: typedNumber((text) => readSmallNumber(text.replace(/^%|%$/, '')) ?? notANumber, write),
    hours: typedNumber((text) => readTime(text, 'hours', mark), writeHours),
    minutes: typedNumber((text) => readTime(text, 'minutes', mark), write),
    money: typedMoney(mark, currency, 0),
    unitCost: typedMoney(mark, currency, UNIT_COST_EXTRA_DECIMALS),
  };
}

export function hasAtMostDecimals(value: number, decimals: number): boolean {
  return Big(value).round(decimals).eq(value);
}

function typedNumber(
  read: (text: string) => Reading,
  write: (value: number) => string,
): TypedNumber {
  return z.codec(z.string(), z.number().nullable(), {
    decode(input, context) {
      const text = plainText(input);
      if (text === '') return null;
      const reading = /^\D*[-−–]/.test(text)
        ? { problem: 'Leave out the minus sign.' }
        : read(text);
      if (typeof reading === 'number') return reading;
      context.issues.push({ code: 'custom', message: reading.problem, input });
      return z.NEVER;
    },
    encode: (value) => (value === null ? '' : write(value)),
  });
}

function readTime(text: string, unit: DurationUnit, mark: DecimalMark): Reading {
  return readDuration(text, unit) ?? { problem: `Enter a time, such as 1${mark}5 h or 90 min.` };
}

function typedMoney(mark: DecimalMark, currency: string, extraDecimals: number): TypedNumber {
  const decimals = decimalsOf(currency);
  const allowedDecimals = decimals + extraDecimals;

  function read(text: string): Reading {
    const figure = withoutCurrency(text, currency).replace(NO_CENTS, '');
    const value = readNumber(figure, mark);
    if (value === null) return { problem: `Enter an amount in ${currency}, such as 250.` };
    const otherWay = readNumber(figure, otherMark(mark)) ?? value;
    // No price has three decimals here, so `1.200` may well be thousands, written the other way.
    if (otherWay > value && allowedDecimals < 3) return askWhich(otherWay, value);
    // Every price has three here, so `1,200` may well be decimals.
    if (otherWay < value && decimals === 3) return askWhich(value, otherWay);
    if (hasAtMostDecimals(value, allowedDecimals)) return toMinorUnits(value, currency);
    if (allowedDecimals === 0) return { problem: `${currency} has no decimals.` };
    return { problem: `Use at most ${allowedDecimals} decimals.` };
  }

  function askWhich(large: number, small: number): Reading {
    return { problem: `Is that ${large} or ${writeNumber(small, mark, decimals)}? Enter one.` };
  }

  function write(amount: number): string {
    const shownDecimals = Number.isInteger(amount) ? decimals : undefined;
    return writeNumber(toFaceValue(amount, currency), mark, shownDecimals);
  }

  return typedNumber(read, write);
}

function writeNumber(value: number, mark: DecimalMark, decimals?: number): string {
  return Big(value).toFixed(decimals).replace('.', mark);
}
