import type { Message } from '@feenote/domain/api/messages';
import { noop } from 'es-toolkit/function';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { noContent } from '@/services/api/api';
import { useAccount } from '@/services/session/useAccount';

import { messagesUrl } from '../queries';

/** Tells the server that these messages, newest first, are on the screen. */
export function useMarkRead(messages: Message[] | undefined): void {
  const { api, catchUp } = useAccount();
  const isOnScreen = useIsFocused();
  const newest = messages?.find(({ sender, readAt }) => sender === 'client' && readAt === null);

  useEffect(() => {
    if (!newest || !isOnScreen) return;
    const url = `${messagesUrl(newest.clientId)}/read`;
    // If this fails they only stay unread, which is not worth an interruption.
    api.post(url, noContent, { upToId: newest.id }).then(catchUp, noop);
  }, [api, catchUp, isOnScreen, newest]);
}
