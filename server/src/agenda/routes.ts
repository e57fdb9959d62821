import { eventQuerySchema, eventSchema } from '@feenote/domain/api/events';
import { pageOf } from '@feenote/domain/api/pages';

import { listEvents } from './event-queries.ts';
import type { Routes } from '../http/routes.ts';

export function eventRoutes(routes: Routes): void {
  routes.get('/events', {
    schema: {
      summary: 'List events of any age, earliest first',
      description: 'It widens `from` and `to` by a day, to be complete in every time zone.',
      querystring: eventQuerySchema,
      response: { 200: pageOf(eventSchema) },
    },
    handler: ({ caller, query }) => listEvents(caller, query),
  });
}
