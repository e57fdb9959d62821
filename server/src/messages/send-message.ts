import type { Message, NewMessage } from '@feenote/domain/api/messages';
import { LIMITS } from '@feenote/domain/limits';
import { subHours } from 'date-fns/subHours';

import { announceMessage, needsAnnouncing } from './notices.ts';
import { countSentSince, getMessage, insertMessage, type Side } from './queries.ts';
import { logActivity } from '../activity/queries.ts';
import { getClient } from '../clients/queries.ts';
import type { FirmContext } from '../context.ts';
import { isRepeatedCreate, newId } from '../database/ids.ts';
import { tooOften } from '../http/refusal.ts';

export function sendMessage(
  context: FirmContext,
  side: Side,
  { id = newId(), body }: NewMessage,
): Message {
  return context.database.transaction(() => {
    const client = getClient(context, side.clientId);
    if (isRepeatedCreate(context, 'messages', id)) return getMessage(context, client.id, id);
    if (side.sender === 'client') refuseFlood(context, side);

    const sentAt = context.clock().toISOString();
    const message = { ...side, id, body, sentAt, userId: context.user?.id ?? null, readAt: null };
    const announced = client.portalEnabled && needsAnnouncing(context, side);
    insertMessage(context, message, announced);
    if (announced) announceMessage(context, side.sender, client);
    logActivity(context, 'created', 'message', id);
    return message;
  });
}

function refuseFlood(context: FirmContext, side: Side): void {
  const limit = LIMITS.portalMessagesInHour;
  if (countSentSince(context, side, subHours(context.clock(), 1)) < limit) return;
  throw tooOften('too_many_messages', `You can send ${limit} messages an hour. Try again later.`);
}
