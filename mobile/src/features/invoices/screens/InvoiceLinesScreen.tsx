import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Loaded } from '@/components/feedback/Loaded';
import { Card } from '@/components/layout/Card';
import { GroupListPage } from '@/components/layout/GroupListPage';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';

import { LineRow } from '../components/LineRow';
import { Totals } from '../components/Totals';
import { useInvoice } from '../queries';

export function InvoiceLinesScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useInvoice(id);
  return (
    <Screen>
      <Header title="Lines" />
      <Loaded query={query}>
        {(invoice) => (
          <GroupListPage
            header={
              <Card>
                <Totals sums={invoice} />
              </Card>
            }
            items={invoice.lines}
            renderRow={(line) => <LineRow line={line} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}
