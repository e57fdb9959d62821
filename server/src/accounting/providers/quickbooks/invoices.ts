import { toMinorUnits } from '@feenote/domain/currency';
import { keyBy, partition } from 'es-toolkit';
import { z } from 'zod';

import type { Company, QuickBooksApi } from './api.ts';
import { createAll } from './create-all.ts';
import { retryIfStale } from './faults.ts';
import { linkedIds, linksSchema } from './links.ts';
import { readMapping } from './mapping.ts';
import { quote, select, selectIn } from './query.ts';
import { markerIn } from './text.ts';
import { writeInvoice } from './write-invoice.ts';
import { BooksError } from '../books-error.ts';
import type { Mapping, Outcomes } from '../provider.ts';
import type { BooksInvoice, OurInvoice } from '../records.ts';

const INVOICE = {
  name: 'Invoice',
  schema: z.object({
    Id: z.string(),
    SyncToken: z.string(),
    DocNumber: z.string().default(''),
    PrivateNote: z.string().default(''),
    TotalAmt: z.number(),
    Balance: z.number(),
    TxnTaxDetail: z.object({ TotalTax: z.number().optional() }).optional(),
    LinkedTxn: linksSchema,
  }),
};
type Row = z.infer<typeof INVOICE.schema>;

const NOT_ASCII = /\P{ASCII}+/gu;

export async function findInvoices(
  { api, currency }: Company,
  numbers: string[],
): Promise<BooksInvoice[]> {
  const [plain, unusual] = partition(numbers, (number) => !number.match(NOT_ASCII));
  const rows = await selectIn(api, INVOICE, 'DocNumber', plain);
  // An en dash or a curly quote breaks a query, so a wildcard takes its place.
  for (const number of unusual) {
    const pattern = quote(number.replaceAll(NOT_ASCII, '%'));
    const alike = await select(api, INVOICE, `DocNumber LIKE ${pattern}`);
    rows.push(...alike.filter((row) => row.DocNumber === number));
  }
  return rows.map((row) => readInvoice(row, currency));
}

export async function readInvoices(
  { api, currency }: Company,
  ids: string[],
): Promise<BooksInvoice[]> {
  const rowsById = keyBy(await selectIn(api, INVOICE, 'Id', ids), (row) => row.Id);
  return ids.map((id) => (rowsById[id] ? readInvoice(rowsById[id], currency) : deleted(id)));
}

export async function createInvoices(
  { api, currency }: Company,
  invoices: OurInvoice[],
  stored: Mapping,
  requestId: string,
): Outcomes<BooksInvoice> {
  const mapping = readMapping(stored);
  return createAll(api, invoices, requestId, {
    entity: INVOICE,
    write: (invoice) => writeInvoice(invoice, mapping, currency),
    read: (row) => readInvoice(row, currency),
  });
}

export function voidInvoice(api: QuickBooksApi, id: string): Promise<void> {
  return retryIfStale(async () => {
    const [current] = await selectIn(api, INVOICE, 'Id', [id]);
    if (!current || isVoided(current)) return;
    // QuickBooks may allow this, and turn the payment into a loose credit.
    if (current.Balance !== current.TotalAmt) {
      throw new BooksError(
        'person',
        'A payment or credit is applied to this invoice in QuickBooks. Move it, then retry.',
      );
    }
    await api.save(INVOICE, { Id: id, SyncToken: current.SyncToken }, { operation: 'void' });
  });
}

function readInvoice(row: Row, currency: string): BooksInvoice {
  return {
    id: row.Id,
    marker: markerIn(row.PrivateNote),
    number: row.DocNumber,
    state: isVoided(row) ? 'voided' : 'live',
    total: toMinorUnits(row.TotalAmt, currency),
    tax: toMinorUnits(row.TxnTaxDetail?.TotalTax ?? 0, currency),
    balance: toMinorUnits(row.Balance, currency),
    paymentIds: linkedIds(row.LinkedTxn, 'Payment'),
  };
}

/** QuickBooks has no status for it: it zeroes the amounts and says so in the note. */
function isVoided(row: Row): boolean {
  return row.TotalAmt === 0 && row.PrivateNote.includes('Voided');
}

function deleted(id: string): BooksInvoice {
  const amounts = { total: 0, tax: 0, balance: 0 };
  return { id, marker: null, number: '', state: 'deleted', ...amounts, paymentIds: [] };
}
