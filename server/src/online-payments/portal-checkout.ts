import type { InvoiceSummary } from '@feenote/domain/api/invoices';
import { isUnpaid } from '@feenote/domain/billing/invoice-state';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { FirmContext } from '../context.ts';
import { findCheckoutUnderWay } from './checkout-queries.ts';
import { findStripeConnection, type StripeContext, withStripe } from './connection.ts';
import { openCheckout, type WaysBack } from './open-checkout.ts';
import { settleBriefly, settleCheckout } from './settle-checkout.ts';
import { inTurn } from '../jobs/in-turn.ts';
import { isChargeable } from './stripe/amounts.ts';
import { keepProblem } from './stripe/problem.ts';
import { getFirm } from '../firm/queries.ts';
import { type Refusal, wrongState } from '../http/refusal.ts';
import { getInvoiceSummary } from '../invoices/queries.ts';

const MINUTES_TO_PAY = 15;

const REFUSALS = {
  nothing_owed: 'There is nothing left to pay on this invoice.',
  processing: 'A payment for this invoice is being processed. There is no need to pay again.',
  unavailable: 'This invoice cannot be paid by card right now. Please ask us how else to pay.',
  unreachable: 'The card service did not answer. Please try again in a few minutes.',
};

export function cardOffer(
  context: FirmContext,
  invoice: InvoiceSummary,
): 'payable' | 'processing' | 'unavailable' {
  const connection = isUnpaid(invoice) && findStripeConnection(context);
  if (!connection) return 'unavailable';
  if (findCheckoutUnderWay(context, invoice.id)?.status === 'processing') return 'processing';
  const canCharge = !connection.blocked && isChargeable(invoice.balance, getFirm(context).currency);
  return canCharge ? 'payable' : 'unavailable';
}

/** The address of the invoice's one open checkout. Any refusal is worded for the client. */
export async function startCheckout(
  context: FirmContext,
  invoiceId: string,
  waysBack: WaysBack,
): Promise<string> {
  async function start(connected: StripeContext): Promise<string> {
    const openUrl = await resumeCheckout(connected, invoiceId);
    return openUrl ?? openCheckout(connected, getPayableInvoice(context, invoiceId), waysBack);
  }

  try {
    return await inTurn(invoiceId, () => withStripe(context, start));
  } catch (error) {
    throw refusal(keepProblem(error).kind === 'unreachable' ? 'unreachable' : 'unavailable');
  }
}

/** For the return page, since coming back proves nothing. A failure is left to the periodic check. */
export async function settleInvoice(context: FirmContext, invoiceId: string): Promise<void> {
  const checkout = findCheckoutUnderWay(context, invoiceId);
  if (checkout) await settleBriefly(context, checkout);
}

/** Settles the checkout under way, which may have been paid. Gives its address if it still serves. */
async function resumeCheckout(context: StripeContext, invoiceId: string): Promise<string | null> {
  const checkout = findCheckoutUnderWay(context, invoiceId);
  if (!checkout) return null;
  const mustClose = differenceInMinutes(checkout.expiresAt, context.clock()) < MINUTES_TO_PAY;
  const session = await settleCheckout(context, checkout.sessionId, { mustClose });
  return session.status === 'open' ? session.url : null;
}

function getPayableInvoice(context: FirmContext, invoiceId: string): InvoiceSummary {
  const invoice = getInvoiceSummary(context, invoiceId);
  if (!isUnpaid(invoice)) throw refusal('nothing_owed');
  const offer = cardOffer(context, invoice);
  if (offer !== 'payable') throw refusal(offer);
  return invoice;
}

function refusal(code: keyof typeof REFUSALS): Refusal {
  return wrongState(code, REFUSALS[code]);
}
