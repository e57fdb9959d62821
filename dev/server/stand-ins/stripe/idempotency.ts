import { differenceInHours } from 'date-fns/differenceInHours';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { ApiError } from './errors.ts';
import { ownerOf } from './keys.ts';
import type { World } from './world.ts';

const HOURS_KEPT = 24;

/** Answers a POST that repeats a key with the first reply, unless that was a refusal. */
export function replayRepeats(api: FastifyInstance, { state, clock }: World): void {
  api.addHook('preHandler', (request, reply, done) => {
    const slot = slotOf(request);
    const first = slot && state.replies[slot];
    if (!first || differenceInHours(clock(), first.at) >= HOURS_KEPT) return done();
    if (first.request !== fingerprintOf(request)) {
      throw new ApiError(400, 'This idempotency key was first used with other parameters.', {
        type: 'idempotency_error',
      });
    }
    reply.code(first.status).type('application/json').header('idempotent-replayed', 'true');
    reply.send(first.body);
  });

  api.addHook('onSend', (request, reply, body: string, done) => {
    const slot = slotOf(request);
    const status = reply.statusCode;
    if (slot && [200, 500].includes(status) && !reply.hasHeader('idempotent-replayed')) {
      state.replies[slot] = {
        request: fingerprintOf(request),
        status,
        body,
        at: clock().toISOString(),
      };
    }
    done();
  });
}

function slotOf(request: FastifyRequest): string | undefined {
  const key = request.headers['idempotency-key'];
  return key && request.method === 'POST' ? JSON.stringify([ownerOf(request), key]) : undefined;
}

function fingerprintOf({ url, body }: FastifyRequest): string {
  return JSON.stringify([url, body]);
}
