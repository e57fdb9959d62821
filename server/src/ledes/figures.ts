import type { InvoiceLine } from '@feenote/domain/api/invoices';
import { decimalsOf, toFaceValue } from '@feenote/domain/currency';
import Big from 'big.js';

/** On every row, units × unit cost, rounded to the cent, plus the adjustment is the total. */
export interface Figures {
  units: string;
  unitCost: string;
  adjustment: string;
  total: string;
}

const LEAST_DECIMALS = 2;
const MOST_DECIMALS = 4;

// Receivers refuse a cost of zero, so free time is priced at this and then adjusted away.
const NOMINAL_COST = 1;

/** Hours round up, because some receivers refuse an adjustment that adds to a line. */
export function timeFigures({ minutes, rate, amount }: InvoiceLine, currency: string): Figures {
  const hours = Big(minutes).div(60).toFixed(2, Big.roundUp);
  return unitFigures(hours, { rate, amount }, currency);
}

export function unitFigures(
  units: string,
  { rate, amount }: Pick<InvoiceLine, 'rate' | 'amount'>,
  currency: string,
): Figures {
  const cost = Big(toFaceValue(rate, currency) || NOMINAL_COST).round(MOST_DECIMALS, Big.roundUp);
  const decimals = Math.max(decimalsOf(currency), LEAST_DECIMALS);
  const product = cost.times(units).round(decimals, Big.roundHalfUp);
  const total = Big(toFaceValue(amount, currency));
  return {
    units,
    unitCost: writeDecimal(cost),
    adjustment: writeDecimal(total.minus(product)),
    total: writeDecimal(total),
  };
}

/** A flat fee or a discount is all adjustment. With a cost too, it would count twice. */
export function lumpFigures(amount: number, currency: string): Figures {
  const total = writeMoney(amount, currency);
  return { units: '1', unitCost: '', adjustment: total, total };
}

export function writeMoney(amount: number, currency: string): string {
  return writeDecimal(Big(toFaceValue(amount, currency)));
}

function writeDecimal(value: Big): string {
  return value.round(LEAST_DECIMALS).eq(value) ? value.toFixed(LEAST_DECIMALS) : value.toFixed();
}
