import {
  type Message,
  messageSchema,
  type Thread,
  threadSchema,
  unreadSchema,
} from '@feenote/domain/api/messages';

import { clientUrl } from '@/features/clients/queries';
import { type OnlineList, useOnlineList } from '@/services/queries/useOnlineList';
import { useOnlineRecord } from '@/services/queries/useOnlineRecord';

export function useThreads(): OnlineList<Thread> {
  return useOnlineList('/messages', threadSchema);
}

export function useUnreadCount(): number {
  return useOnlineRecord('/messages/unread', unreadSchema).data?.unreadCount ?? 0;
}

/** Newest first. */
export function useMessages(clientId: string): OnlineList<Message> {
  return useOnlineList(messagesUrl(clientId), messageSchema);
}

export function messagesUrl(clientId: string): string {
  return `${clientUrl(clientId)}/messages`;
}
