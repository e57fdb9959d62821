import { NIL, v5 } from 'uuid';

import type { BatchContext } from './context.ts';
import { findLatestAccountingRef, getCustomerId, isCustomerLinked } from './links.ts';
import { digestOf, linkCustomer, placeCustomer } from './place-customer.ts';
import type { Finding } from '../problems/causes.ts';
import { customerGone } from '../problems/client-findings.ts';
import { answerTo } from '../problems/findings.ts';
import type { OurCustomer } from '../providers/records.ts';
import { wakeInvoicesOf } from '../queue/batches.ts';

export async function isCustomerGone(context: BatchContext, clientId: string): Promise<boolean> {
  const customerId = getCustomerId(context, clientId);
  return (await context.company.traceCustomer(customerId)) !== customerId;
}

/**
 * For a client whose customer has stopped taking invoices. A merge is followed unasked, but only an
 * admin has an archived customer replaced.
 */
export async function followCustomer(context: BatchContext, ours: OurCustomer): Promise<Finding[]> {
  const clientId = ours.marker;
  const formerId = getCustomerId(context, clientId);
  const customerId =
    (await context.company.traceCustomer(formerId)) ?? (await traceByInvoice(context, clientId));

  if (customerId === formerId) {
    wakeInvoicesOf(context, clientId);
    return [];
  }
  if (customerId && !isCustomerLinked(context, customerId)) {
    // As if our details had been sent, so that the customer keeps those that the bookkeeper chose.
    linkCustomer(context, clientId, { customerId, digest: digestOf(ours) });
    return [];
  }

  const gone = customerGone(context, formerId);
  if (answerTo(context, clientId, gone) !== 'sendAgain') return [gone];
  // The former customer keeps its marker, and Xero allows no two alike.
  return placeCustomer(context, clientId, { ...ours, marker: v5(clientId + formerId, NIL) });
}

/** A merge moves the invoices to the customer that stays. */
async function traceByInvoice(context: BatchContext, clientId: string): Promise<string | null> {
  const booksId = findLatestAccountingRef(context, clientId);
  if (!booksId) return null;

  const [invoice] = await context.company.readInvoices([booksId]);
  return invoice?.customerId ? context.company.traceCustomer(invoice.customerId) : null;
}
