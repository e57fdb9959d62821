import type { RateLimitOptions } from '@fastify/rate-limit';
import { LIMITS } from '@feenote/domain/limits';

import { tooOften } from '../http/refusal.ts';

// For the routes that draw a PDF, build a zip, mail the admins or call Stripe.
// Each keeps its own count.
export const rateLimit: RateLimitOptions = {
  hook: 'preHandler',
  max: LIMITS.portalActionsInHour,
  timeWindow: '1 hour',
  keyGenerator: ({ visit }) => visit.client.id,
  errorResponseBuilder: (_request, { max, after }) =>
    tooOften('too_often', `You can do that ${max} times an hour. Try again in ${after}.`),
};
