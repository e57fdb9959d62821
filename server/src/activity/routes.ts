import { activitySchema } from '@feenote/domain/api/activity';
import { pageOf, pageQuerySchema } from '@feenote/domain/api/pages';
import { EDITABLE_KINDS, editableRecordSchema } from '@feenote/domain/api/sync';
import { z } from 'zod';

import { listActivity } from './feed.ts';
import { getLoggedRecord } from './logged-record.ts';
import { idParams, type Routes } from '../http/routes.ts';

export function activityRoutes(routes: Routes): void {
  routes.get('/activity', {
    schema: {
      summary: 'List the activity that you may see, newest first',
      querystring: pageQuerySchema,
      response: { 200: pageOf(activitySchema) },
    },
    handler: ({ caller, query }) => listActivity(caller, query),
  });

  routes.get('/activity/:kind/:id', {
    schema: {
      summary: 'Read a time entry, an expense, a task or an event',
      params: idParams.extend({ kind: z.enum(EDITABLE_KINDS) }),
      response: { 200: editableRecordSchema },
    },
    handler: ({ caller, params }) => getLoggedRecord(caller, params.kind, params.id),
  });
}
