import { EventEmitter, once } from 'node:events';

import type { FastifyInstance, FastifyRequest } from 'fastify';

import { ApiError } from './errors.ts';
import { keyOf } from './keys.ts';

const ERRORS = {
  outage: new ApiError(503, 'The service is unavailable.', { type: 'api_error' }),
  throttle: new ApiError(429, 'Too many requests.', { code: 'rate_limit' }),
  forbid: new ApiError(
    403,
    'The provided key does not have the required permissions for this endpoint.',
  ),
  // A gateway's own page, which has no `error` in it.
  garble: { statusCode: 503, body: { message: 'No healthy upstream' } },
};

/** `lose-reply` does the work and drops the line. `hang` holds a call until `mend`. */
type Fault = keyof typeof ERRORS | 'lose-reply' | 'hang';

interface Scope {
  /** Matched against the method and the path, as in `POST /v1/refunds`. */
  call?: RegExp;
  apiKey?: string;
}

export interface Faults {
  cause: (fault: Fault, scope?: Scope) => void;
  mend: () => void;
  /** Every call that has arrived. */
  calls: { call: string; body: unknown }[];
  addTo: (api: FastifyInstance) => void;
}

export function createFaults(): Faults {
  const calls: Faults['calls'] = [];
  const events = new EventEmitter();
  let current: (Scope & { fault: Fault }) | undefined;

  function faultOf(request: FastifyRequest): Fault | undefined {
    if (current?.call && !current.call.test(nameOf(request))) return undefined;
    if (current?.apiKey && current.apiKey !== keyOf(request)) return undefined;
    return current?.fault;
  }

  function addTo(api: FastifyInstance): void {
    api.addHook('preHandler', async (request, reply) => {
      calls.push({ call: nameOf(request), body: request.body });
      const fault = faultOf(request);
      if (!fault || fault === 'lose-reply') return;
      if (fault === 'hang') return once(events, 'mended');
      const { statusCode, body } = ERRORS[fault];
      return reply.code(statusCode).header('stripe-should-retry', 'false').send(body);
    });

    api.addHook('onSend', (request, _reply, _body, done) => {
      if (faultOf(request) === 'lose-reply') request.socket.destroy();
      done();
    });
  }

  return {
    calls,
    addTo,
    cause(fault, scope) {
      current = { ...scope, fault };
    },
    mend() {
      current = undefined;
      events.emit('mended');
    },
  };
}

function nameOf({ method, url }: FastifyRequest): string {
  return `${method} ${url}`;
}
