import { logActivity } from '../activity/queries.ts';
import type { FirmContext } from '../context.ts';
import { type Checkout, listCheckoutsUnderWay } from './checkout-queries.ts';
import { type StripeContext, tryStripe } from './connection.ts';
import { settleCheckout } from './settle-checkout.ts';
import { inTurn } from '../jobs/in-turn.ts';
import { checkoutStatus } from './stripe/outcomes.ts';
import { keepProblem } from './stripe/problem.ts';
import { removeWebhooks } from './stripe/webhooks.ts';
import { wrongState } from '../http/refusal.ts';
import { deleteIntegration, findConnection } from '../integrations/queries.ts';
import { getInvoiceSummary } from '../invoices/queries.ts';

export function disconnectStripe(context: FirmContext): Promise<void> {
  return inTurn(context.firmId, () => leaveAccount(context));
}

/**
 * Refuses while money could still arrive unseen and waiting would help. A key that no longer works
 * is simply dropped: its checkouts are kept, and settle once that account is connected again.
 */
export async function leaveAccount(context: FirmContext): Promise<void> {
  const problem = await tryStripe(context, async (connected) => {
    await closeCheckouts(connected);
    forgetConnection(context);
    await removeWebhooks(context, connected.sdk).catch(keepProblem);
  });
  if (problem?.kind === 'unreachable') throw problem;
  if (problem) forgetConnection(context);
}

/** Looks again after each one, since a client may have opened another meanwhile. */
async function closeCheckouts(context: StripeContext, triedIds: string[] = []): Promise<void> {
  const checkout = listCheckoutsUnderWay(context).find(
    ({ sessionId }) => !triedIds.includes(sessionId),
  );
  if (!checkout) return;
  try {
    await inTurn(checkout.invoiceId, () => closeCheckout(context, checkout));
  } catch (error) {
    if (keepProblem(error).kind === 'unreachable') throw error;
  }
  await closeCheckouts(context, [...triedIds, checkout.sessionId]);
}

async function closeCheckout(
  context: StripeContext,
  { sessionId, invoiceId }: Checkout,
): Promise<void> {
  const session = await settleCheckout(context, sessionId, { mustClose: true });
  if (checkoutStatus(session) !== 'processing') return;
  const { number } = getInvoiceSummary(context, invoiceId);
  throw wrongState(
    'processing',
    `Stripe is still processing a payment for invoice ${number}. Wait until it is done.`,
  );
}

function forgetConnection(context: FirmContext): void {
  context.database.transaction(() => {
    const wasConnected = findConnection(context, 'payments') !== undefined;
    deleteIntegration(context, 'payments');
    if (wasConnected) logActivity(context, 'disconnected', 'integration', 'payments');
  });
}
