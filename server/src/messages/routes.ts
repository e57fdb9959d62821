import {
  messageSchema,
  newMessageSchema,
  readMarkSchema,
  threadSchema,
  unreadSchema,
} from '@feenote/domain/api/messages';
import { pageOf, pageQuerySchema } from '@feenote/domain/api/pages';

import { listThreads } from './inbox-queries.ts';
import { countUnread, getMessage, listMessages, markRead } from './queries.ts';
import { sendMessage } from './send-message.ts';
import { adminOnly } from '../accounts/guards.ts';
import { getClient } from '../clients/queries.ts';
import { NO_CONTENT } from '../http/answers.ts';
import { idParams, type Routes } from '../http/routes.ts';

export function messageRoutes(routes: Routes): void {
  routes.get('/messages', {
    onRequest: adminOnly,
    schema: {
      summary: 'List the threads with clients, newest first',
      querystring: pageQuerySchema,
      response: { 200: pageOf(threadSchema) },
    },
    handler: ({ caller, query }) => listThreads(caller, query),
  });

  routes.get('/messages/unread', {
    onRequest: adminOnly,
    schema: { summary: 'Count the unread messages from clients', response: { 200: unreadSchema } },
    handler: ({ caller }) => ({ unreadCount: countUnread(caller, { sender: 'client' }) }),
  });

  routes.get('/clients/:id/messages', {
    onRequest: adminOnly,
    schema: {
      summary: 'List the messages with a client, newest first',
      params: idParams,
      querystring: pageQuerySchema,
      response: { 200: pageOf(messageSchema) },
    },
    handler: ({ caller, params, query }) =>
      listMessages(caller, getClient(caller, params.id).id, query),
  });

  routes.post('/clients/:id/messages', {
    onRequest: adminOnly,
    schema: {
      summary: 'Send a message to a client’s portal',
      params: idParams,
      body: newMessageSchema,
      response: { 200: messageSchema },
    },
    handler: ({ caller, params, body }) =>
      sendMessage(caller, { clientId: params.id, sender: 'firm' }, body),
  });

  routes.post('/clients/:id/messages/read', {
    onRequest: adminOnly,
    schema: {
      summary: 'Mark a client’s messages read, as far as `upToId`',
      params: idParams,
      body: readMarkSchema,
      response: NO_CONTENT,
    },
    handler: ({ caller, params, body }, reply) => {
      markRead(caller, 'client', getMessage(caller, params.id, body.upToId));
      reply.code(204).send();
    },
  });
}
