import { z } from 'zod';

import { ACCOUNTS } from './chart.ts';
import { centsOf } from './decimals.ts';
import { ensure, ensureUnlocked, validated, withId } from './errors.ts';
import { allocate } from './invoices.ts';
import type { Ledger, Payment } from './state.ts';

const fieldsSchema = z.object({
  Invoice: z.object({ InvoiceID: z.guid() }),
  Account: z.union([z.object({ AccountID: z.guid() }), z.object({ Code: z.string() })]),
  Date: z.iso.date(),
  Amount: z.number().positive(),
  Reference: z.string().default(''),
});

const deletionSchema = z.object({ Status: z.literal('DELETED') });

export function createPayment(ledger: Ledger, given: unknown): Payment {
  const fields = validated(fieldsSchema, given);
  const invoice = ledger.organisation.invoices.find(({ id }) => id === fields.Invoice.InvoiceID);
  ensure(invoice, 'Invoice could not be found');
  ensure(invoice.status === 'AUTHORISED', 'Payments can only be made against Authorised documents');
  ensureUnlocked(ledger, fields.Date);

  const payment: Payment = {
    id: crypto.randomUUID(),
    updatedAt: ledger.now,
    status: 'AUTHORISED',
    invoiceId: invoice.id,
    accountId: receivingAccountId(fields.Account),
    date: fields.Date,
    amount: centsOf(fields.Amount),
    reference: fields.Reference,
  };
  allocate(ledger, invoice, 'paid', payment.amount);
  ledger.organisation.payments.push(payment);
  return payment;
}

/** Deleting is the only change that a payment takes. */
export function updatePayment(ledger: Ledger, payment: Payment, given: unknown): Payment {
  validated(deletionSchema, given);
  ensure(!payment.batchId, 'A payment that is part of a batch cannot be deleted by itself.');
  return deletePayment(ledger, payment);
}

export function deletePayment(ledger: Ledger, payment: Payment): Payment {
  ensure(payment.status !== 'DELETED', 'This payment has already been deleted.');
  ensureUnlocked(ledger, payment.date);
  const invoice = withId(ledger.organisation.invoices, payment.invoiceId);
  allocate(ledger, invoice, 'paid', -payment.amount);
  payment.status = 'DELETED';
  payment.updatedAt = ledger.now;
  return payment;
}

function receivingAccountId(named: z.infer<typeof fieldsSchema>['Account']): string {
  const account = ACCOUNTS.find(({ AccountID, Code }) =>
    'Code' in named ? Code === named.Code : AccountID === named.AccountID,
  );
  ensure(account, 'Account could not be found');
  ensure(
    account.Type === 'BANK' || account.EnablePaymentsToAccount,
    'Account type is invalid for making a payment to/from',
  );
  return account.AccountID;
}
