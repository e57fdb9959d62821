import type Stripe from 'stripe';

import type { FirmContext } from '../context.ts';
import { mailConnectionBlocked } from './letters.ts';
import { createSdk } from './stripe/calls.ts';
import { keepProblem, StripeProblem } from './stripe/problem.ts';
import { type Connection, findConnection, markFailed } from '../integrations/queries.ts';
import { retryAt } from '../jobs/back-off.ts';

export interface Credentials {
  apiKey: string;
  webhookSecret: string;
}

type StripeConnection = Connection & { accountId: string };

/** Work on the firm's Stripe account. */
export interface StripeContext extends FirmContext {
  connection: StripeConnection;
  sdk: Stripe;
}

/** A connection made in the server's other mode lies idle, so a test card settles nothing real. */
export function findStripeConnection(context: FirmContext): StripeConnection | undefined {
  const connection = findConnection(context, 'payments');
  if (!connection?.accountId || connection.testMode !== context.stripe.testMode) return undefined;
  return { ...connection, accountId: connection.accountId };
}

export function openCredentials({ vault }: FirmContext, connection: Connection): Credentials {
  try {
    return vault.open<Credentials>(connection.credentials);
  } catch {
    throw new StripeProblem(
      'blocked',
      'The server can no longer read the saved key. Connect again.',
    );
  }
}

/** Notes any problem with Stripe on the integration, and throws it on. */
export async function withStripe<Result>(
  context: FirmContext,
  work: (context: StripeContext) => Promise<Result>,
): Promise<Result> {
  const connection = findStripeConnection(context);
  if (!connection) throw new StripeProblem('blocked', 'Connect Stripe in Settings first.');
  try {
    const sdk = createSdk(context, openCredentials(context, connection).apiKey);
    // What Stripe reports is not the doing of whoever happened to ask.
    return await work({ ...context, user: undefined, connection, sdk });
  } catch (error) {
    if (error instanceof StripeProblem) noteProblem(context, connection, error);
    throw error;
  }
}

/** Like `withStripe`, for work that is tried again later anyway. Returns the problem, if any. */
export function tryStripe(
  context: FirmContext,
  work: (context: StripeContext) => Promise<unknown>,
): Promise<StripeProblem | undefined> {
  return withStripe(context, work).then(() => undefined, keepProblem);
}

function noteProblem(
  context: FirmContext,
  used: Connection,
  { kind, message }: StripeProblem,
): void {
  const connection = findStripeConnection(context);
  if (connection?.connectionId !== used.connectionId) return;

  const blocks = kind === 'blocked';
  context.database.transaction(() => {
    markFailed(context, connection, {
      reason: message,
      blocks,
      retryAt: kind === 'unreachable' ? retryAt(context.clock(), connection.failures) : null,
    });
    if (blocks && !connection.blocked) mailConnectionBlocked(context, message);
  });
}
