import { z } from 'zod';

import type { QuickBooksApi } from './api.ts';
import { retryIfStale } from './faults.ts';
import { select, selectAlike, selectIn } from './query.ts';
import { markerIn, noteFor, shorten } from './text.ts';
import { BooksError } from '../books-error.ts';
import type { BooksCustomer, OurCustomer } from '../records.ts';

const LONGEST = { name: 100, email: 100, phone: 21 };

const CUSTOMER = {
  name: 'Customer',
  schema: z.object({
    Id: z.string(),
    SyncToken: z.string(),
    DisplayName: z.string(),
    Notes: z.string().optional(),
    PrimaryEmailAddr: z.object({ Address: z.string().optional() }).optional(),
  }),
};

export async function findCustomers(
  api: QuickBooksApi,
  ours: OurCustomer,
): Promise<BooksCustomer[]> {
  const name = displayNameOf(ours);
  const alike = await selectAlike(api, CUSTOMER, 'DisplayName', name);
  return alike.map(readCustomer).filter((each) => each.name.toLowerCase() === name.toLowerCase());
}

/** QuickBooks cannot search notes. */
export async function findMarkedCustomer(
  api: QuickBooksApi,
  marker: string,
): Promise<BooksCustomer | undefined> {
  return (await select(api, CUSTOMER)).map(readCustomer).find((each) => each.marker === marker);
}

/** QuickBooks does not say what a customer was merged into. */
export async function traceCustomer(api: QuickBooksApi, id: string): Promise<string | null> {
  const [active] = await selectIn(api, CUSTOMER, 'Id', [id]);
  return active?.Id ?? null;
}

export async function createCustomer(
  api: QuickBooksApi,
  ours: OurCustomer,
  requestid: string,
): Promise<BooksCustomer> {
  const body = { ...writeCustomer(ours), Notes: noteFor(ours.marker) };
  return readCustomer(await api.save(CUSTOMER, body, { requestid }));
}

/** Sparse, so that it keeps whatever only the bookkeeper has filled in. */
export function updateCustomer(api: QuickBooksApi, id: string, ours: OurCustomer): Promise<void> {
  return retryIfStale(async () => {
    const [current] = await selectIn(api, CUSTOMER, 'Id', [id]);
    if (!current) {
      throw new BooksError('person', 'This customer is inactive in QuickBooks.', {
        isInactive: true,
      });
    }
    const body = { ...writeCustomer(ours), Id: id, SyncToken: current.SyncToken, sparse: true };
    await api.save(CUSTOMER, body, { operation: 'update' });
  });
}

/** An e-mail address or phone number that is too long is left out, as part of one is a wrong one. */
function writeCustomer(ours: OurCustomer): object {
  const { email, phone, address } = ours;
  return {
    DisplayName: displayNameOf(ours),
    ...(email && email.length <= LONGEST.email && { PrimaryEmailAddr: { Address: email } }),
    ...(phone && phone.length <= LONGEST.phone && { PrimaryPhone: { FreeFormNumber: phone } }),
    ...(address && { BillAddr: writeAddress(address) }),
  };
}

/** A colon would name a sub-customer. */
function displayNameOf({ name }: OurCustomer): string {
  return shorten(name.replaceAll(':', ' - ').replaceAll(/\s+/g, ' ').trim(), LONGEST.name);
}

function writeAddress(address: string): object {
  const [Line1, Line2, Line3, Line4, ...rest] = address.split(/\s*\n\s*/);
  return { Line1, Line2, Line3, Line4, Line5: rest.join(' ') || undefined };
}

function readCustomer(row: z.infer<typeof CUSTOMER.schema>): BooksCustomer {
  return {
    id: row.Id,
    marker: markerIn(row.Notes),
    name: row.DisplayName,
    email: row.PrimaryEmailAddr?.Address ?? null,
  };
}
