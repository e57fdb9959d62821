import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Header } from '@/components/layout/Header';
import { OnlineListPage } from '@/components/layout/OnlineListPage';
import { Screen } from '@/components/layout/Screen';

import { RequestRow } from '../components/RequestRow';
import { useRequests } from '../queries';

export function RequestsScreen(): ReactNode {
  const requests = useRequests();
  return (
    <Screen>
      <Header title="Deletion requests" />
      <OnlineListPage
        list={requests}
        renderRow={(request) => <RequestRow request={request} />}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title="Nobody has asked to be deleted"
            message="Requests from the team and the portal appear here. If a client asks another way, log it under Data and deletion on their page."
          />
        }
      />
    </Screen>
  );
}
