import { errorSchema } from '@feenote/domain/api/errors';
import {
  epochSchema,
  pullQuerySchema,
  pullSchema,
  pushResultsSchema,
  pushSchema,
} from '@feenote/domain/api/sync';
import { z } from 'zod';

import { checkEpoch, getEpoch, listGaps } from './epoch.ts';
import { pullChanges } from './pull-changes.ts';
import { pushChanges } from './push-changes.ts';
import type { Routes } from '../http/routes.ts';

// Room for a full push in which every description is as long as it may be.
const PUSH_BYTES = 10 * 1024 * 1024;

export function syncRoutes(routes: Routes): void {
  routes.get('/sync', {
    schema: { querystring: pullQuerySchema, response: { 200: pullSchema } },
    handler: ({ caller, query }) => {
      const epoch = checkEpoch(caller, query.epoch);
      return { ...pullChanges(caller, query.since), epoch };
    },
  });

  routes.get('/sync/epoch', {
    schema: { response: { 200: epochSchema } },
    handler: ({ caller }) => ({ epoch: getEpoch(caller), gaps: listGaps(caller) }),
  });

  routes.post('/sync', {
    bodyLimit: PUSH_BYTES,
    schema: {
      body: pushSchema,
      response: { 200: pushResultsSchema, 409: z.union([pushResultsSchema, errorSchema]) },
    },
    handler: ({ caller, body }, reply) => {
      checkEpoch(caller, body.epoch);
      const results = pushChanges(caller, body.changes);
      const hasConflict = results.some((result) => result.outcome === 'conflict');
      reply.code(hasConflict ? 409 : 200).send({ results });
    },
  });
}
