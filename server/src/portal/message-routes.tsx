import { newMessageSchema } from '@feenote/domain/api/messages';
import { type PageQuery, pageQuerySchema } from '@feenote/domain/api/pages';
import { idSchema } from '@feenote/domain/api/values';
import type { VNode } from 'preact';
import { z } from 'zod';

import type { MessageDraft } from './pages/MessageForm.tsx';
import { MessagesPage } from './pages/MessagesPage.tsx';
import { latestMessagePath } from './paths.ts';
import type { Visit } from './visit.ts';
import { newId } from '../database/ids.ts';
import { HTML_PAGE, REDIRECT } from '../http/answers.ts';
import { brokenRule, Refusal } from '../http/refusal.ts';
import type { Routes } from '../http/routes.ts';
import { findMessage, listMessages, markRead } from '../messages/queries.ts';
import { sendMessage } from '../messages/send-message.ts';
import { sendPage } from '../pages/send-page.ts';

export function messageRoutes(routes: Routes): void {
  routes.get('/messages', {
    schema: {
      summary: 'Show the messages with the firm, and mark them read',
      querystring: pageQuerySchema,
      response: HTML_PAGE,
    },
    handler: ({ visit, query }, reply) =>
      sendPage(reply, readThread(visit, query, { id: newId(), body: '' })),
  });

  routes.post('/messages', {
    schema: {
      summary: 'Send a message to the firm',
      body: z.object({ id: idSchema, body: z.string() }),
      response: REDIRECT,
    },
    handler: ({ visit, body: draft }, reply) => {
      try {
        sendDraft(visit, draft);
        return reply.redirect(latestMessagePath(visit.client.id), 303);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const page = readThread(visit, {}, { ...draft, error: error.message });
        return sendPage(reply.code(error.status), page);
      }
    },
  });
}

function readThread(visit: Visit, query: PageQuery, draft: MessageDraft): VNode {
  const page = listMessages(visit, visit.client.id, query);
  const [newest] = page.items;
  if (newest) markRead(visit, 'firm', newest);
  return <MessagesPage visit={visit} page={page} isLatest={!query.cursor} draft={draft} />;
}

function sendDraft(visit: Visit, draft: MessageDraft): void {
  const { data, error } = newMessageSchema.safeParse(draft);
  if (error) throw brokenRule('body', error.issues.map((issue) => issue.message).join(' '));

  // The id makes a second tap send nothing more. But Back can bring up a sent form, to be reworded.
  const earlier = findMessage(visit, visit.client.id, draft.id);
  const id = earlier && earlier.body !== data.body ? newId() : draft.id;
  sendMessage(visit, { clientId: visit.client.id, sender: 'client' }, { id, body: data.body });
}
