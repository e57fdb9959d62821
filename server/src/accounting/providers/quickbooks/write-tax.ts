import { toFaceValue } from '@feenote/domain/currency';
import { sumBy } from 'es-toolkit';

import type { QuickBooksMapping, TaxCode } from './mapping.ts';
import { BooksError } from '../books-error.ts';
import type { OurInvoice } from '../records.ts';

interface TaxFields {
  onLines?: { TaxCodeRef: { value: string } };
  onInvoice?: object;
}

/** Always states our own amount of tax, since QuickBooks' sum can differ from it. */
export function writeTax(
  invoice: OurInvoice,
  mapping: QuickBooksMapping,
  currency: string,
): TaxFields | BooksError {
  if (mapping.taxKind === 'global') return writeGlobalTax(invoice, mapping, currency);
  if (mapping.taxKind !== 'off') return writeSalesTax(invoice, mapping, currency);
  if (invoice.tax === 0) return {};
  return new BooksError(
    'person',
    'This invoice has tax, but sales tax is off in QuickBooks. Turn it on there, save the set-up again, then retry.',
  );
}

function writeSalesTax(
  { tax }: OurInvoice,
  { taxKind, taxCodeId }: QuickBooksMapping,
  currency: string,
): TaxFields | BooksError {
  if (tax === 0) return { onLines: { TaxCodeRef: { value: 'NON' } } };
  if (taxKind === 'manual' && !taxCodeId) {
    return new BooksError(
      'person',
      'This invoice has tax. Choose a tax code in the set-up, then retry.',
    );
  }
  const code = taxCodeId && { TxnTaxCodeRef: { value: taxCodeId } };
  return {
    onLines: { TaxCodeRef: { value: 'TAX' } },
    onInvoice: { TxnTaxDetail: { ...code, TotalTax: toFaceValue(tax, currency) } },
  };
}

/** Outside the US every line needs a code at the invoice's rate, even at 0%. */
function writeGlobalTax(
  invoice: OurInvoice,
  { taxCodes, taxCodeId }: QuickBooksMapping,
  currency: string,
): TaxFields | BooksError {
  const fitting = taxCodes.filter(({ percent }) => percent === invoice.taxPct);
  const code = fitting.find(({ id }) => id === taxCodeId) ?? fitting[0];
  if (!code) {
    return new BooksError(
      'person',
      `QuickBooks has no tax code at ${invoice.taxPct}%. Add one there, save the set-up again, then retry.`,
    );
  }
  const TotalTax = toFaceValue(invoice.tax, currency);
  return {
    onLines: { TaxCodeRef: { value: code.id } },
    onInvoice: {
      GlobalTaxCalculation: 'TaxExcluded',
      TxnTaxDetail: { TotalTax, TaxLine: writeTaxLines(invoice, code, currency) },
    },
  };
}

function writeTaxLines({ tax, total }: OurInvoice, code: TaxCode, currency: string): object[] {
  // Rounding the running sum, and not each share, makes the shares add up to our tax.
  function taxOfFirst(count: number): number {
    const percent = sumBy(code.rates.slice(0, count), (rate) => rate.percent);
    return tax === 0 ? 0 : Math.round((tax * percent) / code.percent);
  }

  return code.rates.map((rate, index) => ({
    DetailType: 'TaxLineDetail',
    Amount: toFaceValue(taxOfFirst(index + 1) - taxOfFirst(index), currency),
    TaxLineDetail: {
      TaxRateRef: { value: rate.id },
      PercentBased: true,
      TaxPercent: rate.percent,
      NetAmountTaxable: toFaceValue(total - tax, currency),
    },
  }));
}
