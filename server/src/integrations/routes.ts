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
import type { Routes } from '../http/routes.ts';
import { connectStripe } from '../online-payments/connect-stripe.ts';

const kindParams = z.object({ kind: integrationKindSchema });

export function integrationRoutes(routes: Routes): void {
  routes.get('/integrations', {
    onRequest: adminOnly,
    schema: { response: { 200: pageOf(integrationSchema) } },
    handler: ({ caller }) => ({
      items: integrationKindSchema.options.map((kind) => viewIntegration(caller, kind)),
      nextCursor: null,
    }),
  });

  routes.post('/integrations/payments/connect', {
    onRequest: adminOnly,
    schema: { body: stripeKeySchema, response: { 200: integrationSchema } },
    handler: async ({ caller, body }) => {
      await connectStripe(caller, body.apiKey);
      return viewIntegration(caller, 'payments');
    },
  });

  routes.post('/integrations/:kind/sync', {
    onRequest: adminOnly,
    schema: { params: kindParams, response: { 200: integrationSchema } },
    handler: async ({ caller, params }) => {
      await CONNECTORS[params.kind].sync(caller);
      return viewIntegration(caller, params.kind);
    },
  });

  routes.delete('/integrations/:kind', {
    onRequest: adminOnly,
    schema: { params: kindParams },
    handler: async ({ caller, params }, reply) => {
      await CONNECTORS[params.kind].disconnect(caller);
      return reply.code(204).send();
    },
  });
}
