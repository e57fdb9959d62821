import { setImmediate as letRequestsIn } from 'node:timers/promises';

import { pick } from 'es-toolkit';

import type { BatchContext } from './context.ts';
import { followCustomer } from './follow-customer.ts';
import { findCustomerLink } from './links.ts';
import { placeCustomer, updateCustomer } from './place-customer.ts';
import { findClientBasics, getClient } from '../../clients/queries.ts';
import type { Finding } from '../problems/causes.ts';
import { clientRefused } from '../problems/client-findings.ts';
import { saveFindings } from '../problems/findings.ts';
import { listProblemsOf } from '../problems/queries.ts';
import { keepRefusal } from '../providers/books-error.ts';
import type { OurCustomer } from '../providers/records.ts';
import { dequeue, hasWaitingInvoices } from '../queue/batches.ts';

/** A client that was deleted here stays in the books. */
export async function syncClients(context: BatchContext, clientIds: string[]): Promise<void> {
  for (const clientId of clientIds) {
    if (findClientBasics(context, clientId)) await syncClient(context, clientId);
    dequeue(context, clientId);
    // Clients that are in step need no call, so nothing else would give way.
    await letRequestsIn();
  }
}

/** For an invoice that needs its client in the books now. One that waits for a person is left. */
export async function bringClientAlong(context: BatchContext, clientId: string): Promise<void> {
  if (findCustomerLink(context, clientId) || listProblemsOf(context, clientId).length > 0) return;
  await syncClient(context, clientId);
}

async function syncClient(context: BatchContext, clientId: string): Promise<void> {
  const findings = await sendClient(context, clientId);
  if (!findClientBasics(context, clientId)) return;
  saveFindings(context, { clientId, invoiceId: null }, findings);
}

async function sendClient(context: BatchContext, clientId: string): Promise<Finding[]> {
  const details = pick(getClient(context, clientId), ['name', 'code', 'email', 'phone', 'address']);
  const customer = { ...details, marker: clientId };
  try {
    const doubts = await ensureCustomer(context, customer);
    if (doubts.length === 0) await updateCustomer(context, customer).catch(ignoreIfInactive);
    return doubts;
  } catch (error) {
    return [clientRefused(keepRefusal(error))];
  }
}

async function ensureCustomer(context: BatchContext, ours: OurCustomer): Promise<Finding[]> {
  const clientId = ours.marker;
  if (!findCustomerLink(context, clientId)) return placeCustomer(context, clientId, ours);
  return hasWaitingInvoices(context, clientId) ? followCustomer(context, ours) : [];
}

/** A customer that is gone needs nobody's attention until there is an invoice for it. */
function ignoreIfInactive(error: unknown): void {
  if (!keepRefusal(error).details.isInactive) throw error;
}
