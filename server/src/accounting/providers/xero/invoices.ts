import { chunk, partition } from 'es-toolkit';
import { z } from 'zod';

import { type Api, create, list, listEveryPage, update } from './api.ts';
import { invoiceBody, taxTypeFor } from './invoice-body.ts';
import { splitMarker } from './markers.ts';
import { amountOf } from './replies.ts';
import { mappingSchema } from './setup.ts';
import { BooksError } from '../books-error.ts';
import type { Mapping, Outcomes } from '../provider.ts';
import { type BooksInvoice, deletedInvoice, type OurInvoice } from '../records.ts';

/** Keeps a query under 2,000 characters. */
const VALUES_IN_FILTER = 50;

const NO_TAX_RATE = 'This invoice has tax. Choose a tax code for it in the set-up, then retry.';

const ENDED_STATES: Record<string, BooksInvoice['state']> = {
  VOIDED: 'voided',
  DELETED: 'deleted',
};

const invoiceSchema = z.object({
  InvoiceID: z.guid(),
  Type: z.string(),
  Status: z.string(),
  Contact: z.object({ ContactID: z.guid() }),
  InvoiceNumber: z.string().default(''),
  Reference: z.string().nullish(),
  Total: z.number(),
  TotalTax: z.number(),
  AmountDue: z.number(),
  Payments: z.array(z.object({ PaymentID: z.guid() })).default([]),
});
type Invoice = z.infer<typeof invoiceSchema>;

const INVOICES = { name: 'Invoices', row: invoiceSchema };

export async function findInvoices(api: Api, numbers: string[]): Promise<BooksInvoice[]> {
  // A list of numbers has no way to escape a comma.
  const [withComma, plain] = partition(numbers, (number) => number.includes(','));
  const found = await listBy(api, 'InvoiceNumbers', plain);
  for (const number of withComma) {
    const similar = await listEveryPage(api, INVOICES, { query: { searchTerm: number } });
    found.push(...similar.filter((invoice) => invoice.InvoiceNumber === number));
  }
  // Suppliers' bills are listed too, under numbers of their own.
  return found
    .filter(({ Type, Status }) => Type === 'ACCREC' && Status !== 'DELETED')
    .map((invoice) => toBooksInvoice(invoice, api.currency));
}

export async function listInvoicesChangedSince(api: Api, since: Date): Promise<BooksInvoice[]> {
  const changed = await listEveryPage(api, INVOICES, {
    headers: { 'if-modified-since': since.toISOString() },
    query: { where: 'Type=="ACCREC"' },
  });
  return changed.map((invoice) => toBooksInvoice(invoice, api.currency));
}

export async function readInvoices(api: Api, ids: string[]): Promise<BooksInvoice[]> {
  const found = await listBy(api, 'IDs', ids);
  const byId = new Map(found.map((each) => [each.InvoiceID, toBooksInvoice(each, api.currency)]));
  return ids.map((id) => byId.get(id) ?? deletedInvoice(id));
}

export async function createInvoices(
  api: Api,
  invoices: OurInvoice[],
  storedMapping: Mapping,
  requestId: string,
): Outcomes<BooksInvoice> {
  const mapping = mappingSchema.parse(storedMapping);
  const sendable = invoices.filter((invoice) => invoice.tax === 0 || taxTypeFor(invoice, mapping));
  const bodies = sendable.map((invoice) => invoiceBody(invoice, mapping, api.currency));
  const outcomes = await create(api, INVOICES, bodies, requestId);
  return invoices.map((invoice) => {
    const outcome = outcomes[sendable.indexOf(invoice)] ?? new BooksError('person', NO_TAX_RATE);
    return outcome instanceof BooksError ? outcome : toBooksInvoice(outcome, api.currency);
  });
}

export function voidInvoice(api: Api, id: string): Promise<void> {
  return update(api, INVOICES.name, id, { Status: 'VOIDED' });
}

async function listBy(api: Api, filter: string, values: string[]): Promise<Invoice[]> {
  const found = [];
  for (const some of chunk(values, VALUES_IN_FILTER)) {
    found.push(...(await list(api, INVOICES, { query: { [filter]: some.join(',') } })));
  }
  return found;
}

function toBooksInvoice(invoice: Invoice, currency: string): BooksInvoice {
  return {
    id: invoice.InvoiceID,
    marker: splitMarker(invoice.Reference).marker,
    customerId: invoice.Contact.ContactID,
    number: invoice.InvoiceNumber,
    state: ENDED_STATES[invoice.Status] ?? 'live',
    total: amountOf(invoice.Total, currency),
    tax: amountOf(invoice.TotalTax, currency),
    balance: amountOf(invoice.AmountDue, currency),
    paymentIds: invoice.Payments.map((payment) => payment.PaymentID),
  };
}
