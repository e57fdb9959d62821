import { totalAmount } from '@feenote/domain/billing/amounts';
import { z } from 'zod';

import { ApiError, noSuch, readParameters } from './errors.ts';
import { type Dispute, newObject, type Refund, type Session } from './state.ts';
import type { World } from './world.ts';

// What can happen to money once it has been taken.

const KEPT_STATUSES = ['won', 'warning_closed'];
const CLOSED_STATUSES = [...KEPT_STATUSES, 'lost', 'prevented'];

const refundParametersSchema = z.strictObject({
  payment_intent: z.string(),
  amount: z.coerce.number().int().positive().optional(),
  metadata: z.record(z.string(), z.string()).default({}),
});

export function amountLeft({ state }: World, intentId: string): number {
  const refunds = state.refunds.filter(
    (refund) => refund.payment_intent === intentId && refund.status !== 'failed',
  );
  return getPaidSession(state.sessions, intentId).amount_total - totalAmount(refunds);
}

/** Without an amount, refunds all that is left. */
export function refundCharge(
  world: World,
  parameters: unknown,
  among = world.state.sessions,
): Refund {
  const fields = readParameters(refundParametersSchema, parameters);
  const session = getPaidSession(among, fields.payment_intent);
  const amount = fields.amount ?? amountLeft(world, fields.payment_intent);
  checkRefundable(world, fields.payment_intent, amount);

  const refund = {
    ...newObject('refund', session, world.clock()),
    ...fields,
    amount,
    status: 'succeeded',
  };
  world.state.refunds.unshift(refund);
  world.save();
  world.webhooks.announce('refund.created', refund);
  return refund;
}

export function failRefund(world: World, refund: Refund): void {
  refund.status = 'failed';
  world.save();
  world.webhooks.announce('refund.failed', refund);
}

export function findDispute({ state }: World, intentId: string): Dispute | undefined {
  return state.disputes.find((dispute) => dispute.payment_intent === intentId);
}

/** Moves a payment's dispute to a status. If it has none, opens one for all that is left. */
export function setDispute(world: World, intentId: string, status: string): Dispute {
  const dispute = findDispute(world, intentId) ?? openDispute(world, intentId);
  const isWithdrawn = status !== 'won' && !status.startsWith('warning_');
  dispute.status = status;
  dispute.balance_transactions = isWithdrawn ? [{ amount: -dispute.amount }] : [];
  world.save();
  const event = CLOSED_STATUSES.includes(status) ? 'closed' : 'updated';
  world.webhooks.announce(`charge.dispute.${event}`, dispute);
  return dispute;
}

function openDispute(world: World, intentId: string): Dispute {
  const session = getPaidSession(world.state.sessions, intentId);
  const dispute = {
    ...newObject('dispute', session, world.clock()),
    payment_intent: intentId,
    // A bank can dispute a payment that was refunded already.
    amount: amountLeft(world, intentId) || session.amount_total,
    status: 'needs_response',
    balance_transactions: [],
  };
  world.state.disputes.unshift(dispute);
  world.webhooks.announce('charge.dispute.created', dispute);
  return dispute;
}

function checkRefundable(world: World, intentId: string, amount: number): void {
  const dispute = findDispute(world, intentId);
  if (dispute && !KEPT_STATUSES.includes(dispute.status)) {
    throw new ApiError(400, 'This charge has been charged back.', { code: 'charge_disputed' });
  }
  const left = amountLeft(world, intentId);
  if (left === 0) {
    throw new ApiError(400, 'This charge has already been refunded.', {
      code: 'charge_already_refunded',
    });
  }
  if (amount > left) {
    throw new ApiError(400, 'The amount is greater than the unrefunded amount.', {
      param: 'amount',
    });
  }
}

function getPaidSession(sessions: Session[], intentId: string): Session {
  const session = sessions.find((each) => each.payment_intent?.id === intentId);
  if (session?.payment_status !== 'paid') throw noSuch('payment_intent', intentId);
  return session;
}
