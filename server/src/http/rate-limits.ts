import rateLimit, { normalizeIP, type RateLimitOptions } from '@fastify/rate-limit';
import { LIMITS } from '@feenote/domain/limits';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { tooOften } from './refusal.ts';

/** The `config` of a route that draws, packs or decodes a file. Each keeps its own count. */
export const FILE_WORK: { rateLimit: RateLimitOptions } = {
  rateLimit: { max: LIMITS.filesInMinute },
};

/** Limits every route that has no `rateLimit` of its own. */
export function limitRates(app: FastifyInstance): void {
  app.register(rateLimit, {
    max: LIMITS.callsInMinute,
    timeWindow: '1 minute',
    keyGenerator: callerOf,
    errorResponseBuilder: (_request, { after }) =>
      tooOften('too_often', `Too many requests. Try again in ${after}.`),
  });
}

/** The person where one is signed in, because a whole office shares one network address. */
function callerOf({ caller, ip = '' }: Partial<FastifyRequest>): string {
  return caller?.user.id ?? normalizeIP(ip);
}
