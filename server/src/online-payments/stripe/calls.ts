import Stripe from 'stripe';
import { z } from 'zod';

import { toProblem } from './problem.ts';
import {
  type Account,
  accountSchema,
  type Dispute,
  disputeSchema,
  type NewSession,
  newSessionSchema,
  type Refund,
  refundSchema,
  type Session,
  sessionSchema,
} from './replies.ts';
import type { Parts } from '../../context.ts';

// Two tries at this length end before the app gives up on the server.
const TIMEOUT_MS = 8_000;
const PAGE = { limit: 100 };
const ALL_PAGES = { limit: 10_000 };

type Filter = Pick<Stripe.RefundListParams, 'payment_intent' | 'created'>;

export function createSdk({ stripe }: Parts, apiKey: string): Stripe {
  return new Stripe(apiKey, {
    ...stripe.address,
    timeout: TIMEOUT_MS,
    maxNetworkRetries: 1,
    telemetry: false,
  });
}

/** Every reply is checked, because the SDK takes a gateway's JSON error page for a success. */
export async function ask<Reply>(schema: z.ZodType<Reply>, call: Promise<unknown>): Promise<Reply> {
  try {
    return schema.parse(await call);
  } catch (error) {
    throw toProblem(error);
  }
}

export function getAccount(sdk: Stripe): Promise<Account> {
  return ask(accountSchema, sdk.accounts.retrieveCurrent());
}

/** Has Stripe name a permission that the key lacks, before a client's payment depends on it. */
export async function tryPermissions(sdk: Stripe): Promise<void> {
  const listSchema = z.object({ object: z.literal('list') });
  const resources = [sdk.checkout.sessions, sdk.paymentIntents, sdk.refunds, sdk.disputes];
  await Promise.all(resources.map((resource) => ask(listSchema, resource.list({ limit: 1 }))));
}

export function createSession(
  sdk: Stripe,
  fields: Stripe.Checkout.SessionCreateParams,
): Promise<NewSession> {
  return ask(newSessionSchema, sdk.checkout.sessions.create(fields));
}

export function getSession(sdk: Stripe, id: string): Promise<Session> {
  return ask(sessionSchema, sdk.checkout.sessions.retrieve(id, { expand: ['payment_intent'] }));
}

export function expireSession(sdk: Stripe, id: string): Promise<Session> {
  return ask(sessionSchema, sdk.checkout.sessions.expire(id, { expand: ['payment_intent'] }));
}

/** The id is also kept on the refund, since Stripe forgets an idempotency key after a day. */
export function createRefund(
  sdk: Stripe,
  id: string,
  fields: Stripe.RefundCreateParams,
): Promise<Refund> {
  const refund = { ...fields, metadata: { feenote_refund: id } };
  return ask(refundSchema, sdk.refunds.create(refund, { idempotencyKey: id }));
}

export function listRefunds(sdk: Stripe, filter: Filter): Promise<Refund[]> {
  const list = sdk.refunds.list({ ...filter, ...PAGE });
  return ask(z.array(refundSchema), list.autoPagingToArray(ALL_PAGES));
}

export function listDisputes(sdk: Stripe, filter: Filter): Promise<Dispute[]> {
  const list = sdk.disputes.list({ ...filter, ...PAGE });
  return ask(z.array(disputeSchema), list.autoPagingToArray(ALL_PAGES));
}
