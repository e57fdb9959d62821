import { secondsInDay, secondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import { ApiError, readParameters } from './errors.ts';
import { newObject, type Owner, type Session } from './state.ts';
import type { World } from './world.ts';

const SMALLEST_CHARGE = 30;
const LARGEST_CHARGE = 99_999_999;

const integer = z.coerce.number().int().min(0);
const metadata = z.record(z.string().max(40), z.string().max(500)).optional();

const lineSchema = z.strictObject({
  quantity: integer,
  price_data: z.strictObject({
    currency: z.string().regex(/^[a-z]{3}$/),
    unit_amount: integer,
    product_data: z.strictObject({ name: z.string().min(1) }),
  }),
});

const parametersSchema = z.strictObject({
  mode: z.literal('payment'),
  line_items: z.tuple([lineSchema]),
  success_url: z.url(),
  cancel_url: z.url().optional(),
  expires_at: integer.optional(),
  allowed_payment_method_types: z.array(z.string()).optional(),
  adaptive_pricing: z.strictObject({ enabled: z.stringbool() }).optional(),
  client_reference_id: z.string().max(200).optional(),
  metadata,
  payment_intent_data: z.strictObject({ description: z.string().optional(), metadata }).optional(),
});

export function createSession(world: World, owner: Owner, parameters: unknown): Session {
  const fields = readParameters(parametersSchema, parameters);
  const [{ quantity, price_data: price }] = fields.line_items;
  const base = newObject('checkout.session', owner, world.clock());
  const session: Session = {
    ...base,
    url: new URL(`/dev/checkout/${base.id}`, world.publicUrl).href,
    status: 'open',
    payment_status: 'unpaid',
    payment_intent: null,
    amount_total: quantity * price.unit_amount,
    currency: price.currency,
    expires_at: fields.expires_at ?? base.created + secondsInDay,
    success_url: fields.success_url,
    cancel_url: fields.cancel_url,
    productName: price.product_data.name,
  };
  checkLimits(session);
  world.state.sessions.unshift(session);
  return session;
}

function checkLimits({ amount_total, created, expires_at }: Session): void {
  if (amount_total < SMALLEST_CHARGE) {
    throw new ApiError(400, 'The total amount due is too small.', { code: 'amount_too_small' });
  }
  if (amount_total > LARGEST_CHARGE) {
    throw new ApiError(400, 'The total amount due is too large.', { code: 'amount_too_large' });
  }
  const lifetime = expires_at - created;
  if (lifetime < secondsInHour / 2 || lifetime > secondsInDay) {
    throw new ApiError(400, 'A session must last from 30 minutes to 24 hours.', {
      param: 'expires_at',
    });
  }
}
