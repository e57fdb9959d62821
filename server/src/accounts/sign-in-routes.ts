import {
  credentialsSchema,
  refreshSchema,
  signedInSchema,
  tokensSchema,
} from '@feenote/domain/api/accounts';

import type { Parts } from '../context.ts';
import { endSession, refreshSession } from './sessions.ts';
import { createSignInLimiter } from './sign-in-limits.ts';
import { signIn } from './sign-in.ts';
import type { Routes } from '../http/routes.ts';

export function signInRoutes(routes: Routes, parts: Parts): void {
  const withinLimits = createSignInLimiter(routes);

  routes.post('/auth/login', {
    schema: { body: credentialsSchema, response: { 200: signedInSchema } },
    handler: (request) => withinLimits(request, () => signIn(parts, request.body)),
  });

  routes.post('/auth/refresh', {
    schema: { body: refreshSchema, response: { 200: tokensSchema } },
    handler: ({ body }) => refreshSession(parts, body.refreshToken),
  });

  routes.post('/auth/logout', {
    schema: { body: refreshSchema },
    handler: ({ body }, reply) => {
      endSession(parts, body.refreshToken);
      reply.code(204).send();
    },
  });
}
