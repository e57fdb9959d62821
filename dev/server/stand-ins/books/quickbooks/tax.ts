import { Fault } from './faults.ts';
import { discountsOf, type InvoiceForm, type SalesLine, salesLinesOf } from './invoice-form.ts';
import { product, sum } from './money.ts';
import type { Ledger, Reference, Rows } from './state.ts';
import { getReferenced } from './tables.ts';

/** What automated sales tax finds for every address. */
const AUTOMATED_PERCENT = 8.25;

/** Where tax is off, whatever was sent for it is dropped without a word. */
export function taxOf(ledger: Ledger, form: InvoiceForm): number {
  const { settings, country } = ledger.realm;
  if (settings.salesTax === 'off') return 0;
  return country === 'US' ? salesTaxOf(ledger, form) : globalTaxOf(ledger, form);
}

function salesTaxOf(ledger: Ledger, form: InvoiceForm): number {
  const taxable = salesLinesOf(form).filter(isTaxable);
  const { TxnTaxCodeRef, TotalTax } = form.TxnTaxDetail ?? {};
  const percents = salesTaxPercents(ledger, TxnTaxCodeRef);
  if (taxable.length === 0 || percents.length === 0) return 0;

  const discount = form.ApplyTaxAfterDiscount ? sum(discountsOf(form)) : 0;
  const base = sum([...taxable.map((line) => line.Amount), -discount]);
  return TotalTax ?? sum(percents.map((percent) => percentOf(base, percent)));
}

function salesTaxPercents(ledger: Ledger, code?: Reference): number[] {
  if (ledger.realm.settings.salesTax === 'automated') return [AUTOMATED_PERCENT];
  return code ? ratesOf(ledger, code).map((rate) => rate.RateValue) : [];
}

function isTaxable(line: SalesLine): boolean {
  const code = line.SalesItemLineDetail.TaxCodeRef?.value ?? 'NON';
  if (code === 'TAX' || code === 'NON') return code === 'TAX';
  throw new Fault(6100, `Valid line TaxCodes for US should be TAX or NON. Supplied value: ${code}`);
}

/** Here `TotalTax` alone changes nothing. Only a line for each rate overrides the sum. */
function globalTaxOf(ledger: Ledger, form: InvoiceForm): number {
  const charges = salesLinesOf(form).flatMap(({ Amount, SalesItemLineDetail: { TaxCodeRef } }) => {
    if (!TaxCodeRef) throw new Fault(6000, 'Make sure all your transactions have a GST/HST rate.');
    return ratesOf(ledger, TaxCodeRef).map((rate) => ({
      rateId: rate.Id,
      tax: percentOf(Amount, rate.RateValue),
    }));
  });
  const overrides = form.TxnTaxDetail?.TaxLine;
  if (!overrides) return sum(charges.map((charge) => charge.tax));

  const rateIds = new Set(charges.map((charge) => charge.rateId));
  if (overrides.some((line) => !rateIds.has(line.TaxLineDetail.TaxRateRef.value))) {
    throw new Fault(6000, 'We encountered an error while calculating tax.');
  }
  return sum(overrides.map((line) => line.Amount));
}

function ratesOf(ledger: Ledger, code: Reference): Rows['TaxRate'][] {
  const { TaxRateDetail } = getReferenced(ledger, 'TaxCode', code).SalesTaxRateList;
  return TaxRateDetail.map((detail) => getReferenced(ledger, 'TaxRate', detail.TaxRateRef));
}

function percentOf(amount: number, percent: number): number {
  return product(amount, percent, 0.01);
}
