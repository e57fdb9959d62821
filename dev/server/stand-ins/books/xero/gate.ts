import { secondsInDay } from 'date-fns/constants';
import type { FastifyRequest } from 'fastify';

import { denial, tooManyCalls, withId } from './errors.ts';
import type { Organisation, World } from './state.ts';
import type { Grant } from '../shared/oauth.ts';
import { createRateLimiter } from '../shared/rate-limiter.ts';

type Gate = (request: FastifyRequest, scope: string) => Organisation;

/** Checks a call's token, scope, tenant and rate, and gives the organisation that it is for. */
export function createGate(world: World): Gate {
  const limiters = {
    minute: createRateLimiter(world.now, { calls: 60, seconds: 60 }),
    // What an app on the Starter tier gets.
    day: createRateLimiter(world.now, { calls: 1_000, seconds: secondsInDay }),
  };

  return (request, scope) => {
    const grant = grantOf(world, request);
    const enough = request.method === 'GET' ? [scope, `${scope}.read`] : [scope];
    if (!grant.scope.split(' ').some((granted) => enough.includes(granted))) {
      throw denial(401, 'AuthorizationUnsuccessful', { 'www-authenticate': 'insufficient_scope' });
    }
    const tenantId = grant.companyIds.find((id) => id === request.headers['xero-tenant-id']);
    if (!tenantId) throw denial(403, 'AuthenticationUnsuccessful');

    for (const window of ['minute', 'day'] as const) {
      const waitSeconds = limiters[window](tenantId);
      if (waitSeconds > 0) throw tooManyCalls(window, waitSeconds);
    }
    return withId(world.state.organisations, tenantId);
  };
}

export function grantOf({ oauth }: World, { headers }: FastifyRequest): Grant {
  const grant = oauth.findBearer(headers.authorization);
  if (grant) return grant;
  throw denial(401, headers.authorization ? 'TokenExpired' : 'AuthorizationUnsuccessful');
}
