import {
  integrationKindSchema,
  integrationSchema,
  stripeKeySchema,
} from '@feenote/domain/api/integrations';
import { pageOf } from '@feenote/domain/api/pages';
import { z } from 'zod';

import { CONNECTORS } from './connectors.ts';
import { viewIntegration } from './view-integration.ts';
import { adminOnly } from '../accounts/guards.ts';
import { NO_CONTENT } from '../http/answers.ts';
import type { Routes } from '../http/routes.ts';
import { connectStripe } from '../online-payments/connect-stripe.ts';

const kindParams = z.object({ kind: integrationKindSchema });

export function integrationRoutes(routes: Routes): void {
  routes.get('/integrations', {
    onRequest: adminOnly,
    schema: {
      summary: 'List the accounting and payment integrations, connected or not',
      response: { 200: pageOf(integrationSchema) },
    },
    handler: ({ caller }) => ({
      items: integrationKindSchema.options.map((kind) => viewIntegration(caller, kind)),
      nextCursor: null,
    }),
  });

  routes.post('/integrations/payments/connect', {
    onRequest: adminOnly,
    schema: {
      summary: 'Connect the firm’s Stripe account',
      body: stripeKeySchema,
      response: { 200: integrationSchema },
    },
    handler: async ({ caller, body }) => {
      await connectStripe(caller, body.apiKey);
      return viewIntegration(caller, 'payments');
    },
  });

  routes.post('/integrations/:kind/sync', {
    onRequest: adminOnly,
    schema: {
      summary: 'Sync with the provider now',
      description: 'If the provider fails, the answer is still a 200, and its `status` says so.',
      params: kindParams,
      response: { 200: integrationSchema },
    },
    handler: async ({ caller, params }) => {
      await CONNECTORS[params.kind].sync(caller);
      return viewIntegration(caller, params.kind);
    },
  });

  routes.delete('/integrations/:kind', {
    onRequest: adminOnly,
    schema: { summary: 'Disconnect the books or Stripe', params: kindParams, response: NO_CONTENT },
    handler: async ({ caller, params }, reply) => {
      await CONNECTORS[params.kind].disconnect(caller);
      return reply.code(204).send();
    },
  });
}
