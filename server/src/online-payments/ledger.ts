import type { Payment } from '@feenote/domain/api/payments';
import { fromUnixTime } from 'date-fns/fromUnixTime';

import { logActivity } from '../activity/queries.ts';
import type { FirmContext } from '../context.ts';
import { mailDisputeNews, mailRefundFailed } from './letters.ts';
import { fromStripeAmount } from './stripe/amounts.ts';
import { disputeOutcome, isRefundInForce } from './stripe/outcomes.ts';
import type { Dispute, Refund } from './stripe/replies.ts';
import { newId } from '../database/ids.ts';
import { getFirm } from '../firm/queries.ts';
import { firmToday } from '../firm/today.ts';
import {
  deletePaymentRow,
  findProviderPayment,
  getPayment,
  insertPayment,
  listPaymentsOfInvoice,
  updateDispute,
} from '../payments/queries.ts';
import { recountInvoice } from '../payments/recount-invoice.ts';

// Writes what Stripe reports into the payments: one row for each of its objects that moved money.

interface Movement extends Partial<Pick<Payment, 'reversesId' | 'reversal'>> {
  invoiceId: string;
  providerId: string;
  stripeAmount: number;
  at: Date;
}

export function recordCharge(context: FirmContext, charge: Movement): Payment {
  const payment = addRow(context, charge);
  logActivity(context, 'created', 'payment', payment.id);
  return payment;
}

export function removeCharge(context: FirmContext, payment: Payment): void {
  for (const row of listPaymentsOfInvoice(context, payment.invoiceId)) {
    if (row.reversesId === payment.id) removeRow(context, row);
  }
  removeRow(context, payment);
  logActivity(context, 'deleted', 'payment', payment.id);
}

export function recordRefund(context: FirmContext, payment: Payment, refund: Refund): void {
  context.database.transaction(() => {
    const row = findProviderPayment(context, refund.id);
    if (isRefundInForce(refund) && !row) {
      const at = fromUnixTime(refund.created);
      addRow(context, { ...reversalOf(payment, refund), reversal: 'refund', at });
      logActivity(context, 'refunded', 'payment', payment.id);
    } else if (!isRefundInForce(refund) && row) {
      removeRow(context, row);
      logActivity(context, 'updated', 'payment', payment.id);
      mailRefundFailed(context, row);
    }
  });
}

/** Takes all of a payment's disputes, since the payment shows the most pressing of them. */
export function recordDisputes(context: FirmContext, payment: Payment, disputes: Dispute[]): void {
  context.database.transaction(() => {
    for (const dispute of disputes) recordChargeback(context, payment, dispute);

    const outcomes = disputes.map(disputeOutcome);
    const outcome = (['open', 'lost', 'won'] as const).find((each) => outcomes.includes(each));
    if (!outcome || outcome === payment.dispute) return;
    updateDispute(context, { id: payment.id, dispute: outcome });
    logActivity(context, outcome === 'open' ? 'disputed' : 'updated', 'payment', payment.id);
    mailDisputeNews(context, payment, outcome);
  });
}

function recordChargeback(context: FirmContext, payment: Payment, dispute: Dispute): void {
  const row = findProviderPayment(context, dispute.id);
  const isLost = disputeOutcome(dispute) === 'lost';
  if (isLost && !row) {
    addRow(context, { ...reversalOf(payment, dispute), reversal: 'dispute', at: context.clock() });
  } else if (!isLost && row) {
    removeRow(context, row);
  }
}

function reversalOf({ id, invoiceId }: Payment, cause: Refund | Dispute): Omit<Movement, 'at'> {
  return { invoiceId, reversesId: id, providerId: cause.id, stripeAmount: -cause.amount };
}

function addRow(context: FirmContext, { stripeAmount, at, ...movement }: Movement): Payment {
  const id = newId();
  insertPayment(context, {
    ...movement,
    id,
    amount: fromStripeAmount(stripeAmount, getFirm(context).currency),
    date: firmToday({ ...context, clock: () => at }),
    method: 'online',
    reference: context.stripe.testMode ? 'Test mode' : '',
    origin: 'stripe',
  });
  recountInvoice(context, movement.invoiceId);
  return getPayment(context, id);
}

function removeRow(context: FirmContext, { id, invoiceId }: Payment): void {
  deletePaymentRow(context, id);
  recountInvoice(context, invoiceId);
}
