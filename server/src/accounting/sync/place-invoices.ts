import type { InvoiceSummary } from '@feenote/domain/api/invoices';
import { partition, zip } from 'es-toolkit';

import { concludeInvoice } from './conclude-invoice.ts';
import { type BatchContext, type Pair, requestIdFor } from './context.ts';
import { findCustomerLink, saveAccountingRef } from './links.ts';
import { toOurInvoice } from './our-invoice.ts';
import { bringClientAlong } from './sync-clients.ts';
import type { Finding } from '../problems/causes.ts';
import { answerTo } from '../problems/findings.ts';
import { invoiceInDoubt, invoiceRefused, numberTaken } from '../problems/invoice-findings.ts';
import { BooksError, keepRefusal } from '../providers/books-error.ts';
import type { BooksInvoice } from '../providers/records.ts';
import { waitForClient } from '../queue/batches.ts';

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

  const found = await context.company.findInvoices(ready.flatMap(({ number }) => number ?? []));
  const [present, absent] = partition(ready, (ours) => underNumberOf(ours, found).length > 0);
  const recognized = context.database.transaction(() =>
    present.flatMap((ours) => recognize(context, ours, underNumberOf(ours, found))),
  );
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

function underNumberOf(ours: InvoiceSummary, found: BooksInvoice[]): BooksInvoice[] {
  return found
    .filter(({ state }) => state !== 'deleted')
    .filter(({ number }) => number.toLowerCase() === ours.number?.toLowerCase());
}

/** A number alone never proves that an invoice is ours. Our marker does, or an admin's word. */
function recognize(context: BatchContext, ours: InvoiceSummary, found: BooksInvoice[]): Pair[] {
  const marked = found.find(({ marker }) => marker === ours.id);
  if (marked) return link(context, ours, marked);

  const twin = found.find(
    ({ marker, state, total }) => marker === null && state === 'live' && total === ours.total,
  );
  if (!twin) return giveUp(context, ours, numberTaken(context));
  const doubt = invoiceInDoubt(context, twin);
  const isSame = answerTo(context, ours.id, doubt) === 'same';
  return isSame ? link(context, ours, twin) : giveUp(context, ours, doubt);
}

async function create(context: BatchContext, invoices: InvoiceSummary[]): Promise<Pair[]> {
  if (invoices.length === 0) return [];
  const request = invoices.map((invoice) => toOurInvoice(context, invoice));
  const requestId = requestIdFor(context, request);
  const outcomes = await context.company.createInvoices(request, context.mapping, requestId);
  return context.database.transaction(() =>
    zip(invoices, outcomes).flatMap(([ours, outcome]) =>
      outcome instanceof BooksError
        ? giveUp(context, ours, invoiceRefused(keepRefusal(outcome)))
        : link(context, ours, outcome),
    ),
  );
}

function link(context: BatchContext, ours: InvoiceSummary, theirs: BooksInvoice): Pair[] {
  saveAccountingRef(context, ours.id, theirs.id);
  return [{ ours, theirs }];
}

/** The books lose nothing by a void invoice that they would not take. */
function giveUp(context: BatchContext, ours: InvoiceSummary, finding: Finding): Pair[] {
  concludeInvoice(context, ours, ours.status === 'void' ? [] : [finding]);
  return [];
}
