import type { Thread } from '@feenote/domain/api/messages';
import { localDay } from '@feenote/domain/days';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/layout/ListRow';
import { useFormats } from '@/services/useFormats';
import { useToday } from '@/services/useNow';

import { threadHref } from '../thread-href';
import { unreadBadge } from '../unread-badge';

export function ThreadRow({ thread }: { thread: Thread }): ReactNode {
  const { shortDay, time } = useFormats();
  const today = useToday();
  const { body, sender, sentAt } = thread.lastMessage;
  const day = localDay(new Date(sentAt));
  const preview = body.replace(/\s+/g, ' ');
  return (
    <ListRow
      leading={<Avatar name={thread.clientName} />}
      title={thread.clientName}
      subtitle={sender === 'firm' ? `You: ${preview}` : preview}
      value={day === today ? time(sentAt) : shortDay(day)}
      badge={unreadBadge(thread.unreadCount)}
      onPress={() => router.navigate(threadHref(thread.id))}
    />
  );
}
