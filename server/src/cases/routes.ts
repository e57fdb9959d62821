import {
  caseChangesSchema,
  caseOrBasicsSchema,
  caseQuerySchema,
  caseSchema,
  newCaseSchema,
} from '@feenote/domain/api/cases';
import { periodQuerySchema, unbilledSchema } from '@feenote/domain/api/entries';
import { pageOf } from '@feenote/domain/api/pages';

import { viewCase, viewCases, viewUnbilled } from './case-views.ts';
import { deleteCase } from './delete-case.ts';
import { getCaseBasics } from './queries.ts';
import { addCase, editCase } from './save-case.ts';
import { adminOnly } from '../accounts/guards.ts';
import { idParams, type Routes } from '../http/routes.ts';

export function caseRoutes(routes: Routes): void {
  routes.get('/cases', {
    schema: { querystring: caseQuerySchema, response: { 200: pageOf(caseOrBasicsSchema) } },
    handler: ({ caller, query }) => viewCases(caller, query),
  });

  routes.get('/cases/:id', {
    schema: { params: idParams, response: { 200: caseOrBasicsSchema } },
    handler: ({ caller, params }) => viewCase(caller, getCaseBasics(caller, params.id)),
  });

  routes.get('/cases/:id/unbilled', {
    schema: { params: idParams, querystring: periodQuerySchema, response: { 200: unbilledSchema } },
    handler: ({ caller, params, query }) => viewUnbilled(caller, params.id, query),
  });

  routes.post('/cases', {
    onRequest: adminOnly,
    schema: { body: newCaseSchema, response: { 200: caseSchema } },
    handler: ({ caller, body }) => addCase(caller, body),
  });

  routes.patch('/cases/:id', {
    onRequest: adminOnly,
    schema: { params: idParams, body: caseChangesSchema, response: { 200: caseSchema } },
    handler: ({ caller, params, body }) => editCase(caller, params.id, body),
  });

  routes.delete('/cases/:id', {
    onRequest: adminOnly,
    schema: { params: idParams },
    handler: ({ caller, params }, reply) => {
      deleteCase(caller, params.id);
      reply.code(204).send();
    },
  });
}
