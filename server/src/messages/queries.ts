import type { Message } from '@feenote/domain/api/messages';
import type { Page, PageQuery } from '@feenote/domain/api/pages';

import type { FirmContext } from '../context.ts';
import { allOf } from '../database/conditions.ts';
import { cursorParameters, PAGE_LIMIT, toPage } from '../database/paging.ts';
import { notFound } from '../http/refusal.ts';

/** What one of the two parties has written in a client's thread. */
export type Side = Pick<Message, 'clientId' | 'sender'>;

const SELECT_THREAD = `
  SELECT id, clientId, sender, userId, body, sentAt, readAt FROM messages
  WHERE firmId = :firmId AND clientId = :clientId`;

const OF_SIDE = 'firmId = :firmId AND clientId = :clientId AND sender = :sender';

export function findMessage(
  { database, firmId }: FirmContext,
  clientId: string,
  id: string,
): Message | undefined {
  return database.get<Message>(`${SELECT_THREAD} AND id = :id`, { firmId, clientId, id });
}

export function getMessage(context: FirmContext, clientId: string, id: string): Message {
  const message = findMessage(context, clientId, id);
  if (!message) throw notFound('message');
  return message;
}

export function listMessages(
  { database, firmId }: FirmContext,
  clientId: string,
  { cursor }: PageQuery,
): Page<Message> {
  const select = allOf(SELECT_THREAD, cursor && '(sentAt, id) < (:cursorKey, :cursorId)');
  const rows = database.all<Message>(`${select} ORDER BY sentAt DESC, id DESC ${PAGE_LIMIT}`, {
    firmId,
    clientId,
    ...cursorParameters(cursor),
  });
  return toPage(rows, 'sentAt');
}

/** Without a client, it counts across the firm. */
export function countUnread(
  { database, firmId }: FirmContext,
  { sender, clientId }: Pick<Side, 'sender'> & Partial<Side>,
): number {
  const where = allOf(
    'firmId = :firmId AND sender = :sender AND readAt IS NULL',
    clientId && 'clientId = :clientId',
  );
  const sql = `SELECT count(*) AS count FROM messages WHERE ${where}`;
  return database.one<{ count: number }>(sql, { firmId, sender, clientId }).count;
}

export function countSentSince({ database, firmId }: FirmContext, side: Side, since: Date): number {
  return database.one<{ count: number }>(
    `SELECT count(*) AS count FROM messages WHERE ${OF_SIDE} AND sentAt > :since`,
    { ...side, firmId, since: since.toISOString() },
  ).count;
}

export function hasUnreadAnnouncedSince(
  { database, firmId }: FirmContext,
  side: Side,
  since: Date,
): boolean {
  return database.exists(
    `SELECT 1 FROM messages
     WHERE ${OF_SIDE} AND readAt IS NULL AND announced = 1 AND sentAt > :since`,
    { ...side, firmId, since: since.toISOString() },
  );
}

export function insertMessage(
  { database, firmId }: FirmContext,
  message: Message,
  announced: boolean,
): void {
  const row = { ...message, firmId, announced: Number(announced) };
  database.run(
    `INSERT INTO messages (id, firmId, clientId, sender, userId, body, sentAt, announced)
     VALUES (:id, :firmId, :clientId, :sender, :userId, :body, :sentAt, :announced)`,
    row,
  );
  database.run(
    `INSERT INTO message_threads (clientId, firmId, lastMessageId, lastSentAt)
     VALUES (:clientId, :firmId, :id, :sentAt)
     ON CONFLICT (clientId) DO UPDATE SET lastMessageId = :id, lastSentAt = :sentAt`,
    row,
  );
}

/** Marks what `sender` wrote, as far as the newest message that the reader was shown. */
export function markRead(
  { database, clock, firmId }: FirmContext,
  sender: Message['sender'],
  { clientId, sentAt, id }: Message,
): void {
  database.run(
    `UPDATE messages SET readAt = :now
     WHERE ${OF_SIDE} AND readAt IS NULL AND (sentAt, id) <= (:sentAt, :id)`,
    { firmId, clientId, sender, sentAt, id, now: clock().toISOString() },
  );
}
