import { z } from 'zod';

import { attempt, Fault, readFields } from './faults.ts';
import { createInvoice, deleteInvoice, voidInvoice } from './invoices.ts';
import { createCustomer, createItem, updateCustomer } from './names.ts';
import { createPayment, deletePayment } from './payments.ts';
import type { Ledger, Rows } from './state.ts';
import { entityNamed, getCurrent, requireOpenPeriod } from './tables.ts';

const WRITES: Record<string, (ledger: Ledger, body: unknown) => object> = {
  'create Customer': createCustomer,
  'update Customer': updateCustomer,
  'create Item': createItem,
  'create Invoice': createInvoice,
  'void Invoice': (ledger, body) => voidInvoice(ledger, getChangeable(ledger, 'Invoice', body)),
  'delete Invoice': (ledger, body) => deleteInvoice(ledger, getChangeable(ledger, 'Invoice', body)),
  'create Payment': createPayment,
  'delete Payment': (ledger, body) => deletePayment(ledger, getChangeable(ledger, 'Payment', body)),
};

const batchSchema = z.object({
  BatchItemRequest: z
    .array(z.looseObject({ bId: z.string().max(10), operation: z.string() }))
    .min(1)
    .max(30),
});

export function write(ledger: Ledger, operation: string, name: string, body: unknown): object {
  const entity = entityNamed(ledger, name);
  const perform = WRITES[`${operation} ${entity}`];
  if (!perform) throw new Fault(500, `Operation ${operation} is not supported for ${entity}.`);
  return { [entity]: perform(ledger, body) };
}

/** Each item has its own fault inside the 200. No order is promised, so they come back reversed. */
export function writeBatch(ledger: Ledger, body: unknown): object {
  const { BatchItemRequest } = readFields(batchSchema, body);
  const replies = BatchItemRequest.map(({ bId, operation, ...wrapped }) => {
    const [name = '', fields] = Object.entries(wrapped)[0] ?? [];
    return { bId, ...attempt(() => write(ledger, operation, name, fields)).body };
  });
  return { BatchItemResponse: replies.toReversed() };
}

function getChangeable<Name extends 'Invoice' | 'Payment'>(
  ledger: Ledger,
  entity: Name,
  body: unknown,
): Rows[Name] {
  const transaction = getCurrent(ledger, entity, body);
  requireOpenPeriod(ledger, transaction.TxnDate);
  return transaction;
}
