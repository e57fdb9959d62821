import { toMinorUnits } from '@feenote/domain/currency';

import type { Invoice, Ledger, Payment } from './state.ts';
import { rowsOf } from './tables.ts';
import type { Company, CompanyInvoice, CompanyPayment } from '../books-stand-in.ts';

export type Views = Pick<Company, 'customers' | 'invoices' | 'payments'>;

/** What the bookkeeper sees. A payment of nothing only applies a credit, so it is left out. */
export function viewsOf(ledger: Ledger): Views {
  const { currency } = ledger.realm;
  return {
    customers: () =>
      rowsOf(ledger, 'Customer').map((customer) => ({
        id: customer.Id,
        name: customer.DisplayName,
        email: customer.PrimaryEmailAddr?.Address ?? null,
      })),
    invoices: () => rowsOf(ledger, 'Invoice').map((invoice) => viewInvoice(invoice, currency)),
    payments: () =>
      rowsOf(ledger, 'Payment')
        .filter((payment) => payment.TotalAmt > 0)
        .map((payment) => viewPayment(payment, currency)),
  };
}

function viewInvoice(invoice: Invoice, currency: string): CompanyInvoice {
  return {
    id: invoice.Id,
    customerId: invoice.CustomerRef.value,
    number: invoice.DocNumber ?? '',
    date: invoice.TxnDate,
    isVoid: invoice.PrivateNote === 'Voided',
    tax: toMinorUnits(invoice.TxnTaxDetail?.TotalTax ?? 0, currency),
    total: toMinorUnits(invoice.TotalAmt, currency),
    balance: toMinorUnits(invoice.Balance, currency),
  };
}

function viewPayment(payment: Payment, currency: string): CompanyPayment {
  return {
    id: payment.Id,
    date: payment.TxnDate,
    reference: payment.PaymentRefNum ?? '',
    applied: payment.Line.map(({ Amount, LinkedTxn }) => ({
      invoiceId: LinkedTxn[0].TxnId,
      amount: toMinorUnits(Amount, currency),
    })),
  };
}
