import path from 'node:path';

import { getUnixTime } from 'date-fns/getUnixTime';

import { ApiError, noSuch } from './errors.ts';
import { newObject, type Session, type StripeObject } from './state.ts';
import type { World } from './world.ts';

/** A session runs out when it is next looked at, since the dev clock can jump. */
export function getSession(world: World, id: string, among = world.state.sessions): Session {
  const session = among.find((each) => each.id === id);
  if (!session) throw noSuch('checkout.session', id);
  const hasRunOut = session.status === 'open' && session.expires_at <= getUnixTime(world.clock());
  if (hasRunOut) expireSession(world, session);
  return session;
}

export function sessionAt(world: World, checkoutUrl: string): Session {
  return getSession(world, path.posix.basename(checkoutUrl));
}

/** With its PaymentIntent as an id, which is how Stripe sends it unless asked to expand it. */
export function collapsed(session: Session): StripeObject & { payment_intent: string | null } {
  return { ...session, payment_intent: session.payment_intent?.id ?? null };
}

export function expireSession(world: World, session: Session): void {
  checkOpen(session);
  change(world, session, 'expired', { status: 'expired', url: null });
}

export function paySession(world: World, session: Session, at = world.clock()): void {
  checkOpen(session);
  const payment_intent = { ...newObject('payment_intent', session, at), status: 'succeeded' };
  change(world, session, 'completed', {
    status: 'complete',
    url: null,
    payment_status: 'paid',
    payment_intent,
  });
}

/** The page stays payable. */
export function declineCard(world: World, session: Session): void {
  checkOpen(session);
  const intent = newObject('payment_intent', session, world.clock());
  session.payment_intent = { ...intent, status: 'requires_payment_method' };
  world.save();
}

/** Finishes the page with a method whose money arrives later, if at all. */
export function startDebit(world: World, session: Session): void {
  checkOpen(session);
  const intent = newObject('payment_intent', session, world.clock());
  change(world, session, 'completed', {
    status: 'complete',
    url: null,
    payment_intent: { ...intent, status: 'processing' },
  });
}

export function endDebit(world: World, session: Session, outcome: 'succeeded' | 'failed'): void {
  if (session.payment_intent?.status !== 'processing') throw new Error('No debit is under way.');
  const isPaid = outcome === 'succeeded';
  session.payment_intent.status = isPaid ? 'succeeded' : 'requires_payment_method';
  change(world, session, `async_payment_${outcome}`, {
    payment_status: isPaid ? 'paid' : 'unpaid',
  });
}

function checkOpen({ status }: Session): void {
  if (status !== 'open') throw new ApiError(400, `This Checkout Session is ${status}, not open.`);
}

function change(world: World, session: Session, event: string, changes: Partial<Session>): void {
  Object.assign(session, changes);
  world.save();
  world.webhooks.announce(`checkout.session.${event}`, collapsed(session));
}
