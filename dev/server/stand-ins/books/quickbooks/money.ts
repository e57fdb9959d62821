import Big from 'big.js';
import { z } from 'zod';

export const amountSchema = z.number().transform((amount) => product(amount, 1));

export function sum(amounts: number[]): number {
  return amounts.reduce((total, amount) => total.plus(amount), Big(0)).toNumber();
}

/** Rounded half up to the cent. */
export function product(...factors: number[]): number {
  const exact = factors.reduce((result, factor) => result.times(factor), Big(1));
  return exact.round(2, Big.roundHalfUp).toNumber();
}
