import { localDay } from '@feenote/domain/days';

import { applyOldCredits } from './credits.ts';
import { Fault, readFields } from './faults.ts';
import { discountsOf, type InvoiceForm, invoiceFormSchema, salesLinesOf } from './invoice-form.ts';
import { product, sum } from './money.ts';
import { releasePayments } from './payments.ts';
import type { Invoice, Ledger } from './state.ts';
import {
  change,
  getReferenced,
  insert,
  remove,
  requireHomeCurrency,
  requireOpenPeriod,
  rowsOf,
} from './tables.ts';
import { taxOf } from './tax.ts';

export function createInvoice(ledger: Ledger, body: unknown): Invoice {
  const form = { TxnDate: localDay(ledger.now()), ...readFields(invoiceFormSchema, body) };
  getReferenced(ledger, 'Customer', form.CustomerRef);
  requireHomeCurrency(ledger, form.CurrencyRef);
  requireOpenPeriod(ledger, form.TxnDate);
  requireFreeNumber(ledger, form.DocNumber);
  checkLines(ledger, form);

  const invoice = insert(ledger, 'Invoice', { ...form, ...totalsOf(ledger, form), LinkedTxn: [] });
  if (ledger.realm.settings.autoApplyCredit) applyOldCredits(ledger, invoice);
  return invoice;
}

/** Its payments stay, as credit that is applied to nothing. */
export function voidInvoice(ledger: Ledger, invoice: Invoice): Invoice {
  releasePayments(ledger, invoice);
  return change(ledger, invoice, {
    Line: invoice.Line.map((line) => ({ ...line, Amount: 0 })),
    TxnTaxDetail: { TotalTax: 0 },
    TotalAmt: 0,
    Balance: 0,
    PrivateNote: 'Voided',
    LinkedTxn: [],
  });
}

export function deleteInvoice(ledger: Ledger, invoice: Invoice): object {
  releasePayments(ledger, invoice);
  return remove(ledger, 'Invoice', invoice.Id);
}

function totalsOf(
  ledger: Ledger,
  form: InvoiceForm,
): Pick<Invoice, 'Line' | 'TxnTaxDetail' | 'TotalAmt' | 'Balance'> {
  const subtotal = sum(salesLinesOf(form).map((line) => line.Amount));
  const TotalTax = taxOf(ledger, form);
  const total = sum([subtotal, -sum(discountsOf(form)), TotalTax]);
  if (total < 0) throw new Fault(6000, 'Enter a transaction amount that is 0 or greater.');
  const hasTax = ledger.realm.settings.salesTax !== 'off';
  return {
    Line: [...form.Line, { DetailType: 'SubTotalLineDetail', Amount: subtotal }],
    TxnTaxDetail: hasTax ? { ...form.TxnTaxDetail, TotalTax } : undefined,
    TotalAmt: total,
    Balance: total,
  };
}

function checkLines(ledger: Ledger, form: InvoiceForm): void {
  const lines = salesLinesOf(form);
  if (lines.length === 0) throw new Fault(2020, 'Required parameter Line is missing.');
  const mostDiscounts = ledger.realm.settings.allowDiscount ? 1 : 0;
  if (discountsOf(form).length > mostDiscounts) {
    throw new Fault(6000, 'An invoice takes one discount, and only with discounts turned on.');
  }
  for (const { Amount, SalesItemLineDetail } of lines) {
    const { ItemRef, Qty = 1, UnitPrice } = SalesItemLineDetail;
    getReferenced(ledger, 'Item', ItemRef);
    if (UnitPrice !== undefined && product(Qty, UnitPrice) !== Amount) {
      throw new Fault(6070, `Supplied value: ${Amount}`);
    }
  }
}

function requireFreeNumber(ledger: Ledger, number?: string): void {
  if (!number || !ledger.realm.settings.refusesDuplicateNumbers) return;
  for (const entity of ['Invoice', 'CreditMemo'] as const) {
    const holder = rowsOf(ledger, entity).find((row) => row.DocNumber === number);
    if (!holder) continue;
    throw new Fault(
      6140,
      `DocNumber=${number} is assigned to TxnType=${entity} with TxnId=${holder.Id}`,
    );
  }
}
