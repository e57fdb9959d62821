import { uniq } from 'es-toolkit';
import { z } from 'zod';

import { type Api, listEveryPage } from './api.ts';
import type { Changes } from '../provider.ts';

const invoiceIdSchema = z.object({ InvoiceID: z.guid() });

const CHANGED_INVOICES = { name: 'Invoices', row: invoiceIdSchema };

const CHANGED_PAYMENTS = {
  name: 'Payments',
  row: z.object({ PaymentID: z.guid(), Invoice: invoiceIdSchema.optional() }),
};

// Newest first, a record that changes between two pages pushes the others back, so none is skipped.
// The next pull finds that record itself.
const order = 'UpdatedDateUTC DESC';

export async function listChanges(api: Api, since: Date): Promise<Changes> {
  const headers = { 'if-modified-since': since.toISOString() };
  const invoices = await listEveryPage(api, CHANGED_INVOICES, {
    headers,
    query: { where: 'Type=="ACCREC"', order, summaryOnly: 'true' },
  });
  const payments = await listEveryPage(api, CHANGED_PAYMENTS, {
    headers,
    query: { where: 'PaymentType=="ACCRECPAYMENT"', order },
  });
  const paidInvoices = payments.flatMap((payment) => payment.Invoice ?? []);
  return {
    invoiceIds: uniq([...invoices, ...paidInvoices].map((invoice) => invoice.InvoiceID)),
    paymentIds: uniq(payments.map((payment) => payment.PaymentID)),
  };
}
