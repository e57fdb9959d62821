import {
  clientOutlookSchema,
  declineSchema,
  deletionRequestSchema,
  loggedRequestSchema,
} from '@feenote/domain/api/deletion';
import { pageOf, pageQuerySchema } from '@feenote/domain/api/pages';

import { approveRequest } from './erase.ts';
import { clientOutlook } from './outlooks.ts';
import { listRequests } from './queries.ts';
import { declineRequest, requestClientDeletion } from './requests.ts';
import { viewRequest } from './views.ts';
import { adminOnly } from '../accounts/guards.ts';
import { mapPage } from '../database/paging.ts';
import { idParams, type Routes } from '../http/routes.ts';

const response = { 200: deletionRequestSchema };

export function deletionRoutes(routes: Routes): void {
  routes.get('/clients/:id/deletion', {
    onRequest: adminOnly,
    schema: {
      summary: 'Read what erasing a client involves, and any open request',
      params: idParams,
      response: { 200: clientOutlookSchema },
    },
    handler: ({ caller, params }) => clientOutlook(caller, params.id),
  });

  routes.post('/clients/:id/deletion-request', {
    onRequest: adminOnly,
    schema: {
      summary: 'Log a deletion request that a client made by other means',
      params: idParams,
      body: loggedRequestSchema,
      response,
    },
    handler: ({ caller, params, body }) =>
      requestClientDeletion(caller, params.id, body.receivedOn),
  });

  routes.get('/deletion-requests', {
    onRequest: adminOnly,
    schema: {
      summary: 'List the firm’s deletion requests',
      querystring: pageQuerySchema,
      response: { 200: pageOf(deletionRequestSchema) },
    },
    handler: ({ caller, query }) =>
      mapPage(listRequests(caller, query), (request) => viewRequest(caller, request)),
  });

  routes.post('/deletion-requests/:id/approve', {
    onRequest: adminOnly,
    schema: {
      summary: 'Approve a client’s request, which erases their data at once',
      params: idParams,
      response,
    },
    handler: ({ caller, params }) => approveRequest(caller, params.id),
  });

  routes.post('/deletion-requests/:id/decline', {
    onRequest: adminOnly,
    schema: {
      summary: 'Decline a client’s request, and mail them the reason',
      params: idParams,
      body: declineSchema,
      response,
    },
    handler: ({ caller, params, body }) => declineRequest(caller, params.id, body.reason),
  });
}
