import type { Thread } from '@feenote/domain/api/messages';
import { localDay } from '@feenote/domain/days';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/layout/ListRow';
import { useMe } from '@/services/session/useAccount';
import { useFormats } from '@/services/useFormats';
import { useToday } from '@/services/useNow';

import { useDraftText } from '../hooks/useComposer';
import { threadHref } from '../thread-href';
import { unreadBadge } from '../unread-badge';

export function ThreadRow({ thread }: { thread: Thread }): ReactNode {
  const { shortDay, time } = useFormats();
  const today = useToday();
  const preview = usePreview(thread);
  const { sentAt } = thread.lastMessage;
  const day = localDay(new Date(sentAt));
  return (
    <ListRow
      leading={<Avatar name={thread.clientName} />}
      title={thread.clientName}
      subtitle={preview.replace(/\s+/g, ' ')}
      value={day === today ? time(sentAt) : shortDay(day)}
      badge={unreadBadge(thread.unreadCount)}
      onPress={() => router.navigate(threadHref(thread.id))}
    />
  );
}

function usePreview({ id, lastMessage: { body, sender, userId } }: Thread): string {
  const me = useMe();
  const draft = useDraftText(id).trim();
  if (draft !== '') return `Draft: ${draft}`;
  if (sender === 'client') return body;
  return `${userId === me.id ? 'You' : 'Your firm'}: ${body}`;
}
