import { setImmediate as letRequestsIn } from 'node:timers/promises';

import type { InvoiceSummary } from '@feenote/domain/api/invoices';
import { partition, zip } from 'es-toolkit';

import { concludeInvoice } from './conclude-invoice.ts';
import { type BatchContext, type Pair, requestIdFor } from './context.ts';
import { isCustomerGone } from './follow-customer.ts';
import { findCustomerLink, saveAccountingRef } from './links.ts';
import { toOurInvoices } from './our-invoice.ts';
import { readSuspects, recognizeInvoice } from './recognize-invoice.ts';
import { bringClientAlong } from './sync-clients.ts';
import type { Finding } from '../problems/causes.ts';
import { invoiceRefused } from '../problems/invoice-findings.ts';
import { BooksError, keepRefusal } from '../providers/books-error.ts';
import { waitForClient } from '../queue/batches.ts';
import { queueClient } from '../queue/enqueue.ts';

/**
 * Gets invoices into the books, and returns those that made it. It looks before it sends, since an
 * earlier try may have gone through, and the books may not refuse a number that is taken.
 */
export async function placeInvoices(
  context: BatchContext,
  invoices: InvoiceSummary[],
): Promise<Pair[]> {
  const ready = await withClientsInBooks(context, invoices);
  if (ready.length === 0) return [];

  const suspects = await readSuspects(context, ready);
  const recognized: Pair[] = [];
  const absent: InvoiceSummary[] = [];
  context.database.transaction(() => {
    for (const ours of ready) {
      const verdict = recognizeInvoice(context, ours, suspects);
      if (!verdict) absent.push(ours);
      else if ('doubt' in verdict) giveUp(context, ours, verdict.doubt);
      else recognized.push(link(context, { ours, ...verdict }));
    }
  });
  return [...recognized, ...(await create(context, absent))];
}

async function withClientsInBooks(
  context: BatchContext,
  invoices: InvoiceSummary[],
): Promise<InvoiceSummary[]> {
  for (const { clientId } of invoices) await bringClientAlong(context, clientId);
  const [ready, waiting] = partition(
    invoices,
    ({ clientId }) => findCustomerLink(context, clientId) !== undefined,
  );
  context.database.transaction(() => {
    for (const { id } of waiting) waitForClient(context, id);
  });
  return ready;
}

async function create(context: BatchContext, invoices: InvoiceSummary[]): Promise<Pair[]> {
  if (invoices.length === 0) return [];
  const request = await toOurInvoices(context, invoices);
  const requestId = requestIdFor(context, request);
  const outcomes = await context.company.createInvoices(request, context.mapping, requestId);
  const made = context.database.transaction(() =>
    zip(invoices, outcomes).flatMap(([ours, theirs]) =>
      theirs instanceof BooksError ? [] : link(context, { ours, theirs }),
    ),
  );
  for (const [ours, outcome] of zip(invoices, outcomes)) {
    if (outcome instanceof BooksError) await noteRefusal(context, ours, keepRefusal(outcome));
  }
  return made;
}

async function noteRefusal(
  context: BatchContext,
  ours: InvoiceSummary,
  refusal: BooksError,
): Promise<void> {
  if (refusal.details.isInactive && (await isCustomerGone(context, ours.clientId))) {
    context.database.transaction(() => {
      waitForClient(context, ours.id);
      queueClient(context, ours.clientId);
    });
  } else {
    giveUp(context, ours, invoiceRefused(refusal));
    // A whole batch can be refused, and each of these waits for the disk.
    await letRequestsIn();
  }
}

function link(context: BatchContext, pair: Pair): Pair {
  saveAccountingRef(context, pair.ours.id, pair.theirs.id);
  return pair;
}

/** The books lose nothing by a void invoice that they would not take. */
function giveUp(context: BatchContext, ours: InvoiceSummary, finding: Finding): void {
  concludeInvoice(context, ours, ours.status === 'void' ? [] : [finding]);
}
