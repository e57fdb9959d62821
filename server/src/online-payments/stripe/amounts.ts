import { decimalsOf } from '@feenote/domain/currency';

// From docs.stripe.com/currencies. Stripe's decimals are not always those of ISO 4217.
const NO_DECIMALS = 'BIF CLP DJF GNF JPY KMF KRW MGA PYG RWF VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD JOD KWD OMR TND'.split(' ');

// That page gives it both none and two, and a wrong guess charges a hundred times too much.
const UNCLEAR_CURRENCY = 'UGX';

const LARGEST_CHARGE = 99_999_999;
const USUAL_SMALLEST_CHARGE = 50;
const SMALLEST_CHARGES: Record<string, number> = {
  AED: 200,
  CZK: 1_500,
  DKK: 250,
  GBP: 30,
  HKD: 400,
  HUF: 17_500,
  MXN: 1_000,
  MYR: 200,
  NOK: 300,
  PLN: 200,
  RON: 200,
  SEK: 300,
  THB: 1_000,
};

/** Never rounds, so it gives a fraction where Stripe's unit is too coarse for the amount. */
export function toStripeAmount(amount: number, currency: string): number {
  return (amount * 10 ** stripeDecimalsOf(currency)) / 10 ** decimalsOf(currency);
}

export function fromStripeAmount(stripeAmount: number, currency: string): number {
  return Math.round((stripeAmount * 10 ** decimalsOf(currency)) / 10 ** stripeDecimalsOf(currency));
}

export function isChargeable(amount: number, currency: string): boolean {
  const stripeAmount = toStripeAmount(amount, currency);
  return (
    currency !== UNCLEAR_CURRENCY &&
    Number.isInteger(stripeAmount) &&
    stripeAmount >= (SMALLEST_CHARGES[currency] ?? USUAL_SMALLEST_CHARGE) &&
    stripeAmount <= LARGEST_CHARGE
  );
}

function stripeDecimalsOf(currency: string): number {
  if (NO_DECIMALS.includes(currency)) return 0;
  return THREE_DECIMALS.includes(currency) ? 3 : 2;
}
