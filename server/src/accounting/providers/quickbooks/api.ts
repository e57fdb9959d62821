import { z } from 'zod';

import { readReply, unreadable } from './faults.ts';
import type { Call, ProviderApp } from '../provider.ts';

const MINOR_VERSION = '75';

/** A kind of record: its name in QuickBooks, and the fields that Feenote reads. */
export interface Entity<Row> {
  name: string;
  schema: z.ZodType<Row>;
}

/** What calls that carry money need. */
export interface Company {
  api: QuickBooksApi;
  currency: string;
}

type Query = Record<string, string>;

export const referenceSchema = z.object({ value: z.string() });

/** A record comes wrapped in its entity's name, as in `{ "Invoice": { … } }`. */
export function wrapped<Row>({ name, schema }: Entity<Row>): z.ZodType<Row> {
  return z
    .record(z.string(), z.unknown())
    .transform((reply) => reply[name])
    .pipe(schema);
}

/** One company's endpoints. Every reply is checked, and a fault in it is thrown. */
export class QuickBooksApi {
  constructor(
    private readonly app: ProviderApp,
    private readonly call: Call,
    readonly companyId: string,
  ) {}

  get<Reply>(path: string, schema: z.ZodType<Reply>, query: Query = {}): Promise<Reply> {
    return this.send(this.urlOf(path, query), schema, { method: 'GET' });
  }

  post<Reply>(path: string, schema: z.ZodType<Reply>, body: object, query: Query): Promise<Reply> {
    const init = { method: 'POST', body: JSON.stringify(body) };
    return this.send(this.urlOf(path, query), schema, init);
  }

  /** Creates a record, unless the query names another operation. */
  save<Row>(entity: Entity<Row>, body: object, query: Query = {}): Promise<Row> {
    return this.post(entity.name.toLowerCase(), wrapped(entity), body, query);
  }

  private urlOf(path: string, query: Query): URL {
    const url = new URL(`/v3/company/${this.companyId}/${path}`, this.app.apiUrl);
    url.search = new URLSearchParams({ ...query, minorversion: MINOR_VERSION }).toString();
    return url;
  }

  private async send<Reply>(url: URL, schema: z.ZodType<Reply>, init: RequestInit): Promise<Reply> {
    const headers = { accept: 'application/json', 'content-type': 'application/json' };
    const response = await this.call(url, { ...init, headers });
    const reply: unknown = await response.json().catch(() => {
      throw unreadable();
    });
    return readReply(schema, reply);
  }
}
