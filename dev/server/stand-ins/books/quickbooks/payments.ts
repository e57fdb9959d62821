import { localDay } from '@feenote/domain/days';
import { z } from 'zod';

import { Fault, readFields } from './faults.ts';
import { amountSchema, sum } from './money.ts';
import type { Invoice, Ledger, Payment, PaymentLine, Reference, Row } from './state.ts';
import {
  change,
  getReferenced,
  getRow,
  insert,
  referenceSchema,
  remove,
  requireHomeCurrency,
  requireOpenPeriod,
} from './tables.ts';

const paidSchema = z.number().nonnegative().pipe(amountSchema);

const lineSchema = z.strictObject({
  Amount: paidSchema,
  LinkedTxn: z.tuple([z.object({ TxnId: z.string(), TxnType: z.literal('Invoice') })]),
});

const paymentSchema = z.strictObject({
  CustomerRef: referenceSchema,
  TotalAmt: paidSchema,
  TxnDate: z.iso.date().optional(),
  CurrencyRef: referenceSchema.optional(),
  DepositToAccountRef: referenceSchema.optional(),
  PaymentRefNum: z.string().max(21).optional(),
  PrivateNote: z.string().max(4_000).optional(),
  Line: z.array(lineSchema).default([]),
});

type NewPayment = Omit<Payment, keyof Row | 'UnappliedAmt'>;

export function createPayment(ledger: Ledger, body: unknown): Payment {
  const form = { TxnDate: localDay(ledger.now()), ...readFields(paymentSchema, body) };
  getReferenced(ledger, 'Customer', form.CustomerRef);
  requireHomeCurrency(ledger, form.CurrencyRef);
  requireOpenPeriod(ledger, form.TxnDate);
  if (form.DepositToAccountRef) requireDepositAccount(ledger, form.DepositToAccountRef);
  if (unappliedOf(form) < 0) throw new Fault(6000, 'More is applied than was received.');
  for (const { LinkedTxn } of form.Line) {
    const { CustomerRef } = getRow(ledger, 'Invoice', LinkedTxn[0].TxnId);
    if (CustomerRef.value !== form.CustomerRef.value) {
      throw new Fault(6000, 'The invoice belongs to another customer.');
    }
  }
  return recordPayment(ledger, form);
}

/** What an invoice has no room for stays unapplied. */
export function recordPayment(ledger: Ledger, fields: NewPayment): Payment {
  const payment = insert(ledger, 'Payment', { ...fields, Line: [], UnappliedAmt: 0 });
  const lines = fields.Line.map((line) => applyLine(ledger, payment.Id, line));
  payment.Line = lines.filter((line) => line.Amount > 0);
  payment.UnappliedAmt = unappliedOf(payment);
  return payment;
}

export function deletePayment(ledger: Ledger, payment: Payment): object {
  if (payment.LinkedTxn) throw new Fault(6540, 'This transaction has been deposited.');
  for (const { Amount, LinkedTxn } of payment.Line.filter(isForInvoice)) {
    const invoice = getRow(ledger, 'Invoice', LinkedTxn[0].TxnId);
    change(ledger, invoice, {
      Balance: sum([invoice.Balance, Amount]),
      LinkedTxn: invoice.LinkedTxn.filter((link) => link.TxnId !== payment.Id),
    });
  }
  return remove(ledger, 'Payment', payment.Id);
}

/** Takes an invoice off the payments that were applied to it. */
export function releasePayments(ledger: Ledger, invoice: Invoice): void {
  for (const { TxnId } of invoice.LinkedTxn) {
    const payment = getRow(ledger, 'Payment', TxnId);
    const Line = payment.Line.filter((line) => line.LinkedTxn[0].TxnId !== invoice.Id);
    change(ledger, payment, { Line, UnappliedAmt: unappliedOf({ ...payment, Line }) });
  }
}

function applyLine(ledger: Ledger, paymentId: string, line: PaymentLine): PaymentLine {
  if (!isForInvoice(line)) return line;
  const invoice = getRow(ledger, 'Invoice', line.LinkedTxn[0].TxnId);
  const Amount = Math.min(line.Amount, invoice.Balance);
  if (Amount > 0) {
    change(ledger, invoice, {
      Balance: sum([invoice.Balance, -Amount]),
      LinkedTxn: [...invoice.LinkedTxn, { TxnId: paymentId, TxnType: 'Payment' }],
    });
  }
  return { ...line, Amount };
}

function unappliedOf({ TotalAmt, Line }: NewPayment): number {
  return sum([TotalAmt, ...Line.map((line) => (isForInvoice(line) ? -line.Amount : line.Amount))]);
}

function isForInvoice(line: PaymentLine): boolean {
  return line.LinkedTxn[0].TxnType === 'Invoice';
}

function requireDepositAccount(ledger: Ledger, account: Reference): void {
  const { AccountType } = getReferenced(ledger, 'Account', account);
  if (!['Bank', 'Other Current Asset'].includes(AccountType)) {
    throw new Fault(6000, 'Choose a bank account to deposit this payment to.');
  }
}
