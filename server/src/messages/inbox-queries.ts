import type { Message, Thread } from '@feenote/domain/api/messages';
import type { Page, PageQuery } from '@feenote/domain/api/pages';

import type { FirmContext } from '../context.ts';
import { countUnread } from './queries.ts';
import { allOf } from '../database/conditions.ts';
import { cursorParameters, PAGE_LIMIT, toPage } from '../database/paging.ts';

export function listThreads(context: FirmContext, { cursor }: PageQuery): Page<Thread> {
  const where = allOf(
    'threads.firmId = :firmId',
    cursor && '(lastSentAt, threads.clientId) < (:cursorKey, :cursorId)',
  );
  const rows = context.database.all<Message & { clientName: string }>(
    `SELECT messages.id, threads.clientId, sender, userId, body, sentAt, readAt,
       clients.name AS clientName
     FROM message_threads AS threads
     JOIN messages ON messages.id = lastMessageId
     JOIN clients ON clients.id = threads.clientId
     WHERE ${where} ORDER BY lastSentAt DESC, threads.clientId DESC ${PAGE_LIMIT}`,
    { firmId: context.firmId, ...cursorParameters(cursor) },
  );
  const threads = rows.map(({ clientName, ...lastMessage }) => {
    const { clientId, sentAt } = lastMessage;
    const unreadCount = countUnread(context, { clientId, sender: 'client' });
    return { id: clientId, sentAt, clientName, lastMessage, unreadCount };
  });
  return toPage(threads, 'sentAt');
}
