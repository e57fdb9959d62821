import { addHours } from 'date-fns/addHours';
import { getUnixTime } from 'date-fns/getUnixTime';
import { subDays } from 'date-fns/subDays';

import type { FirmContext } from '../context.ts';
import { adoptLostCheckouts } from './adopt-checkouts.ts';
import { flagCheckout, listDueCheckouts } from './check-schedule.ts';
import { findCheckoutOf, hasPaidCheckouts, listCheckoutsUnderWay } from './checkout-queries.ts';
import { findStripeConnection, type StripeContext, tryStripe } from './connection.ts';
import { trySettling } from './settle-checkout.ts';
import { getAccount, listDisputes, listRefunds } from './stripe/calls.ts';
import { checkCanCharge, disputeOutcome, isRefundInForce } from './stripe/outcomes.ts';
import type { Dispute, Refund } from './stripe/replies.ts';
import { markSynced, scheduleSync } from '../integrations/queries.ts';
import { findProviderPayment } from '../payments/queries.ts';

// A refund can fail about a month after it was made.
const DAYS_REFUNDS_CAN_CHANGE = 90;

/** The periodic check, for a firm that has something due. */
export function runDueChecks(context: FirmContext): Promise<void> {
  const connection = findStripeConnection(context);
  const isSyncDue = connection && connection.syncAt <= context.clock().toISOString();
  return isSyncDue ? syncStripe(context) : settleDueCheckouts(context);
}

/** Finds all that webhooks would have told, however long none has come. */
export async function syncStripe(context: FirmContext): Promise<void> {
  const connection = findStripeConnection(context);
  if (!connection) return;
  scheduleSync(context, connection, addHours(context.clock(), 1).toISOString());

  const problem = await tryStripe(context, surveyAccount);
  if (problem?.kind !== 'unreachable') await settleDueCheckouts(context);
}

async function settleDueCheckouts(context: FirmContext): Promise<void> {
  for (const checkout of listDueCheckouts(context)) {
    const problem = await trySettling(context, checkout);
    // Any other problem would meet the remaining checkouts too.
    if (problem && problem.kind !== 'rejected') return;
  }
}

async function surveyAccount(context: StripeContext): Promise<void> {
  const account = await getAccount(context.sdk);
  await adoptLostCheckouts(context);
  const changes = hasPaidCheckouts(context) ? await listUnrecordedChanges(context) : [];
  const changed = changes.flatMap((change) => findCheckoutOf(context, change) ?? []);
  for (const { sessionId } of [...listCheckoutsUnderWay(context), ...changed]) {
    flagCheckout(context, sessionId);
  }
  checkCanCharge(account);
  markSynced(context, { ...context.connection, accountName: account.name });
}

async function listUnrecordedChanges(context: StripeContext): Promise<(Refund | Dispute)[]> {
  const { lastSyncAt } = context.connection;
  const since = lastSyncAt ? getUnixTime(subDays(lastSyncAt, DAYS_REFUNDS_CAN_CHANGE)) : 0;
  const [refunds, disputes] = await Promise.all([
    listRefunds(context.sdk, { created: { gte: since } }),
    // Disputes are few, and one can be decided or overturned at any age.
    listDisputes(context.sdk, {}),
  ]);
  return [
    ...refunds.filter((refund) => !isRefundRecorded(context, refund)),
    ...disputes.filter((dispute) => !isDisputeRecorded(context, dispute)),
  ];
}

function isRefundRecorded(context: FirmContext, refund: Refund): boolean {
  return isRefundInForce(refund) === hasRow(context, refund);
}

function isDisputeRecorded(context: FirmContext, dispute: Dispute): boolean {
  const outcome = disputeOutcome(dispute);
  const payment = findProviderPayment(context, dispute.payment_intent ?? '');
  return payment?.dispute === outcome && hasRow(context, dispute) === (outcome === 'lost');
}

function hasRow(context: FirmContext, { id }: Refund | Dispute): boolean {
  return findProviderPayment(context, id) !== undefined;
}
