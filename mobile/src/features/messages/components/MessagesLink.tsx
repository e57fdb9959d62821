import type { ReactNode } from 'react';

import { LinkRow } from '@/components/layout/LinkRow';

import { useUnreadCount } from '../queries';
import { unreadBadge } from '../unread-badge';

export function MessagesLink(): ReactNode {
  const badge = unreadBadge(useUnreadCount());
  return <LinkRow icon="chatbubbles-outline" title="Messages" badge={badge} href="/messages" />;
}
