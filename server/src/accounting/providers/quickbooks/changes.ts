import { differenceInDays } from 'date-fns/differenceInDays';
import { uniq } from 'es-toolkit';
import { z } from 'zod';

import type { QuickBooksApi } from './api.ts';
import { readReply } from './faults.ts';
import { linkedIds, linksSchema } from './links.ts';
import type { Changes } from '../provider.ts';

// Change data capture reaches back 30 days, and stops at 1,000 records without saying so.
const SAFE_DAYS = 29;
const MOST_RECORDS = 1_000;

const replySchema = z.object({
  CDCResponse: z.array(z.object({ QueryResponse: z.array(z.unknown()) })),
});

const blockSchema = z.object({
  Invoice: z.array(z.object({ Id: z.string() })).default([]),
  Payment: z
    .array(
      z.object({ Id: z.string(), Line: z.array(z.object({ LinkedTxn: linksSchema })).default([]) }),
    )
    .default([]),
});

export async function listChanges(
  api: QuickBooksApi,
  since: Date,
  now: Date,
): Promise<Changes | null> {
  if (differenceInDays(now, since) >= SAFE_DAYS) return null;
  const query = { entities: 'Invoice,Payment', changedSince: since.toISOString() };
  const { CDCResponse } = await api.get('cdc', replySchema, query);
  const blocks = CDCResponse.flatMap(({ QueryResponse }) =>
    QueryResponse.map((block) => readReply(blockSchema, block)),
  );
  const invoices = blocks.flatMap((block) => block.Invoice);
  const payments = blocks.flatMap((block) => block.Payment);
  if (invoices.length + payments.length >= MOST_RECORDS) return null;

  const paidIds = payments
    .flatMap((payment) => payment.Line)
    .flatMap((line) => linkedIds(line.LinkedTxn, 'Invoice'));
  return {
    invoiceIds: uniq([...invoices.map((invoice) => invoice.Id), ...paidIds]),
    paymentIds: payments.map((payment) => payment.Id),
  };
}
