import { toFaceValue } from '@feenote/domain/currency';
import { localDay } from '@feenote/domain/days';

import type { Views } from './company-views.ts';
import { addCreditMemo, applyCredit } from './credits.ts';
import { deleteInvoice, voidInvoice } from './invoices.ts';
import { sum } from './money.ts';
import { archiveCustomer, createCustomer, mergeCustomer, restoreCustomer } from './names.ts';
import { deletePayment, recordPayment } from './payments.ts';
import type { Ledger, PaymentLine, Settings } from './state.ts';
import { change, getRow, insert } from './tables.ts';
import type { Company, CompanyPayment } from '../books-stand-in.ts';

interface Sale {
  customerId: string;
  number?: string;
  total: number;
}

/** What a bookkeeper can do in any books, and what only in QuickBooks. */
export interface Bookkeeper extends Omit<
  Company,
  keyof Views | 'id' | 'name' | 'revokeAccess' | 'isConnected'
> {
  changeSettings: (settings: Partial<Settings>) => void;
  /** One that is not yet applied to an invoice. */
  addCreditMemo: (memo: Sale) => void;
  depositPayment: (id: string) => void;
}

export function bookkeeperOf(ledger: Ledger): Bookkeeper {
  const { settings } = ledger.realm;
  return {
    addCustomer: ({ name, email }) => {
      const PrimaryEmailAddr = email ? { Address: email } : undefined;
      return createCustomer(ledger, { DisplayName: name, PrimaryEmailAddr }).Id;
    },
    archiveCustomer: (id) => archiveCustomer(ledger, id),
    restoreCustomer: (id) => restoreCustomer(ledger, id),
    mergeCustomer: (id, intoId) => mergeCustomer(ledger, id, intoId),
    addVendor: (name) => insert(ledger, 'Vendor', { DisplayName: name, Active: true }),
    addInvoice: (sale) => enterInvoice(ledger, sale),
    addPayment: (payment) => enterPayment(ledger, payment),
    deletePayment: (id) => deletePayment(ledger, getRow(ledger, 'Payment', id)),
    voidInvoice: (id) => voidInvoice(ledger, getRow(ledger, 'Invoice', id)),
    deleteInvoice: (id) => deleteInvoice(ledger, getRow(ledger, 'Invoice', id)),
    creditInvoice: (id, amount) => creditInvoice(ledger, id, amount),
    closeThrough: (closedThrough) => Object.assign(settings, { closedThrough }),
    changeSettings: (changes) => Object.assign(settings, changes),
    addCreditMemo: (sale) => addCreditMemo(ledger, fieldsOf(ledger, sale)),
    depositPayment: (id) => depositPayment(ledger, id),
  };
}

function fieldsOf({ realm }: Ledger, sale: Sale): Parameters<typeof addCreditMemo>[1] {
  return {
    CustomerRef: { value: sale.customerId },
    DocNumber: sale.number,
    TotalAmt: toFaceValue(sale.total, realm.currency),
  };
}

function enterInvoice(ledger: Ledger, sale: Sale): string {
  const fields = fieldsOf(ledger, sale);
  const invoice = insert(ledger, 'Invoice', {
    ...fields,
    TxnDate: localDay(ledger.now()),
    Line: [{ DetailType: 'SalesItemLineDetail', Amount: fields.TotalAmt }],
    Balance: fields.TotalAmt,
    LinkedTxn: [],
  });
  return invoice.Id;
}

function enterPayment(ledger: Ledger, entered: Omit<CompanyPayment, 'id'>): string {
  const { date, reference, applied } = entered;
  const lines = applied.map<PaymentLine>(({ invoiceId, amount }) => ({
    Amount: toFaceValue(amount, ledger.realm.currency),
    LinkedTxn: [{ TxnId: invoiceId, TxnType: 'Invoice' }],
  }));
  const payment = recordPayment(ledger, {
    CustomerRef: getRow(ledger, 'Invoice', applied[0]?.invoiceId ?? '').CustomerRef,
    TxnDate: date,
    PaymentRefNum: reference,
    TotalAmt: sum(lines.map((line) => line.Amount)),
    Line: lines,
  });
  return payment.Id;
}

function creditInvoice(ledger: Ledger, id: string, total: number): void {
  const invoice = getRow(ledger, 'Invoice', id);
  const fields = fieldsOf(ledger, { customerId: invoice.CustomerRef.value, total });
  applyCredit(ledger, addCreditMemo(ledger, fields), invoice);
}

function depositPayment(ledger: Ledger, id: string): void {
  const payment = getRow(ledger, 'Payment', id);
  change(ledger, payment, { LinkedTxn: [{ TxnId: `deposit-${id}`, TxnType: 'Deposit' }] });
}
