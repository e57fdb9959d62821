import { toFaceValue } from '@feenote/domain/currency';
import { chunk } from 'es-toolkit';
import { z } from 'zod';

import { type Api, create, listEveryPage, update } from './api.ts';
import { splitMarker, withMarker } from './markers.ts';
import { amountOf, readRows, xeroDaySchema } from './replies.ts';
import { mappingSchema } from './setup.ts';
import { BooksError } from '../books-error.ts';
import type { Mapping, Outcomes } from '../provider.ts';
import type { BooksInvoice, BooksPayment, OurPayment } from '../records.ts';

/** Keeps a query under 2,000 characters. */
const INVOICES_IN_FILTER = 20;

const paymentSchema = z.object({
  PaymentID: z.guid(),
  PaymentType: z.string(),
  Status: z.string(),
  Invoice: z.object({ InvoiceID: z.guid() }),
  Amount: z.number(),
  Date: xeroDaySchema,
  Reference: z.string().nullish(),
});
type Payment = z.infer<typeof paymentSchema>;

const PAYMENTS = { name: 'Payments', row: paymentSchema };

export async function readPayments(api: Api, invoices: BooksInvoice[]): Promise<BooksPayment[]> {
  const withPayments = invoices.filter((invoice) => invoice.paymentIds.length > 0);
  const found = [];
  for (const some of chunk(withPayments, INVOICES_IN_FILTER)) {
    const where = some.map(({ id }) => `Invoice.InvoiceID==guid("${id}")`).join(' OR ');
    found.push(...(await listEveryPage(api, PAYMENTS, { query: { where } })));
  }
  return found
    .filter(({ PaymentType, Status }) => PaymentType === 'ACCRECPAYMENT' && Status !== 'DELETED')
    .map((payment) => toBooksPayment(payment, api.currency));
}

export async function createPayments(
  api: Api,
  payments: OurPayment[],
  storedMapping: Mapping,
  requestId: string,
): Outcomes<BooksPayment> {
  const { depositAccountId } = mappingSchema.parse(storedMapping);
  const bodies = payments.map((payment) => ({
    Invoice: { InvoiceID: payment.invoiceId },
    Account: { AccountID: depositAccountId },
    Date: payment.date,
    Amount: toFaceValue(payment.amount, api.currency),
    Reference: withMarker(payment.marker, payment.reference),
  }));
  const outcomes = await create(api, PAYMENTS, bodies, requestId);
  return outcomes.map((outcome) =>
    outcome instanceof BooksError ? outcome : toBooksPayment(outcome, api.currency),
  );
}

export async function deletePayment(api: Api, id: string): Promise<void> {
  const response = await api.send('GET', { path: `${PAYMENTS.name}/${id}` });
  if (response.status === 404) return;
  const [payment] = await readRows(response, PAYMENTS.name, paymentSchema.pick({ Status: true }));
  if (payment?.Status !== 'DELETED') await update(api, PAYMENTS.name, id, { Status: 'DELETED' });
}

function toBooksPayment(payment: Payment, currency: string): BooksPayment {
  const { marker, text } = splitMarker(payment.Reference);
  return {
    id: payment.PaymentID,
    marker,
    invoiceId: payment.Invoice.InvoiceID,
    amount: amountOf(payment.Amount, currency),
    date: payment.Date,
    reference: text,
  };
}
