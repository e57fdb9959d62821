import { uniqBy } from 'es-toolkit';

import { BANK_ACCOUNT_ID } from './chart.ts';
import { createPayment, deletePayment } from './payments.ts';
import type { Ledger, Organisation, Payment } from './state.ts';
import type { CompanyPayment } from '../books-stand-in.ts';

// A payment in Xero has one invoice, so a check that covers several is a batch of payments. A
// deposit is either.

export function listDeposits(organisation: Organisation): CompanyPayment[] {
  const live = organisation.payments.filter(({ status }) => status !== 'DELETED');
  return uniqBy(live, depositIdOf).map((first) => {
    const id = depositIdOf(first);
    const parts = paymentsOf(organisation, id);
    const applied = parts.map(({ invoiceId, amount }) => ({ invoiceId, amount }));
    return { id, date: first.date, reference: first.reference, applied };
  });
}

export function addDeposit(ledger: Ledger, deposit: Omit<CompanyPayment, 'id'>): string {
  const payments = deposit.applied.map(({ invoiceId, amount }) =>
    createPayment(ledger, {
      Invoice: { InvoiceID: invoiceId },
      Account: { AccountID: BANK_ACCOUNT_ID },
      Date: deposit.date,
      Amount: amount / 100,
      Reference: deposit.reference,
    }),
  );
  const [first, second] = payments;
  if (first && !second) return first.id;

  const batchId = crypto.randomUUID();
  for (const payment of payments) payment.batchId = batchId;
  return batchId;
}

export function deleteDeposit(ledger: Ledger, id: string): void {
  for (const payment of paymentsOf(ledger.organisation, id)) deletePayment(ledger, payment);
}

function paymentsOf({ payments }: Organisation, depositId: string): Payment[] {
  return payments.filter((payment) => depositIdOf(payment) === depositId);
}

function depositIdOf({ id, batchId }: Payment): string {
  return batchId ?? id;
}
