import { randomBytes } from 'node:crypto';

import { getUnixTime } from 'date-fns/getUnixTime';

/** An account in one mode, which sees nothing of any other. */
export interface Owner {
  account: string;
  livemode: boolean;
}

export interface StripeObject extends Owner {
  id: string;
  object: string;
  created: number;
}

export interface Session extends StripeObject {
  url: string | null;
  status: 'open' | 'complete' | 'expired';
  payment_status: 'unpaid' | 'paid';
  payment_intent: (StripeObject & { status: string }) | null;
  amount_total: number;
  currency: string;
  expires_at: number;
  success_url: string;
  cancel_url?: string;
  productName: string;
}

interface Movement extends StripeObject {
  payment_intent: string;
  amount: number;
  status: string;
}

export interface Refund extends Movement {
  metadata: Record<string, string>;
}

export interface Dispute extends Movement {
  balance_transactions: { amount: number }[];
}

export interface Endpoint extends StripeObject {
  url: string;
  enabled_events: string[];
  secret: string;
}

/** Lists hold the newest first, as Stripe's do. */
export interface State {
  sessions: Session[];
  refunds: Refund[];
  disputes: Dispute[];
  endpoints: Endpoint[];
  revokedKeys: string[];
  chargesEnabled: boolean;
  /** By account and idempotency key. */
  replies: Record<string, { request: string; status: number; body: string; at: string }>;
}

export function randomId(prefix: string): string {
  return `${prefix}_${randomBytes(12).toString('hex')}`;
}

const ID_PREFIXES = {
  'checkout.session': 'cs',
  payment_intent: 'pi',
  refund: 're',
  dispute: 'du',
  webhook_endpoint: 'we',
  event: 'evt',
};

export function newObject(
  object: keyof typeof ID_PREFIXES,
  { account, livemode }: Owner,
  at: Date,
): StripeObject {
  return { id: randomId(ID_PREFIXES[object]), object, account, livemode, created: getUnixTime(at) };
}

export function ownedBy<Item extends Owner>(owner: Owner, items: Item[]): Item[] {
  return items.filter((item) => item.account === owner.account && item.livemode === owner.livemode);
}

export function emptyState(): State {
  return {
    sessions: [],
    refunds: [],
    disputes: [],
    endpoints: [],
    revokedKeys: [],
    chargesEnabled: true,
    replies: {},
  };
}
