import type { Message } from '@feenote/domain/api/messages';
import type { ReactNode, Ref } from 'react';
import { FlatList, ScrollView } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { ListStatus } from '@/components/feedback/ListStatus';
import { Loading } from '@/components/feedback/Loading';

import { useMarkRead } from '../hooks/useMarkRead';
import { useMessages } from '../queries';
import { MessageBubble } from './MessageBubble';

interface Props {
  ref: Ref<FlatList<Message>>;
  clientId: string;
}

export function MessageList({ ref, clientId }: Props): ReactNode {
  const list = useMessages(clientId);
  const messages = list.items;
  useMarkRead(messages);

  const status = <ListStatus list={list} empty={<NoMessages />} more={<Loading />} />;
  if (!messages?.length) return <ScrollView>{status}</ScrollView>;
  return (
    // Inverted, which FlashList cannot be, so that the newest stays in sight as the keyboard opens.
    <FlatList
      ref={ref}
      inverted
      data={messages}
      renderItem={({ item, index }) => (
        <MessageBubble message={item} previous={messages[index + 1]} />
      )}
      ListFooterComponent={status}
      onEndReached={list.loadMore}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

function NoMessages(): ReactNode {
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title="Write the first message"
      message="The client reads it in the portal. Their e-mail says only that it is there."
    />
  );
}
