import { z } from 'zod';

import { outcomeOf, readRows, unreadableReply } from './replies.ts';
import { BooksError } from '../books-error.ts';
import type { Call, Outcomes, ProviderApp } from '../provider.ts';

const PAGE_SIZE = 1_000;

/** A kind of record: its name in addresses and envelopes, and what we read of each. */
export interface Collection<Row> {
  name: string;
  row: z.ZodType<Row>;
}

interface Search {
  /** Where it is not the collection's name. */
  path?: string;
  query?: Record<string, string>;
  headers?: Record<string, string>;
}

/** One organisation's Accounting API. */
export interface Api {
  currency: string;
  send: (method: string, request: Search & { path: string; body?: object }) => Promise<Response>;
}

export function openApi(app: ProviderApp, call: Call, tenantId: string, currency: string): Api {
  return {
    currency,
    send: (method, { path, query, headers, body }) => {
      const url = new URL(`${app.apiUrl}/api.xro/2.0/${path}`);
      url.search = new URLSearchParams(query).toString();
      return call(url, {
        method,
        body: JSON.stringify(body),
        headers: {
          accept: 'application/json',
          'xero-tenant-id': tenantId,
          ...(body && { 'content-type': 'application/json' }),
          ...headers,
        },
      });
    },
  };
}

export async function list<Row>(
  api: Api,
  { name, row }: Collection<Row>,
  search: Search = {},
): Promise<Row[]> {
  const response = await api.send('GET', { path: name, ...search });
  return response.status === 304 ? [] : readRows(response, name, row);
}

export async function listEveryPage<Row>(
  api: Api,
  collection: Collection<Row>,
  search: Search,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (let page = 1; ; page++) {
    const query = { ...search.query, page: String(page), pageSize: String(PAGE_SIZE) };
    const pageRows = await list(api, collection, { ...search, query });
    rows.push(...pageRows);
    if (pageRows.length < PAGE_SIZE) return rows;
  }
}

/** A PUT only creates. A POST would overwrite someone else's record of the same name or number. */
export async function create<Row>(
  api: Api,
  { name, row }: Collection<Row>,
  records: object[],
  requestId: string,
): Outcomes<Row> {
  if (records.length === 0) return [];
  const response = await api.send('PUT', {
    path: name,
    // Otherwise one bad record would fail the batch, and a price would be cut to two decimals.
    query: { summarizeErrors: 'false', unitdp: '4' },
    headers: { 'idempotency-key': requestId },
    body: { [name]: records },
  });
  const replies = await readRows(response, name, z.unknown());
  if (replies.length !== records.length) throw unreadableReply();
  return replies.map((reply) => outcomeOf(reply, row));
}

export async function update(api: Api, name: string, id: string, changes: object): Promise<void> {
  const response = await api.send('POST', { path: `${name}/${id}`, body: { [name]: [changes] } });
  const [reply] = await readRows(response, name, z.unknown());
  const outcome = outcomeOf(reply, z.unknown());
  if (outcome instanceof BooksError) throw outcome;
}
