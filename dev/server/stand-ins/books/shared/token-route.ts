import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { OAuth, Tokens } from './oauth.ts';

/** The one app that is registered with each stand-in. */
export const TEST_APP = { clientId: 'feenote-dev', clientSecret: 'only-for-development' };

const formSchema = z.discriminatedUnion('grant_type', [
  z.object({
    grant_type: z.literal('authorization_code'),
    code: z.string(),
    redirect_uri: z.string(),
  }),
  z.object({ grant_type: z.literal('refresh_token'), refresh_token: z.string() }),
]);

interface Options {
  path: string;
  /** Fields that this provider adds to the reply, or puts in place of the usual ones. */
  extras?: (tokens: Tokens) => object;
}

export function tokenRoute(api: FastifyInstance, oauth: OAuth, { path, extras }: Options): void {
  api.post(path, (request, reply) => {
    if (!isTestApp(request)) return reply.code(401).send({ error: 'invalid_client' });
    const isForm = request.headers['content-type']?.includes('x-www-form-urlencoded');
    const form = formSchema.safeParse(request.body).data;
    if (!isForm || !form) return reply.code(400).send({ error: 'invalid_request' });

    const tokens =
      form.grant_type === 'refresh_token'
        ? oauth.refresh(form.refresh_token)
        : oauth.exchange(form.code, form.redirect_uri);
    if (!tokens) return reply.code(400).send({ error: 'invalid_grant' });
    return reply.send({
      token_type: 'Bearer',
      access_token: tokens.accessToken,
      refresh_token: tokens.refreshToken,
      expires_in: oauth.rules.seconds.access,
      ...extras?.(tokens),
    });
  });
}

/** Whether the request carries the app's id and secret as Basic authentication. */
export function isTestApp({ headers }: FastifyRequest): boolean {
  const credentials = btoa(`${TEST_APP.clientId}:${TEST_APP.clientSecret}`);
  return headers.authorization === `Basic ${credentials}`;
}
