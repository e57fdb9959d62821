import type { FastifyInstance, FastifyReply } from 'fastify';

import { Fault } from './faults.ts';
import type { OAuth } from '../shared/oauth.ts';
import { createRateLimiter } from '../shared/rate-limiter.ts';

// The gateway's own faults have lower-case keys.
const UNAUTHENTICATED = {
  fault: {
    error: [{ message: 'AuthenticationFailed', detail: 'Token expired', code: '3200' }],
    type: 'AUTHENTICATION',
  },
};

/** Lets a call through if its token covers the company, and the company has calls to spare. */
export function addGateway(api: FastifyInstance, oauth: OAuth, now: () => Date): void {
  const perSecond = createRateLimiter(now, { calls: 10, seconds: 1 });
  const perMinute = createRateLimiter(now, { calls: 500, seconds: 60 });
  const batches = createRateLimiter(now, { calls: 120, seconds: 60 });

  api.addHook<{ Params: { realmId: string } }>('preHandler', (request, reply, done) => {
    const { realmId } = request.params;
    const grant = oauth.findBearer(request.headers.authorization);
    const isBatch = request.routeOptions.url?.endsWith('/batch');
    const limiters = isBatch ? [perSecond, perMinute, batches] : [perSecond, perMinute];
    if (!grant?.companyIds.includes(realmId)) reply.code(401).send(UNAUTHENTICATED);
    else if (limiters.some((secondsToWait) => secondsToWait(realmId) > 0)) throttle(reply);
    else done();
  });
}

/** With no `Retry-After`, which QuickBooks does not promise. */
export function throttle(reply: FastifyReply): void {
  reply.code(429).send(new Fault(3001, 'The request limit was reached.').body);
}
