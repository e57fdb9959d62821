import { hash } from 'node:crypto';

import type { FastifyInstance, FastifyRequest } from 'fastify';

import { ApiError } from './errors.ts';
import type { Owner, State } from './state.ts';

export function keyOf(request: FastifyRequest): string {
  return request.headers.authorization?.replace('Bearer ', '') ?? '';
}

/** A key's third part names its account, so `rk_test_tate` and `rk_test_tate_2` open the same. */
export function ownerOf(request: FastifyRequest): Owner {
  const [, mode, name = ''] = keyOf(request).split('_');
  return { account: `acct_${hash('sha256', name).slice(0, 16)}`, livemode: mode === 'live' };
}

export function requireKey(api: FastifyInstance, state: State): void {
  api.addHook('preHandler', (request, _reply, done) => {
    const key = keyOf(request);
    if (!/^rk_(test|live)_/.test(key) || state.revokedKeys.includes(key)) {
      throw new ApiError(401, `Invalid API Key provided: ${key.slice(0, 8)}****${key.slice(-4)}`);
    }
    done();
  });
}
