import { toMinorUnits } from '@feenote/domain/currency';
import { keyBy, partition } from 'es-toolkit';
import { z } from 'zod';

import { type Company, type QuickBooksApi, referenceSchema } from './api.ts';
import { createAll } from './create-all.ts';
import { retryIfStale } from './faults.ts';
import { linkedIds, linksSchema } from './links.ts';
import { readMapping } from './mapping.ts';
import { select, selectAlike, selectIn } from './query.ts';
import { markerIn } from './text.ts';
import { writeInvoice } from './write-invoice.ts';
import { BooksError } from '../books-error.ts';
import type { Mapping, Outcomes } from '../provider.ts';
import { type BooksInvoice, deletedInvoice, type OurInvoice } from '../records.ts';

const INVOICE = {
  name: 'Invoice',
  schema: z.object({
    Id: z.string(),
    SyncToken: z.string(),
    CustomerRef: referenceSchema,
    DocNumber: z.string().default(''),
    PrivateNote: z.string().default(''),
    TotalAmt: z.number(),
    Balance: z.number(),
    TxnTaxDetail: z.object({ TotalTax: z.number().optional() }).optional(),
    LinkedTxn: linksSchema,
  }),
};
type Row = z.infer<typeof INVOICE.schema>;

export async function findInvoices(
  { api, currency }: Company,
  numbers: string[],
): Promise<BooksInvoice[]> {
  const [plain, unusual] = partition(numbers, (number) => /^\p{ASCII}+$/u.test(number));
  const rows = await selectIn(api, INVOICE, 'DocNumber', plain);
  for (const number of unusual) {
    const alike = await selectAlike(api, INVOICE, 'DocNumber', number);
    rows.push(...alike.filter((row) => row.DocNumber === number));
  }
  return rows.map((row) => readInvoice(row, currency));
}

export async function listInvoicesChangedSince(
  { api, currency }: Company,
  since: Date,
): Promise<BooksInvoice[]> {
  const rows = await select(api, INVOICE, `MetaData.LastUpdatedTime >= '${since.toISOString()}'`);
  return rows.map((row) => readInvoice(row, currency));
}

export async function readInvoices(
  { api, currency }: Company,
  ids: string[],
): Promise<BooksInvoice[]> {
  const rowsById = keyBy(await selectIn(api, INVOICE, 'Id', ids), (row) => row.Id);
  return ids.map((id) => (rowsById[id] ? readInvoice(rowsById[id], currency) : deletedInvoice(id)));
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
    customerId: row.CustomerRef.value,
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
