import type { Parts } from '@feenote/server/context';
import type { FastifyInstance } from 'fastify';

import { apiRoutes } from './api-routes.ts';
import { ApiError } from './errors.ts';
import { createFaults, type Faults } from './faults.ts';
import { replayRepeats } from './idempotency.ts';
import { requireKey } from './keys.ts';
import { emptyState, randomId } from './state.ts';
import { createWebhooks } from './webhooks.ts';
import type { World } from './world.ts';
import { keepState } from '../kept-state.ts';
import { serveOnLoopback } from '../loopback.ts';

interface Options extends Pick<World, 'clock' | 'publicUrl'> {
  /** Without a folder, nothing is kept. */
  dataFolder?: string;
  /** Where webhooks go. */
  devPort: number;
}

/** As much of Stripe's API as Feenote calls, on a loopback port of its own. */
export interface StripeStandIn extends World {
  address: Parts['stripe']['address'];
  faults: Faults;
  /** Frees the calls that hang and sends no more webhooks, so that the server can stop. */
  letGo: () => Promise<void>;
  stop: () => Promise<void>;
}

export async function startStripe({
  clock,
  publicUrl,
  dataFolder,
  devPort,
}: Options): Promise<StripeStandIn> {
  const { state, save } = keepState(dataFolder, 'stripe', emptyState());
  const webhooks = createWebhooks(state, clock, devPort);
  const world = { state, save, clock, webhooks, publicUrl };
  const faults = createFaults();
  const { url, stop } = await serveOnLoopback((api) => addRoutes(api, world, faults));
  const { hostname, port } = new URL(url);

  function letGo(): Promise<void> {
    faults.mend();
    return webhooks.setMode('drop');
  }

  return { ...world, faults, address: { host: hostname, port, protocol: 'http' }, letGo, stop };
}

function addRoutes(api: FastifyInstance, world: World, faults: Faults): void {
  api.setErrorHandler((error: Error, _request, reply) => {
    const { statusCode, body } =
      error instanceof ApiError ? error : new ApiError(500, error.message, { type: 'api_error' });
    return reply.code(statusCode).send(body);
  });
  faults.addTo(api);
  requireKey(api, world.state);
  replayRepeats(api, world);
  api.addHook('onSend', (request, reply, _body, done) => {
    reply.header('request-id', randomId('req'));
    if (request.method !== 'GET') world.save();
    done();
  });
  apiRoutes(api, world);
}
