import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { refundCharge } from './charges.ts';
import { ApiError, noSuch, readParameters } from './errors.ts';
import { ownerOf } from './keys.ts';
import { createSession } from './new-session.ts';
import { collapsed, expireSession, getSession } from './sessions.ts';
import { newObject, ownedBy, randomId, type Session, type StripeObject } from './state.ts';
import type { World } from './world.ts';

const MOST_ENDPOINTS = 16;

interface ById {
  Params: { id: string };
}

const expandSchema = z.strictObject({ expand: z.array(z.literal('payment_intent')).optional() });

const listSchema = z.strictObject({
  limit: z.coerce.number().int().min(1).max(100).default(10),
  starting_after: z.string().optional(),
  created: z.strictObject({ gte: z.coerce.number().int() }).default({ gte: 0 }),
  payment_intent: z.string().optional(),
});

const endpointSchema = z.strictObject({
  url: z.url(),
  enabled_events: z.array(z.string()),
  description: z.string().optional(),
  api_version: z.string().optional(),
});

export function apiRoutes(api: FastifyInstance, world: World): void {
  const { state } = world;
  api.get('/v1/account', (request) => ({
    id: ownerOf(request).account,
    object: 'account',
    charges_enabled: state.chargesEnabled,
    settings: { dashboard: { display_name: 'Stand-in account' } },
  }));
  api.get('/v1/payment_intents', (request) =>
    list(
      request,
      state.sessions.flatMap((session) => session.payment_intent ?? []),
    ),
  );
  api.get('/v1/disputes', (request) => list(request, state.disputes));
  api.get('/v1/refunds', (request) => list(request, state.refunds));
  api.post('/v1/refunds', (request) =>
    refundCharge(world, request.body, ownedBy(ownerOf(request), state.sessions)),
  );
  sessionRoutes(api, world);
  endpointRoutes(api, world);
}

function sessionRoutes(api: FastifyInstance, world: World): void {
  function sessionOf(request: FastifyRequest<ById>): Session {
    return getSession(world, request.params.id, ownedBy(ownerOf(request), world.state.sessions));
  }

  api.get('/v1/checkout/sessions', (request) => list(request, world.state.sessions.map(collapsed)));
  api.post('/v1/checkout/sessions', (request) =>
    createSession(world, ownerOf(request), request.body),
  );
  api.get<ById>('/v1/checkout/sessions/:id', (request) =>
    expandedAsAsked(sessionOf(request), request.query),
  );
  api.post<ById>('/v1/checkout/sessions/:id/expire', (request) => {
    const session = sessionOf(request);
    expireSession(world, session);
    return expandedAsAsked(session, request.body);
  });
}

function endpointRoutes(api: FastifyInstance, { state, clock }: World): void {
  api.get('/v1/webhook_endpoints', (request) =>
    list(
      request,
      state.endpoints.map((endpoint) => ({ ...endpoint, secret: undefined })),
    ),
  );

  api.post('/v1/webhook_endpoints', (request) => {
    const owner = ownerOf(request);
    if (ownedBy(owner, state.endpoints).length >= MOST_ENDPOINTS) {
      throw new ApiError(
        400,
        `You have reached the maximum of ${MOST_ENDPOINTS} webhook endpoints.`,
      );
    }
    const endpoint = {
      ...newObject('webhook_endpoint', owner, clock()),
      ...readParameters(endpointSchema, request.body),
      secret: randomId('whsec'),
    };
    state.endpoints.unshift(endpoint);
    return endpoint;
  });

  api.delete<ById>('/v1/webhook_endpoints/:id', (request) => {
    const { id } = request.params;
    const endpoint = ownedBy(ownerOf(request), state.endpoints).find((each) => each.id === id);
    if (!endpoint) throw noSuch('webhook endpoint', id);
    state.endpoints = state.endpoints.filter((each) => each !== endpoint);
    return { id, object: endpoint.object, deleted: true };
  });
}

function expandedAsAsked(session: Session, parameters: unknown): object {
  return readParameters(expandSchema, parameters).expand ? session : collapsed(session);
}

function list(
  request: FastifyRequest,
  items: (StripeObject & { payment_intent?: string | null })[],
): object {
  const { limit, starting_after, created, payment_intent } = readParameters(
    listSchema,
    request.query,
  );
  const matches = ownedBy(ownerOf(request), items)
    .filter((item) => item.created >= created.gte)
    .filter((item) => !payment_intent || item.payment_intent === payment_intent);
  const rest = matches.slice(matches.findIndex((item) => item.id === starting_after) + 1);
  return {
    object: 'list',
    data: rest.slice(0, limit),
    has_more: rest.length > limit,
    url: request.routeOptions.url,
  };
}
