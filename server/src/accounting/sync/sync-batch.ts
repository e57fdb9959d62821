import { concludeInvoice } from './conclude-invoice.ts';
import type { BatchContext, SyncContext } from './context.ts';
import { syncClients } from './sync-clients.ts';
import { syncInvoices } from './sync-invoices.ts';
import { getInvoiceSummary } from '../../invoices/queries.ts';
import { invoiceRefused } from '../problems/invoice-findings.ts';
import { BooksError, keepRefusal } from '../providers/books-error.ts';
import { type Batch, postponeBatch, splitBatch, takeBatch } from '../queue/batches.ts';

/** A batch that breaks off keeps its unfinished records, and starts over by looking at the books. */
export async function syncNextBatch(sync: SyncContext): Promise<boolean> {
  const batch = takeBatch(sync, sync.provider.limits.batchSize);
  if (!batch) return false;
  const context = { ...sync, batchId: batch.batchId };
  try {
    if (batch.kind === 'client') await syncClients(context, batch.recordIds);
    else await syncOrSplit(context, batch);
    return true;
  } catch (error) {
    if (!isPause(error)) postponeBatch(context, batch);
    throw error;
  }
}

/** Where the books refuse a whole call, trying the invoices one by one shows which is at fault. */
async function syncOrSplit(context: BatchContext, batch: Batch): Promise<void> {
  const invoices = batch.recordIds.map((id) => getInvoiceSummary(context, id));
  const refusal = await syncInvoices(context, invoices).catch(keepRefusal);
  if (!refusal) return;
  const [first, ...others] = invoices;
  if (first && others.length === 0) concludeInvoice(context, first, [invoiceRefused(refusal)]);
  else splitBatch(context, batch);
}

function isPause(error: unknown): boolean {
  return error instanceof BooksError && error.details.retryAfterSeconds !== undefined;
}
