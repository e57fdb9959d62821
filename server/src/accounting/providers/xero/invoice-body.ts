import { toFaceValue } from '@feenote/domain/currency';
import { zip } from 'es-toolkit';

import { withMarker } from './markers.ts';
import type { XeroMapping } from './setup.ts';
import { spreadTax } from './spread-tax.ts';
import type { OurInvoice, OurLine } from '../records.ts';

const LONGEST_DESCRIPTION = 4_000;

type Line = Omit<OurLine, 'date'>;

export function invoiceBody(invoice: OurInvoice, mapping: XeroMapping, currency: string): object {
  const isTaxed = invoice.tax > 0;
  const taxType = taxTypeFor(invoice, mapping);
  const lines = linesOf(invoice);
  const amounts = lines.map((line) => line.amount);
  return {
    Type: 'ACCREC',
    Status: 'AUTHORISED',
    Contact: { ContactID: invoice.customerId },
    InvoiceNumber: invoice.number,
    Reference: withMarker(invoice.marker),
    Date: invoice.issueDate,
    DueDate: invoice.dueDate,
    CurrencyCode: currency,
    // Without NoTax, Xero would add the account's own default tax.
    LineAmountTypes: isTaxed ? 'Exclusive' : 'NoTax',
    LineItems: zip(lines, spreadTax(amounts, invoice.taxPct)).map(([line, tax]) => ({
      Description: line.description,
      Quantity: line.quantity,
      UnitAmount: toFaceValue(line.unitPrice, currency),
      AccountCode: mapping.accountCodes[line.kind],
      ...(isTaxed && { TaxType: taxType, TaxAmount: toFaceValue(tax, currency) }),
    })),
  };
}

/** A rate of the invoice's own percentage where the books have one, or else the admin's choice. */
export function taxTypeFor({ taxPct }: OurInvoice, { taxRates }: XeroMapping): string | undefined {
  const rate = taxRates.find(({ percent }) => percent === taxPct) ?? taxRates[0];
  // Under a rate of zero, a taxed sale would be reported as exempt.
  return rate?.percent ? rate.id : undefined;
}

/** Xero has no date on a line, and no discount on a whole invoice. */
function linesOf({ lines, discount }: OurInvoice): Line[] {
  const dated = lines.map((line) => ({
    ...line,
    description: shortened(`${line.date} ${line.description}`),
  }));
  if (discount === 0) return dated;

  const kind = lines.some((line) => line.kind === 'fee') ? 'fee' : 'expense';
  const amount = -discount;
  return [...dated, { kind, description: 'Discount', quantity: 1, unitPrice: amount, amount }];
}

function shortened(description: string): string {
  if (description.length <= LONGEST_DESCRIPTION) return description;
  const start = description.slice(0, LONGEST_DESCRIPTION - 1);
  // The cut may fall inside an emoji.
  return `${start.replace(/\p{Surrogate}$/u, '')}…`;
}
