import { errorSchema } from '@feenote/domain/api/errors';
import {
  epochSchema,
  pullQuerySchema,
  pullSchema,
  pushResultsSchema,
  pushSchema,
} from '@feenote/domain/api/sync';
import { LIMITS } from '@feenote/domain/limits';
import { z } from 'zod';

import { checkEpoch, getEpoch, listGaps } from './epoch.ts';
import { pullChanges } from './pull-changes.ts';
import { pushChanges } from './push-changes.ts';
import type { Routes } from '../http/routes.ts';

export function syncRoutes(routes: Routes): void {
  routes.get('/sync', {
    schema: {
      summary: 'Pull the records that have changed since a stamp',
      querystring: pullQuerySchema,
      response: { 200: pullSchema },
    },
    handler: ({ caller, query }) => {
      const epoch = checkEpoch(caller, query.epoch);
      return { ...pullChanges(caller, query), epoch };
    },
  });

  routes.get('/sync/epoch', {
    schema: {
      summary: 'Read the epoch, and the stamps that restores have lost',
      response: { 200: epochSchema },
    },
    handler: ({ caller }) => ({ epoch: getEpoch(caller), gaps: listGaps(caller) }),
  });

  routes.post('/sync', {
    bodyLimit: LIMITS.pushBytes,
    schema: {
      summary: 'Push changes to time entries, expenses, tasks and events',
      description:
        'A change’s `updatedAt` is that of the version that was edited, or null for a new record. ' +
        'A null `record` deletes. Repeating a `changeId` gives its first outcome. ' +
        'If any change conflicts, the status is 409, and the others are still saved.',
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
