import { chunk } from 'es-toolkit';
import { z } from 'zod';

import { type Entity, type QuickBooksApi, wrapped } from './api.ts';
import { readReply } from './faults.ts';

const PAGE_SIZE = 1_000;
// The query travels in the address, which must stay short.
const VALUES_AT_ONCE = 200;

const replySchema = z.object({ QueryResponse: z.looseObject({}) });

/** Every active record that meets the clause, through all pages. */
export async function select<Row>(
  api: QuickBooksApi,
  { name, schema }: Entity<Row>,
  condition?: string,
): Promise<Row[]> {
  const source = condition ? `${name} WHERE ${condition}` : name;
  const pageSchema = wrapped({ name, schema: z.array(schema).default([]) });
  const rows: Row[] = [];
  for (;;) {
    const query = `SELECT * FROM ${source} STARTPOSITION ${rows.length + 1} MAXRESULTS ${PAGE_SIZE}`;
    const { QueryResponse } = await api.get('query', replySchema, { query });
    const page = readReply(pageSchema, QueryResponse);
    rows.push(...page);
    if (page.length < PAGE_SIZE) return rows;
  }
}

export async function selectIn<Row>(
  api: QuickBooksApi,
  entity: Entity<Row>,
  field: string,
  values: string[],
): Promise<Row[]> {
  const rows: Row[] = [];
  for (const some of chunk(values, VALUES_AT_ONCE)) {
    rows.push(...(await select(api, entity, `${field} IN (${some.map(quote).join(',')})`)));
  }
  return rows;
}

/** May find more than the text: an en dash or a curly quote breaks a query, so a wildcard stands in. */
export function selectAlike<Row>(
  api: QuickBooksApi,
  entity: Entity<Row>,
  field: string,
  text: string,
): Promise<Row[]> {
  return select(api, entity, `${field} LIKE ${quote(text.replaceAll(/\P{ASCII}+/gu, '%'))}`);
}

function quote(text: string): string {
  return `'${text.replaceAll(/['\\]/g, '\\$&')}'`;
}
