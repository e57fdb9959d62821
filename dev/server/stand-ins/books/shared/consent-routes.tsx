import { BOOKS_NAMES, type BooksProviderId } from '@feenote/domain/api/accounting';
import { sendPage } from '@feenote/server/pages/send-page';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { ConsentPage } from './ConsentPage.tsx';
import type { OAuth } from './oauth.ts';
import { TEST_APP } from './token-route.ts';

interface Options {
  provider: BooksProviderId;
  publicUrl: string;
  /** Asking for any other ends in `invalid_scope`. */
  scopes: string[];
  consentedIds: () => string[];
  /** What this provider adds to the callback's query. */
  extras?: (companyIds: string[]) => Record<string, string>;
}

const allowedSchema = z.object({ answer: z.literal('allow') });

/** `authorizeUrl` is this on the dev server's address. */
export function consentPath(provider: BooksProviderId): string {
  return `/dev/${provider}/authorize`;
}

export function consentRoutes(api: FastifyInstance, oauth: OAuth, options: Options): void {
  const { provider, publicUrl, scopes, consentedIds, extras } = options;
  const querySchema = z.object({
    response_type: z.literal('code'),
    client_id: z.literal(TEST_APP.clientId),
    redirect_uri: z.literal(`${publicUrl}/integrations/accounting/callback`),
    scope: z.string(),
    state: z.string().min(1),
  });

  function decide(query: z.infer<typeof querySchema>, form: unknown): Record<string, string> {
    const { scope, redirect_uri: redirectUri } = query;
    if (scope.split(' ').some((name) => !scopes.includes(name))) return { error: 'invalid_scope' };
    if (!allowedSchema.safeParse(form).success) return { error: 'access_denied' };
    const companyIds = consentedIds();
    return { code: oauth.allow({ companyIds, scope, redirectUri }), ...extras?.(companyIds) };
  }

  api.route({
    method: ['GET', 'POST'],
    url: consentPath(provider),
    handler: (request, reply) => {
      const { data: query, error } = querySchema.safeParse(request.query);
      if (!query) return reply.code(400).send(z.prettifyError(error));
      if (request.method !== 'POST') {
        return sendPage(reply, <ConsentPage providerName={BOOKS_NAMES[provider]} />);
      }
      const outcome = new URLSearchParams({ ...decide(query, request.body), state: query.state });
      return reply.redirect(`${query.redirect_uri}?${outcome.toString()}`, 303);
    },
  });
}
