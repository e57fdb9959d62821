import type { InvoiceSummary } from '@feenote/domain/api/invoices';
import { addHours } from 'date-fns/addHours';
import { getUnixTime } from 'date-fns/getUnixTime';
import type Stripe from 'stripe';

import { insertCheckout } from './checkout-queries.ts';
import { findStripeConnection, type StripeContext } from './connection.ts';
import { toStripeAmount } from './stripe/amounts.ts';
import { createSession } from './stripe/calls.ts';
import { getFirm } from '../firm/queries.ts';
import { wrongState } from '../http/refusal.ts';
import { getInvoiceSummary } from '../invoices/queries.ts';

export interface WaysBack {
  returnUrl: string;
  cancelUrl: string;
}

/**
 * Makes a page at Stripe for the balance. Its address leaves here only once its row is saved, so a
 * session whose reply was lost, or that is dropped below, is one that nobody can pay.
 */
export async function openCheckout(
  context: StripeContext,
  invoice: InvoiceSummary,
  { returnUrl, cancelUrl }: WaysBack,
): Promise<string> {
  const { accountId } = context.connection;
  const expiry = addHours(context.clock(), 1);
  const session = await createSession(context.sdk, {
    ...orderFor(invoice, getFirm(context).currency),
    success_url: returnUrl,
    cancel_url: cancelUrl,
    expires_at: getUnixTime(expiry),
  });

  const isStillWanted =
    getInvoiceSummary(context, invoice.id).balance === invoice.balance &&
    findStripeConnection(context)?.accountId === accountId;
  if (!isStillWanted) throw wrongState('changed', 'This invoice has just changed. Open it again.');

  insertCheckout(context, {
    sessionId: session.id,
    invoiceId: invoice.id,
    accountId,
    amount: invoice.balance,
    expiresAt: expiry.toISOString(),
  });
  return session.url;
}

/** The case and the client are confidential, so Stripe gets only the invoice's number and id. */
function orderFor(
  { id, number, balance }: InvoiceSummary,
  currency: string,
): Stripe.Checkout.SessionCreateParams {
  const name = `Invoice ${number}`;
  const price = {
    currency: currency.toLowerCase(),
    unit_amount: toStripeAmount(balance, currency),
    product_data: { name },
  };
  return {
    mode: 'payment',
    line_items: [{ quantity: 1, price_data: price }],
    allowed_payment_method_types: ['card'],
    adaptive_pricing: { enabled: false },
    client_reference_id: id,
    payment_intent_data: { description: name, metadata: { feenote_invoice: id } },
  };
}
