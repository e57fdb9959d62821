import { LIMITS } from '@feenote/domain/limits';
import type { FastifyRequest } from 'fastify';

import { tooOften } from '../http/refusal.ts';
import type { Routes } from '../http/routes.ts';

type Limiter = <Result>(request: FastifyRequest, attempt: () => Promise<Result>) => Promise<Result>;

const WINDOW = '15 minutes';
const TOO_MANY_FAILED = `Too many sign-ins have failed on this network. Try again in ${WINDOW}.`;
const TOO_MANY_AT_ONCE = 'Too many people are signing in just now. Try again in a moment.';

/** Bounds the hashing that a stranger can cause by naming a new e-mail address each time. */
export function createSignInLimiter(routes: Routes): Limiter {
  const count = routes.createRateLimit({ max: LIMITS.failedSignInsInNetwork, timeWindow: WINDOW });
  let underWay = 0;

  return async (request, attempt) => {
    const usage = await count(request);
    if (!usage.isAllowed && usage.isExceeded) throw tooOften('too_many_attempts', TOO_MANY_FAILED);
    if (underWay >= LIMITS.signInsAtOnce) throw tooOften('busy', TOO_MANY_AT_ONCE);

    underWay += 1;
    try {
      const result = await attempt();
      await count(request, { refund: true });
      return result;
    } finally {
      underWay -= 1;
    }
  };
}
