import Stripe from 'stripe';
import { z } from 'zod';

import { ask } from './calls.ts';
import { endpointSchema, eventSchema, type EventSubject } from './replies.ts';
import type { FirmContext } from '../../context.ts';
import { malformed } from '../../http/refusal.ts';

export const WEBHOOK_PATH = '/webhooks/stripe';

const TOLERANCE_SECONDS = 300;

const EVENTS: Stripe.WebhookEndpointCreateParams.EnabledEvent[] = [
  'checkout.session.completed',
  'checkout.session.async_payment_succeeded',
  'checkout.session.async_payment_failed',
  'checkout.session.expired',
  'refund.created',
  'refund.updated',
  'refund.failed',
  'charge.dispute.created',
  'charge.dispute.updated',
  'charge.dispute.closed',
];

export function addWebhook(
  context: FirmContext,
  sdk: Stripe,
): Promise<{ id: string; secret: string }> {
  return ask(
    endpointSchema.extend({ secret: z.string() }),
    sdk.webhookEndpoints.create({
      url: webhookUrl(context),
      description: 'Feenote',
      enabled_events: EVENTS,
      api_version: Stripe.API_VERSION,
    }),
  );
}

/** Goes by the address, which also finds those left by a lost reply or a revoked key. */
export async function removeWebhooks(
  context: FirmContext,
  sdk: Stripe,
  exceptId?: string,
): Promise<void> {
  const listSchema = z.object({ data: z.array(endpointSchema) });
  const { data: endpoints } = await ask(listSchema, sdk.webhookEndpoints.list({ limit: 100 }));
  for (const { id, url } of endpoints) {
    if (url !== webhookUrl(context) || id === exceptId) continue;
    await ask(z.object({ deleted: z.literal(true) }), sdk.webhookEndpoints.del(id));
  }
}

/** Refuses a delivery that Stripe did not sign, or signed too long ago. */
export function readDelivery(
  { body, signature }: { body: Buffer; signature: string },
  secret: string,
  now: Date,
): EventSubject {
  try {
    const event = Stripe.webhooks.constructEvent(
      body,
      signature,
      secret,
      TOLERANCE_SECONDS,
      undefined,
      now.getTime(),
    );
    return eventSchema.parse(event).data.object;
  } catch {
    throw malformed('That is not a freshly signed event from Stripe.');
  }
}

function webhookUrl({ publicUrl, firmId }: FirmContext): string {
  return new URL(`${WEBHOOK_PATH}/${firmId}`, publicUrl).href;
}
