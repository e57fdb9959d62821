import type { Invoice } from '@feenote/domain/api/invoices';
import type { NewRefund, Payment } from '@feenote/domain/api/payments';

import type { FirmContext, UserContext } from '../context.ts';
import { flagCheckout } from './check-schedule.ts';
import { findCheckoutOf } from './checkout-queries.ts';
import { type StripeContext, withStripe } from './connection.ts';
import { recordRefund } from './ledger.ts';
import { inTurn } from '../jobs/in-turn.ts';
import { toStripeAmount } from './stripe/amounts.ts';
import { createRefund, listRefunds } from './stripe/calls.ts';
import { isRefundInForce } from './stripe/outcomes.ts';
import type { Refund } from './stripe/replies.ts';
import { newId } from '../database/ids.ts';
import { firmFormats } from '../firm/formats.ts';
import { getFirm } from '../firm/queries.ts';
import { brokenRule, wrongState } from '../http/refusal.ts';
import { getInvoice } from '../invoices/queries.ts';
import { getPayment } from '../payments/queries.ts';

export function refundPayment(
  context: UserContext,
  paymentId: string,
  { id = newId(), amount }: NewRefund,
): Promise<Invoice> {
  const payment = getPayment(context, paymentId);
  return inTurn(payment.invoiceId, async () => {
    const refund = await withStripe(context, (connected) =>
      refundOnce(connected, payment, { id, amount }),
    );
    recordRefund(context, payment, refund);
    if (!isRefundInForce(refund)) {
      throw wrongState('refund_failed', 'Stripe could not return the money to the client’s card.');
    }
    return getInvoice(context, payment.invoiceId);
  });
}

/** Looks before it refunds, in case an earlier try went through and its reply was lost. */
async function refundOnce(
  context: StripeContext,
  payment: Payment,
  { id, amount }: Required<NewRefund>,
): Promise<Refund> {
  const { sessionId, paymentIntentId } = getCharge(context, payment);
  const refunds = await listRefunds(context.sdk, { payment_intent: paymentIntentId });
  const earlierTry = refunds.find((refund) => refund.metadata?.feenote_refund === id);
  if (earlierTry) return earlierTry;

  for (const refund of refunds.toReversed()) recordRefund(context, payment, refund);
  checkCanRefund(context, payment, amount);
  // Should this reply be lost too, the periodic check finds the refund.
  flagCheckout(context, sessionId);
  return createRefund(context.sdk, id, {
    payment_intent: paymentIntentId,
    amount: toStripeAmount(amount, getFirm(context).currency),
  });
}

function getCharge(
  context: FirmContext,
  payment: Payment,
): { sessionId: string; paymentIntentId: string } {
  if (payment.origin !== 'stripe' || payment.reversal) {
    throw wrongState('not_online', 'Only a payment made in the portal can be refunded here.');
  }
  const checkout = findCheckoutOf(context, { payment_intent: payment.providerId });
  if (!checkout?.paymentIntentId) {
    throw wrongState('other_account', 'Connect the Stripe account that took this payment first.');
  }
  return { sessionId: checkout.sessionId, paymentIntentId: checkout.paymentIntentId };
}

function checkCanRefund(context: FirmContext, asShown: Payment, amount: number): void {
  const { refundable, dispute } = getPayment(context, asShown.id);
  const { currency } = getFirm(context);
  const left = firmFormats(context).money(refundable);
  if (dispute === 'open' || dispute === 'lost') {
    throw wrongState('disputed', 'A disputed payment cannot be refunded.');
  }
  if (refundable < asShown.refundable) {
    throw wrongState(
      'changed',
      `Another refund of this payment has just come in. ${left} is left.`,
    );
  }
  if (amount > refundable) {
    throw brokenRule('amount', `That is more than the ${left} left to refund.`);
  }
  if (!Number.isInteger(toStripeAmount(amount, currency))) {
    throw brokenRule('amount', `Stripe cannot refund so fine an amount of ${currency}. Round it.`);
  }
}
