import Stripe from 'stripe';

import { Refusal } from '../../http/refusal.ts';

/**
 * - `unreachable`: no sound answer came, so the call may or may not have taken effect.
 * - `blocked`: the key or the account will not work until a person mends it.
 * - `rejected`: something is wrong with this one call.
 */
type Kind = 'unreachable' | 'blocked' | 'rejected';

/** Its message is for the firm's admins, never for a client. */
export class StripeProblem extends Refusal {
  constructor(
    readonly kind: Kind,
    message: string,
  ) {
    super(409, `stripe_${kind}`, message);
  }
}

const KINDS_BY_STATUS: Record<number, Kind> = {
  400: 'rejected',
  401: 'blocked',
  402: 'rejected',
  403: 'blocked',
  404: 'rejected',
};

export function toProblem(error: unknown): StripeProblem {
  if (error instanceof Stripe.errors.StripeError) {
    const kind = KINDS_BY_STATUS[error.statusCode ?? 0];
    if (kind) return new StripeProblem(kind, `Stripe says: ${reasonOf(error)}`);
  }
  return new StripeProblem('unreachable', 'Stripe did not answer. Try again in a moment.');
}

/** For a `catch`: hands a problem with Stripe back as a value, and throws anything else. */
export function keepProblem(error: unknown): StripeProblem {
  if (error instanceof StripeProblem) return error;
  throw error;
}

/** Without the SDK's request id, or the part of a key that Stripe quotes: it is stored unsealed. */
function reasonOf({ message }: Error): string {
  return message.replace(/^\[req_\w+\] /, '').replaceAll(/\b(rk_(?:live|test)_)[\w*]+/g, '$1…');
}
