import type { InvoiceSummary } from '@feenote/domain/api/invoices';
import { partition } from 'es-toolkit';

import { compareInvoice } from './compare-invoice.ts';
import { concludeInvoice } from './conclude-invoice.ts';
import type { BatchContext, Pair, Standing } from './context.ts';
import { matchPayments } from './match-payments.ts';
import { placeInvoices } from './place-invoices.ts';
import { sendPayments } from './send-payments.ts';
import { hasSomethingToUndo, undoInBooks } from './undo-in-books.ts';

/**
 * Brings invoices in step by comparing both sides, so it is safe to repeat from any point. Each
 * goes through the same steps in order: its client, itself, payments from the books, deletions and
 * its void, and payments to the books.
 */
export async function syncInvoices(
  context: BatchContext,
  invoices: InvoiceSummary[],
): Promise<void> {
  const unlinked = invoices.filter((invoice) => invoice.accountingRef === null);
  const placed = await placeInvoices(context, unlinked);
  const linked = await readLinked(context, invoices);
  const standings = await readStandings(context, [...placed, ...linked]);

  // Undoing takes calls for each invoice. Finishing those one by one keeps their work in a pause.
  const [alone, together] = partition(standings, (each) => hasSomethingToUndo(context, each));
  await finish(context, together);
  for (const standing of alone) await finish(context, [await undoInBooks(context, standing)]);
}

async function readLinked(context: BatchContext, invoices: InvoiceSummary[]): Promise<Pair[]> {
  const ids = invoices.flatMap((invoice) => invoice.accountingRef ?? []);
  if (ids.length === 0) return [];
  const found = await context.company.readInvoices(ids);
  return found.flatMap((theirs) =>
    invoices.filter((ours) => ours.accountingRef === theirs.id).map((ours) => ({ ours, theirs })),
  );
}

async function readStandings(context: BatchContext, pairs: Pair[]): Promise<Standing[]> {
  const paid = pairs.map(({ theirs }) => theirs).filter(({ paymentIds }) => paymentIds.length > 0);
  const payments = paid.length > 0 ? await context.company.readPayments(paid) : [];
  return context.database.transaction(() =>
    pairs.map((pair) => {
      const theirPayments = payments.filter(
        ({ invoiceId, amount }) => invoiceId === pair.theirs.id && amount > 0,
      );
      const doubts = matchPayments(context, pair.ours.id, theirPayments);
      const differences = compareInvoice(context, pair, theirPayments);
      return { ...pair, theirPayments, findings: [...doubts, ...differences] };
    }),
  );
}

async function finish(context: BatchContext, standings: Standing[]): Promise<void> {
  const finished = await sendPayments(context, standings);
  context.database.transaction(() => {
    for (const { ours, findings } of finished) concludeInvoice(context, ours, findings);
  });
}
