import type { Routes } from '@feenote/server/http/routes';
import { z } from 'zod';

import type { DevControls } from '../dev-controls.ts';
import { refundCharge, setDispute } from '../stand-ins/stripe/charges.ts';
import { DELIVERY_MODES } from '../stand-ins/stripe/webhooks.ts';

const actionSchema = z.enum(['refund', 'needs_response', 'won', 'lost']);
export type PaymentAction = z.infer<typeof actionSchema>;

export function stripeFormRoutes(routes: Routes, controls: DevControls): void {
  routes.post('/forms/stripe/webhooks', {
    schema: { body: z.object({ mode: z.enum(DELIVERY_MODES) }) },
    handler: async ({ body }, reply) => {
      await controls.stripe.webhooks.setMode(body.mode);
      return reply.redirect('/dev#stripe', 303);
    },
  });

  routes.post('/forms/stripe/payments/:id', {
    schema: { params: z.object({ id: z.string() }), body: z.object({ action: actionSchema }) },
    handler: async ({ params, body }, reply) => {
      const { stripe } = controls;
      if (body.action === 'refund') refundCharge(stripe, { payment_intent: params.id });
      else setDispute(stripe, params.id, body.action);
      await stripe.webhooks.delivered();
      return reply.redirect('/dev#stripe', 303);
    },
  });
}
