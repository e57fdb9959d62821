import { once } from 'es-toolkit';
import { Piscina } from 'piscina';

import type { DocumentSource } from './document-model.ts';
import type { Drawings, Order } from './worker.ts';

const getPool = once(
  () =>
    new Piscina<Order, unknown>({
      filename: new URL('./worker.ts', import.meta.url).href,
      execArgv: ['--import', 'tsx'],
      // One thread keeps the fonts ready. A second lets short invoices pass a long one.
      minThreads: 1,
      maxThreads: 2,
      idleTimeout: 10 * 60_000,
    }),
);

/** Draws on another thread, since a long invoice takes seconds and requests must not wait for it. */
export function draw<Kind extends keyof Drawings>(
  kind: Kind,
  source: DocumentSource,
): Promise<Drawings[Kind]> {
  return getPool().run({ kind, ...source }) as Promise<Drawings[Kind]>;
}
