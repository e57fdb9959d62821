import { z } from 'zod';

import { ACCOUNTS, TAX_RATES } from './chart.ts';
import { atPlaces, centsOf, dropPlaces } from './decimals.ts';
import { ensure } from './errors.ts';
import type { Invoice, Line } from './state.ts';

export const lineSchema = z.object({
  Description: z.string().trim().min(1).max(4_000),
  Quantity: z.number().default(1),
  UnitAmount: z.number().default(0),
  AccountCode: z.string().optional(),
  TaxType: z.string().optional(),
  TaxAmount: z.number().optional(),
  LineAmount: z.number().optional(),
});
type GivenLine = z.infer<typeof lineSchema>;
type AmountTypes = Invoice['lineAmountTypes'];

/** The unit price is rounded to `unitPlaces` before it is multiplied. */
export function priceLine(given: GivenLine, types: AmountTypes, unitPlaces: number): Line {
  const quantity = atPlaces(given.Quantity, 4);
  const price = atPlaces(given.UnitAmount, unitPlaces);
  const amount = Number(dropPlaces(quantity * price, unitPlaces + 2));
  ensure(
    given.LineAmount === undefined || centsOf(given.LineAmount) === amount,
    `The line total ${given.LineAmount} does not match the expected line total ${amount / 100}`,
  );
  return {
    Description: given.Description,
    AccountCode: given.AccountCode,
    Quantity: Number(quantity) / 10_000,
    UnitAmount: Number(price) / 10 ** unitPlaces,
    amount,
    ...taxOf(given, amount, types),
  };
}

export function ensureLiveAccount({ AccountCode }: Line): void {
  ensure(AccountCode, 'Account code or ID must be specified');
  const account = ACCOUNTS.find(({ Code }) => Code === AccountCode);
  ensure(account, `Account code '${AccountCode}' is not a valid code for this document.`);
  ensure(
    account.Status === 'ACTIVE',
    `Account code '${AccountCode}' has been archived, or has been deleted.`,
  );
}

function taxOf(
  given: GivenLine,
  amount: number,
  types: AmountTypes,
): Pick<Line, 'TaxType' | 'tax'> {
  if (types === 'NoTax') return { TaxType: 'NONE', tax: 0 };
  const account = ACCOUNTS.find(({ Code }) => Code === given.AccountCode);
  const TaxType = given.TaxType ?? account?.TaxType ?? 'NONE';
  const rate = TAX_RATES.find((each) => each.TaxType === TaxType && each.Status === 'ACTIVE');
  ensure(
    rate && (rate.CanApplyToRevenue || account?.Type !== 'REVENUE'),
    `The TaxType code '${TaxType}' cannot be used with account code '${given.AccountCode}'.`,
  );
  if (given.TaxAmount === undefined) {
    return { TaxType, tax: computedTax(amount, rate.EffectiveRate, types) };
  }
  const tax = centsOf(given.TaxAmount);
  ensure(Math.abs(tax) <= Math.abs(amount), 'The tax amount cannot exceed the line amount.');
  return { TaxType, tax };
}

function computedTax(amount: number, percent: number, types: AmountTypes): number {
  if (types === 'Inclusive') return Math.round((amount * percent) / (100 + percent));
  return Number(dropPlaces(BigInt(amount) * atPlaces(percent, 4), 6));
}
