import { z } from 'zod';

import type { Parts } from '../context.ts';
import { flagCheckout } from './check-schedule.ts';
import { findCheckoutOf } from './checkout-queries.ts';
import { findStripeConnection, openCredentials } from './connection.ts';
import { settleBriefly } from './settle-checkout.ts';
import { readDelivery, WEBHOOK_PATH } from './stripe/webhooks.ts';
import { notFound } from '../http/refusal.ts';
import { idParams, type Routes } from '../http/routes.ts';

export function webhookRoutes(routes: Routes, parts: Parts): void {
  // The signature covers the exact bytes.
  routes.removeContentTypeParser('application/json');
  routes.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, body, done) => {
    done(null, body);
  });

  routes.post(`${WEBHOOK_PATH}/:id`, {
    schema: {
      summary: 'Take an event that Stripe has signed, for the firm with this id',
      params: idParams,
      headers: z.looseObject({ 'stripe-signature': z.string('The signature is missing.') }),
      body: z.instanceof(Buffer),
      response: { 200: z.object({ received: z.boolean() }) },
    },
    handler: async ({ params, headers, body }) => {
      const context = { ...parts, firmId: params.id };
      const connection = findStripeConnection(context);
      if (!connection) throw notFound('connection');

      const { webhookSecret } = openCredentials(context, connection);
      const delivery = { body, signature: headers['stripe-signature'] };
      const checkout = findCheckoutOf(
        context,
        readDelivery(delivery, webhookSecret, parts.clock()),
      );
      // The firm's other uses of its account send events here too.
      if (checkout) {
        flagCheckout(context, checkout.sessionId);
        await settleBriefly(context, checkout);
      }
      return { received: true };
    },
  });
}
