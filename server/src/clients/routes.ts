import type { User } from '@feenote/domain/api/accounts';
import {
  type Client,
  type ClientBasics,
  clientBasicsSchema,
  clientChangesSchema,
  clientOrBasicsSchema,
  clientSchema,
  newClientSchema,
} from '@feenote/domain/api/clients';
import { pageOf, searchQuerySchema } from '@feenote/domain/api/pages';

import { deleteClient } from './delete-client.ts';
import { getClient, listClients } from './queries.ts';
import { addClient, editClient } from './save-client.ts';
import { adminOnly } from '../accounts/guards.ts';
import { mapPage } from '../database/paging.ts';
import { NO_CONTENT } from '../http/answers.ts';
import { idParams, type Routes } from '../http/routes.ts';

export function clientRoutes(routes: Routes): void {
  routes.get('/clients', {
    schema: {
      summary: 'List or search the clients or, as a timekeeper, their basics',
      querystring: searchQuerySchema,
      response: { 200: pageOf(clientOrBasicsSchema) },
    },
    handler: ({ caller, query }) =>
      mapPage(listClients(caller, query), (client) => asSeenBy(caller.user, client)),
  });

  routes.get('/clients/:id', {
    schema: {
      summary: 'Read a client or, as a timekeeper, its basics',
      params: idParams,
      response: { 200: clientOrBasicsSchema },
    },
    handler: ({ caller, params }) => asSeenBy(caller.user, getClient(caller, params.id)),
  });

  routes.post('/clients', {
    onRequest: adminOnly,
    schema: { summary: 'Add a client', body: newClientSchema, response: { 200: clientSchema } },
    handler: ({ caller, body }) => addClient(caller, body),
  });

  routes.patch('/clients/:id', {
    onRequest: adminOnly,
    schema: {
      summary: 'Change a client',
      params: idParams,
      body: clientChangesSchema,
      response: { 200: clientSchema },
    },
    handler: ({ caller, params, body }) => editClient(caller, params.id, body),
  });

  routes.delete('/clients/:id', {
    onRequest: adminOnly,
    schema: {
      summary: 'Delete a client and its cases, which must all be empty',
      params: idParams,
      response: NO_CONTENT,
    },
    handler: ({ caller, params }, reply) => {
      deleteClient(caller, params.id);
      reply.code(204).send();
    },
  });
}

function asSeenBy(reader: User, client: Client): Client | ClientBasics {
  return reader.role === 'admin' ? client : clientBasicsSchema.parse(client);
}
