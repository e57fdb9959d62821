import { activitySchema } from '@feenote/domain/api/activity';
import { pageOf, pageQuerySchema } from '@feenote/domain/api/pages';

import { listActivity } from './queries.ts';
import type { Routes } from '../http/routes.ts';

export function activityRoutes(routes: Routes): void {
  routes.get('/activity', {
    schema: { querystring: pageQuerySchema, response: { 200: pageOf(activitySchema) } },
    handler: ({ caller, query }) => listActivity(caller, query),
  });
}
