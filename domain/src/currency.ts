import Big from 'big.js';
import { data as isoCurrencies } from 'currency-codes';

// ISO 4217 rather than Intl, whose tables differ between phones and change with their updates.
const decimalsByCurrency = new Map(isoCurrencies.map(({ code, digits }) => [code, digits]));

/** A unit cost may be this many digits finer than the currency, as mileage at 0.725 is. */
export const UNIT_COST_EXTRA_DECIMALS = 2;

export function isCurrency(code: string): boolean {
  return decimalsByCurrency.has(code);
}

export function decimalsOf(currency: string): number {
  const decimals = decimalsByCurrency.get(currency);
  if (decimals === undefined) throw new Error(`Unknown currency ${currency}`);
  return decimals;
}

/** 187.5 dollars become 18750 cents. */
export function toMinorUnits(faceValue: number, currency: string): number {
  return Big(faceValue)
    .times(10 ** decimalsOf(currency))
    .toNumber();
}

/** 18750 cents become 187.5 dollars. */
export function toFaceValue(amount: number, currency: string): number {
  return Big(amount)
    .div(10 ** decimalsOf(currency))
    .toNumber();
}
