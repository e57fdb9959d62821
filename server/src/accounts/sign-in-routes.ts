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
import { NO_CONTENT } from '../http/answers.ts';
import type { Routes } from '../http/routes.ts';

export function signInRoutes(routes: Routes, parts: Parts): void {
  const withinLimits = createSignInLimiter(routes);

  routes.post('/auth/login', {
    schema: {
      summary: 'Sign in, for an access token and a refresh token',
      body: credentialsSchema,
      response: { 200: signedInSchema },
    },
    handler: (request) => withinLimits(request, () => signIn(parts, request.body)),
  });

  routes.post('/auth/refresh', {
    schema: {
      summary: 'Exchange a refresh token for a new pair of tokens',
      description: 'The old one works until the new one is used, so a lost reply signs nobody out.',
      body: refreshSchema,
      response: { 200: tokensSchema },
    },
    handler: ({ body }) => refreshSession(parts, body.refreshToken),
  });

  routes.post('/auth/logout', {
    schema: { summary: 'End a session', body: refreshSchema, response: NO_CONTENT },
    handler: ({ body }, reply) => {
      endSession(parts, body.refreshToken);
      reply.code(204).send();
    },
  });
}
