import { messageSchema, newMessageSchema } from '@feenote/domain/api/messages';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useDevice } from '@/device/useDevice';
import { messageOf } from '@/services/api/errors';
import { newId } from '@/services/ids';
import { useOnlineChange } from '@/services/queries/useOnlineChange';
import { useAccount } from '@/services/session/useAccount';

import { messagesUrl } from '../queries';

interface Composer {
  text: string;
  setText: (text: string) => void;
  send: () => Promise<void>;
  failure: string | undefined;
}

/** What is typed in a client's thread. It is stored as it is typed, so it outlasts the app. */
export function useDraftText(clientId: string): string {
  const { store } = useAccount().records.messageDrafts;
  return useStore(store, (drafts) => drafts.get(clientId)?.text ?? '');
}

export function useComposer(clientId: string, onSent: () => void): Composer {
  const device = useDevice();
  const drafts = useAccount().records.messageDrafts;
  const change = useOnlineChange();
  const text = useDraftText(clientId);
  const [failure, setFailure] = useState<string>();

  function setText(typed: string): void {
    const unanswered = drafts.get(clientId)?.unanswered ?? null;
    drafts.write([[clientId, typed === '' ? null : { text: typed, unanswered }]]);
  }

  async function post(body: string): Promise<void> {
    // The same words keep their id, so a retry doubles nothing. Other words are another message.
    const earlier = drafts.get(clientId)?.unanswered;
    const message = earlier?.body === body ? earlier : { id: newId(device), body };
    drafts.write([[clientId, { text, unanswered: message }]]);
    await change((api) => api.post(messagesUrl(clientId), messageSchema, message));

    const typedMeanwhile = drafts.get(clientId)?.text.replace(text, '');
    drafts.write([[clientId, typedMeanwhile ? { text: typedMeanwhile, unanswered: null } : null]]);
    onSent();
  }

  async function send(): Promise<void> {
    const { data, error } = newMessageSchema.safeParse({ body: text });
    setFailure(error?.issues[0]?.message);
    if (data) await post(data.body).catch((cause: unknown) => setFailure(messageOf(cause)));
  }

  return { text, setText, send, failure };
}
