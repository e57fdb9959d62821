import type { Payment } from '@feenote/domain/api/payments';
import { totalAmount } from '@feenote/domain/billing/amounts';

import { StripeProblem } from './problem.ts';
import type { Account, Dispute, Refund, Session } from './replies.ts';

// What Stripe's statuses mean for the books.

export type CheckoutStatus = 'open' | 'processing' | 'paid' | 'closed';

export function checkoutStatus({
  status,
  payment_status,
  payment_intent,
}: Session): CheckoutStatus {
  if (payment_status === 'paid') return 'paid';
  if (status === 'open') return 'open';
  if (status === 'expired' || !payment_intent) return 'closed';
  const hasFailed = ['requires_payment_method', 'canceled'].includes(payment_intent.status);
  return hasFailed ? 'closed' : 'processing';
}

/** A pending refund counts, since its money can no longer be refunded a second time. */
export function isRefundInForce({ status }: Refund): boolean {
  return status !== 'failed' && status !== 'canceled';
}

export function disputeOutcome(dispute: Dispute): NonNullable<Payment['dispute']> {
  switch (dispute.status) {
    case 'lost':
      return 'lost';
    case 'won':
    case 'warning_closed':
      return 'won';
    case 'prevented':
      // The card network either turned it away, or ended it by giving the money back.
      return totalAmount(dispute.balance_transactions) < 0 ? 'lost' : 'won';
    default:
      return 'open';
  }
}

export function checkCanCharge(account: Account): void {
  if (account.canCharge) return;
  throw new StripeProblem(
    'blocked',
    'Stripe does not let this account take payments. Its Dashboard says what is missing.',
  );
}
