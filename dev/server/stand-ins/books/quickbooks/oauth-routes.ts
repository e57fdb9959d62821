import { secondsInDay, secondsInHour } from 'date-fns/constants';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { consentRoutes } from '../shared/consent-routes.tsx';
import type { OAuth } from '../shared/oauth.ts';
import { isTestApp, tokenRoute } from '../shared/token-route.ts';

export const TOKEN_PATH = '/oauth2/v1/tokens/bearer';
export const REVOKE_PATH = '/v2/oauth2/tokens/revoke';

export const TOKEN_RULES = {
  seconds: { code: 600, access: secondsInHour, refresh: 100 * secondsInDay, grace: secondsInDay },
  rotatesAfterSeconds: secondsInDay,
};

const revocationSchema = z.object({ token: z.string() });

export function oauthRoutes(
  api: FastifyInstance,
  oauth: OAuth,
  consent: { publicUrl: string; consentedIds: () => string[] },
): void {
  consentRoutes(api, oauth, {
    provider: 'quickbooks',
    publicUrl: consent.publicUrl,
    scopes: ['com.intuit.quickbooks.accounting'],
    // A consent covers one company.
    consentedIds: () => consent.consentedIds().slice(0, 1),
    extras: ([realmId = '']) => ({ realmId }),
  });

  tokenRoute(api, oauth, {
    path: TOKEN_PATH,
    extras: () => ({
      token_type: 'bearer',
      x_refresh_token_expires_in: TOKEN_RULES.seconds.refresh,
    }),
  });

  api.post(REVOKE_PATH, (request, reply) => {
    if (!isTestApp(request)) return reply.code(401).send({ error: 'invalid_client' });
    const isJson = request.headers['content-type']?.includes('json');
    const token = revocationSchema.safeParse(request.body).data?.token ?? '';
    const grant = oauth.find('refresh', token) ?? oauth.find('access', token);
    if (!isJson || !grant) return reply.code(400).send();
    grant.isRevoked = true;
    return reply.send();
  });
}
