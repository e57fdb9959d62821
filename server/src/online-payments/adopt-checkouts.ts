import { TZDate } from '@date-fns/tz';
import { totalAmount } from '@feenote/domain/billing/amounts';
import { localDay } from '@feenote/domain/days';
import { fromUnixTime } from 'date-fns/fromUnixTime';

import { flagCheckout } from './check-schedule.ts';
import { findCheckoutOf } from './checkout-queries.ts';
import type { StripeContext } from './connection.ts';
import { fromStripeAmount } from './stripe/amounts.ts';
import { expireSession, getSession, listRefunds } from './stripe/calls.ts';
import { checkoutStatus, isRefundInForce } from './stripe/outcomes.ts';
import { listPortalSessions, type PortalSession } from './stripe/portal-sessions.ts';
import type { Session } from './stripe/replies.ts';
import { findUnfinishedSince, finishFollowUp } from '../backups/follow-ups.ts';
import type { FirmContext } from '../context.ts';
import { firmFormats } from '../firm/formats.ts';
import { getFirm } from '../firm/queries.ts';
import { isIssued } from '../invoices/queries.ts';
import { inTurn } from '../jobs/in-turn.ts';
import { queueMailToAdmins } from '../mail/queue.ts';

interface UnplacedPayment {
  providerId: string;
  amount: number;
  at: Date;
}

/** After a restore, takes back the checkouts made since the backup, which only Stripe still knows. */
export async function adoptLostCheckouts(context: StripeContext): Promise<void> {
  const since = findUnfinishedSince(context, 'checkoutsAdopted');
  if (!since) return;

  const unplaced: UnplacedPayment[] = [];
  for (const listed of await listPortalSessions(context.sdk, since)) {
    const payment = await inTurn(listed.invoiceId, () => adopt(context, listed));
    if (payment) unplaced.push(payment);
  }

  context.database.transaction(() => {
    // "Sync now" can run beside the periodic check.
    if (!findUnfinishedSince(context, 'checkoutsAdopted')) return;
    if (unplaced.length > 0) mailUnplaced(context, unplaced);
    finishFollowUp(context, 'checkoutsAdopted');
  });
}

/** If its invoice was lost too, returns the payment, less what has been refunded. */
async function adopt(
  context: StripeContext,
  listed: PortalSession,
): Promise<UnplacedPayment | null> {
  if (findCheckoutOf(context, { id: listed.sessionId })) return null;
  const session = await closeIfOpen(context, listed.sessionId);
  const intent = session.payment_intent;
  if (!intent || checkoutStatus(session) === 'closed') return null;

  const { currency } = getFirm(context);
  if (isIssued(context, listed.invoiceId)) {
    insertForSettling(context, listed, fromStripeAmount(session.amount_total, currency));
    return null;
  }

  const refunds = await listRefunds(context.sdk, { payment_intent: intent.id });
  const kept = session.amount_total - totalAmount(refunds.filter(isRefundInForce));
  const amount = fromStripeAmount(kept, currency);
  return kept > 0 ? { providerId: intent.id, amount, at: fromUnixTime(intent.created) } : null;
}

async function closeIfOpen({ sdk }: StripeContext, sessionId: string): Promise<Session> {
  const session = await getSession(sdk, sessionId);
  return session.status === 'open' ? expireSession(sdk, sessionId) : session;
}

/** It goes in as closed, since the invoice may have another under way. Settling finds it paid. */
function insertForSettling(context: StripeContext, listed: PortalSession, amount: number): void {
  const { database, clock, firmId, connection } = context;
  database.transaction(() => {
    database.run(
      `INSERT INTO checkouts (sessionId, firmId, invoiceId, accountId, amount, status, expiresAt)
       VALUES (:sessionId, :firmId, :invoiceId, :accountId, :amount, 'closed', :now)`,
      { ...listed, firmId, accountId: connection.accountId, amount, now: clock().toISOString() },
    );
    flagCheckout(context, listed.sessionId);
  });
}

function mailUnplaced(context: FirmContext, payments: UnplacedPayment[]): void {
  const { timeZone } = getFirm(context);
  const { money, day } = firmFormats(context);
  const paragraphs = [
    'Feenote was restored from a backup. Clients made these card payments for invoices that ' +
      'were finalized after it, so they could not be recorded. Any refund is already deducted:',
    ...payments.map(({ providerId, amount, at }) => {
      const paidOn = localDay(new TZDate(at, timeZone));
      return `${money(amount)} on ${day(paidOn)}, reference ${providerId}`;
    }),
    'Your Stripe Dashboard shows the invoice number under each reference. Finalize that invoice ' +
      'again, and record the payment on it.',
  ];
  queueMailToAdmins(context, {}, { subject: 'Card payments to record again', paragraphs });
}
