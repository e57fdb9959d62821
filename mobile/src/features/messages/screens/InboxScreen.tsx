import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Header } from '@/components/layout/Header';
import { OnlineListPage } from '@/components/layout/OnlineListPage';
import { Screen } from '@/components/layout/Screen';

import { ThreadRow } from '../components/ThreadRow';
import { useThreads } from '../queries';

export function InboxScreen(): ReactNode {
  const threads = useThreads();
  return (
    <Screen>
      <Header title="Messages" />
      <OnlineListPage
        list={threads}
        renderRow={(thread) => <ThreadRow thread={thread} />}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title="No messages yet"
            message="Open a client and invite them to the portal. What they write arrives here."
          />
        }
      />
    </Screen>
  );
}
