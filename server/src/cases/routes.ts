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
import { NO_CONTENT } from '../http/answers.ts';
import { idParams, type Routes } from '../http/routes.ts';

export function caseRoutes(routes: Routes): void {
  routes.get('/cases', {
    schema: {
      summary: 'List or search the cases',
      description: 'A timekeeper gets only the basics, and cannot filter by `unbilled`.',
      querystring: caseQuerySchema,
      response: { 200: pageOf(caseOrBasicsSchema) },
    },
    handler: ({ caller, query }) => viewCases(caller, query),
  });

  routes.get('/cases/:id', {
    schema: {
      summary: 'Read a case or, as a timekeeper, its basics',
      params: idParams,
      response: { 200: caseOrBasicsSchema },
    },
    handler: ({ caller, params }) => viewCase(caller, getCaseBasics(caller, params.id)),
  });

  routes.get('/cases/:id/unbilled', {
    schema: {
      summary: 'List a case’s unbilled time and expenses or, as a timekeeper, your own',
      params: idParams,
      querystring: periodQuerySchema,
      response: { 200: unbilledSchema },
    },
    handler: ({ caller, params, query }) => viewUnbilled(caller, params.id, query),
  });

  routes.post('/cases', {
    onRequest: adminOnly,
    schema: { summary: 'Add a case', body: newCaseSchema, response: { 200: caseSchema } },
    handler: ({ caller, body }) => addCase(caller, body),
  });

  routes.patch('/cases/:id', {
    onRequest: adminOnly,
    schema: {
      summary: 'Change, close or reopen a case',
      params: idParams,
      body: caseChangesSchema,
      response: { 200: caseSchema },
    },
    handler: ({ caller, params, body }) => editCase(caller, params.id, body),
  });

  routes.delete('/cases/:id', {
    onRequest: adminOnly,
    schema: {
      summary: 'Delete a case that has no entries, invoices, tasks or events',
      params: idParams,
      response: NO_CONTENT,
    },
    handler: ({ caller, params }, reply) => {
      deleteCase(caller, params.id);
      reply.code(204).send();
    },
  });
}
