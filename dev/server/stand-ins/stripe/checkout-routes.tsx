import type { Routes } from '@feenote/server/http/routes';
import { sendPage } from '@feenote/server/pages/send-page';
import { z } from 'zod';

import { CheckoutPage } from './CheckoutPage.tsx';
import { declineCard, getSession, paySession } from './sessions.ts';
import type { World } from './world.ts';

const params = z.object({ id: z.string() });

/** Served by the dev server, so that the page opens on a phone too. */
export function checkoutRoutes(routes: Routes, getWorld: () => World): void {
  routes.get('/checkout/:id', {
    schema: { params },
    handler: (request, reply) =>
      sendPage(reply, <CheckoutPage session={getSession(getWorld(), request.params.id)} />),
  });

  routes.post('/checkout/:id', {
    schema: { params, body: z.object({ outcome: z.enum(['pay', 'decline']) }) },
    handler: async (request, reply) => {
      const world = getWorld();
      const session = getSession(world, request.params.id);
      if (session.status !== 'open') {
        return sendPage(reply.code(410), <CheckoutPage session={session} />);
      }
      if (request.body.outcome === 'decline') {
        declineCard(world, session);
        return sendPage(reply, <CheckoutPage session={session} />);
      }

      paySession(world, session);
      // Stripe, too, holds the redirect until the webhook is answered.
      await world.webhooks.delivered();
      return reply.redirect(session.success_url.replace('{CHECKOUT_SESSION_ID}', session.id), 303);
    },
  });
}
