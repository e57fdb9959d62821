import Big from 'big.js';
import { z } from 'zod';

import { decimalsOf, toFaceValue, toMinorUnits, UNIT_COST_EXTRA_DECIMALS } from '../currency.ts';
import { type DecimalMark, readNumber } from './read-number.ts';

/** Decodes a field's text to a number, or to null when it is blank, and encodes it back. */
export type TypedNumber = z.ZodCodec<z.ZodString, z.ZodNullable<z.ZodNumber>>;

export interface TypedNumbers {
  number: TypedNumber;
  percent: TypedNumber;
  /** Decodes to the currency's smallest unit. */
  money: TypedNumber;
  /** Like `money`, but may hold a fraction of that unit. */
  unitCost: TypedNumber;
}

export function createTypedNumbers(mark: DecimalMark, currency: string): TypedNumbers {
  return {
    number: typedPlain(mark, /\s+$/),
    percent: typedPlain(mark, /%\s*$/),
    money: typedMoney(mark, currency, 0),
    unitCost: typedMoney(mark, currency, UNIT_COST_EXTRA_DECIMALS),
  };
}

export function hasAtMostDecimals(value: number, decimals: number): boolean {
  return Big(value).round(decimals).eq(value);
}

function typedPlain(mark: DecimalMark, suffix: RegExp): TypedNumber {
  return z.codec(z.string(), z.number().nullable(), {
    decode(text, context) {
      if (text.trim() === '') return null;
      const value = readNumber(text.replace(suffix, ''), mark);
      return value ?? reject(context, `Enter a number, such as 1${mark}5.`);
    },
    encode: (value) => (value === null ? '' : Big(value).toFixed().replace('.', mark)),
  });
}

function typedMoney(mark: DecimalMark, currency: string, extraDecimals: number): TypedNumber {
  const decimals = decimalsOf(currency);
  const allowedDecimals = decimals + extraDecimals;
  const label = `(${currency}|[$€£¥₹₩₪₺₽₫₱₦])`;
  const labelAtEitherEnd = new RegExp(`^\\s*${label}|${label}\\s*$`, 'gi');

  return z.codec(z.string(), z.number().nullable(), {
    decode(text, context) {
      if (text.trim() === '') return null;
      const value = readNumber(text.replace(labelAtEitherEnd, ''), mark);
      if (value === null) return reject(context, 'Enter an amount, such as 250.');
      if (hasAtMostDecimals(value, allowedDecimals)) return toMinorUnits(value, currency);
      if (allowedDecimals === 0) return reject(context, `${currency} has no decimals.`);
      return reject(context, `Use at most ${allowedDecimals} decimals.`);
    },
    encode(amount) {
      if (amount === null) return '';
      const value = Big(toFaceValue(amount, currency));
      return value.toFixed(Number.isInteger(amount) ? decimals : undefined).replace('.', mark);
    },
  });
}

function reject(context: z.core.ParsePayload<string>, message: string): never {
  context.issues.push({ code: 'custom', message, input: context.value });
  return z.NEVER;
}
