import { v7 } from 'uuid';

import type { Database } from './database.ts';
import { notFound } from '../http/refusal.ts';

/** Version 7 sorts by time, which keeps a large firm's new rows close together in its indexes. */
export function newId(): string {
  return v7();
}

/** Whether a create that brings this id was already carried out. Refuses another firm's id. */
export function isRepeatedCreate(
  { database, firmId }: { database: Database; firmId: string },
  table: 'clients' | 'cases' | 'invoices' | 'payments' | 'messages' | 'invoice_sendings',
  id: string,
): boolean {
  const row = database.get<{ firmId: string }>(`SELECT firmId FROM ${table} WHERE id = :id`, {
    id,
  });
  if (row && row.firmId !== firmId) throw notFound('record');
  return row !== undefined;
}
