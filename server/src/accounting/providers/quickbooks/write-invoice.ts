import { toFaceValue } from '@feenote/domain/currency';

import type { QuickBooksMapping } from './mapping.ts';
import { noteFor, shorten } from './text.ts';
import { writeTax } from './write-tax.ts';
import { BooksError } from '../books-error.ts';
import type { OurInvoice, OurLine } from '../records.ts';

const LONGEST_DESCRIPTION = 4_000;

export function writeInvoice(
  invoice: OurInvoice,
  mapping: QuickBooksMapping,
  currency: string,
): object | BooksError {
  const tax = writeTax(invoice, mapping, currency);
  if (tax instanceof BooksError) return tax;
  const lines = [...invoice.lines, ...discountLines(invoice)].map((line) =>
    writeLine(line, currency, { ItemRef: { value: mapping.itemIds[line.kind] }, ...tax.onLines }),
  );
  return {
    CustomerRef: { value: invoice.customerId },
    DocNumber: invoice.number,
    TxnDate: invoice.issueDate,
    DueDate: invoice.dueDate,
    PrivateNote: noteFor(invoice.marker),
    // Otherwise a company with QuickBooks Payments may ask the client to pay a second time.
    AllowOnlineCreditCardPayment: false,
    AllowOnlineACHPayment: false,
    // Otherwise the amounts are read in the customer's currency, which may be another.
    CurrencyRef: { value: currency },
    Line: lines,
    ...tax.onInvoice,
  };
}

/** A negative line works whether or not the company has turned discounts on. */
function discountLines({ discount, issueDate: date }: OurInvoice): OurLine[] {
  if (discount === 0) return [];
  const amount = -discount;
  return [{ kind: 'fee', date, description: 'Discount', quantity: 1, unitPrice: amount, amount }];
}

function writeLine(line: OurLine, currency: string, references: object): object {
  return {
    DetailType: 'SalesItemLineDetail',
    Description: shorten(line.description, LONGEST_DESCRIPTION),
    Amount: toFaceValue(line.amount, currency),
    SalesItemLineDetail: {
      ...references,
      Qty: line.quantity,
      UnitPrice: toFaceValue(line.unitPrice, currency),
      ServiceDate: line.date,
    },
  };
}
