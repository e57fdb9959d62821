import { fromUnixTime } from 'date-fns/fromUnixTime';

import type { FirmContext } from '../context.ts';
import { bookNextCheck, cancelNextCheck } from './check-schedule.ts';
import { type Checkout, getCheckout, updateCheckout } from './checkout-queries.ts';
import { type StripeContext, tryStripe } from './connection.ts';
import { recordCharge, recordDisputes, recordRefund } from './ledger.ts';
import { mailReceipt } from './letters.ts';
import { inTurn } from '../jobs/in-turn.ts';
import { toStripeAmount } from './stripe/amounts.ts';
import { expireSession, getSession, listDisputes, listRefunds } from './stripe/calls.ts';
import { checkoutStatus } from './stripe/outcomes.ts';
import { keepProblem, StripeProblem } from './stripe/problem.ts';
import type { Session } from './stripe/replies.ts';
import { getFirm } from '../firm/queries.ts';
import { getInvoiceSummary } from '../invoices/queries.ts';
import { waitBriefly } from '../jobs/wait-briefly.ts';
import { findProviderPayment } from '../payments/queries.ts';

/**
 * The one way in which a checkout reaches the books, whatever prompted it: ask Stripe how things
 * stand now, and record the difference. Call it in the invoice's turn.
 */
export async function settleCheckout(
  context: StripeContext,
  sessionId: string,
  { mustClose = false } = {},
): Promise<Session> {
  bookNextCheck(context, sessionId);
  const checkout = getCheckout(context, sessionId);
  let session = await getSession(context.sdk, sessionId);
  if (session.status === 'open' && (mustClose || isOutdated(context, checkout))) {
    session = await closeSession(context, sessionId);
  }
  recordSession(context, checkout, session);

  const status = checkoutStatus(session);
  if (session.payment_intent) await settleReversals(context, session.payment_intent.id);
  if (status === 'paid' || status === 'closed') cancelNextCheck(context, sessionId);
  return session;
}

export function trySettling(
  context: FirmContext,
  { invoiceId, sessionId }: Checkout,
): Promise<StripeProblem | undefined> {
  return tryStripe(context, (connected) =>
    inTurn(invoiceId, () => settleCheckout(connected, sessionId)),
  );
}

/** For a request that a payer is waiting on. If Stripe is slow, the work goes on without them. */
export async function settleBriefly(context: FirmContext, checkout: Checkout): Promise<void> {
  await waitBriefly(context, trySettling(context, checkout));
}

function isOutdated(context: FirmContext, { invoiceId, amount }: Checkout): boolean {
  return getInvoiceSummary(context, invoiceId).balance !== amount;
}

async function closeSession({ sdk }: StripeContext, sessionId: string): Promise<Session> {
  try {
    return await expireSession(sdk, sessionId);
  } catch (error) {
    if (keepProblem(error).kind !== 'rejected') throw error;
    // It may have been paid a moment ago.
    const session = await getSession(sdk, sessionId);
    if (session.status === 'open') throw error;
    return session;
  }
}

function recordSession(context: FirmContext, checkout: Checkout, session: Session): void {
  const status = checkoutStatus(session);
  if (status === checkout.status || checkout.status === 'paid') return;

  const intent = session.payment_intent;
  if (status === 'paid' && !isAsAsked(context, checkout, session)) {
    throw mismatch(context, checkout);
  }

  context.database.transaction(() => {
    updateCheckout(context, { ...checkout, status, paymentIntentId: intent?.id ?? null });
    if (status !== 'paid' || !intent) return;

    const payment = recordCharge(context, {
      invoiceId: checkout.invoiceId,
      providerId: intent.id,
      stripeAmount: session.amount_total,
      at: fromUnixTime(intent.created),
    });
    // Only a checkout that was adopted after a restore goes from closed to paid.
    mailReceipt(context, payment, { isAfterRestore: checkout.status === 'closed' });
  });
}

function isAsAsked(context: FirmContext, { amount }: Checkout, session: Session): boolean {
  const { currency } = getFirm(context);
  return (
    session.payment_intent !== null &&
    session.amount_total === toStripeAmount(amount, currency) &&
    session.currency === currency.toLowerCase() &&
    session.livemode === !context.stripe.testMode
  );
}

function mismatch(context: FirmContext, { invoiceId }: Checkout): StripeProblem {
  const { number } = getInvoiceSummary(context, invoiceId);
  return new StripeProblem(
    'rejected',
    `Stripe’s payment for invoice ${number} is not what was asked for, so it was not recorded.`,
  );
}

async function settleReversals(context: StripeContext, paymentIntentId: string): Promise<void> {
  const payment = findProviderPayment(context, paymentIntentId);
  if (!payment) return;

  const filter = { payment_intent: paymentIntentId };
  const [refunds, disputes] = await Promise.all([
    listRefunds(context.sdk, filter),
    listDisputes(context.sdk, filter),
  ]);
  for (const refund of refunds.toReversed()) recordRefund(context, payment, refund);
  recordDisputes(context, payment, disputes);
}
