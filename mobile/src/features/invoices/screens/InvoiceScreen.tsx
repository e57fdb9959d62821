import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Loaded } from '@/components/feedback/Loaded';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollPage } from '@/components/layout/ScrollPage';
import { DisputeNotice } from '@/features/payments/components/DisputeNotice';
import { InvoicePayments } from '@/features/payments/components/InvoicePayments';

import { BalanceCard } from '../components/BalanceCard';
import { ExcessNotice } from '../components/ExcessNotice';
import { InvoiceActions } from '../components/InvoiceActions';
import { InvoiceDetails } from '../components/InvoiceDetails';
import { InvoiceMenu } from '../components/InvoiceMenu';
import { useInvoice } from '../queries';

export function InvoiceScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useInvoice(id);
  return (
    <Screen>
      <Header
        title={query.data?.number ?? 'Invoice'}
        action={query.data && <InvoiceMenu invoice={query.data} />}
      />
      <ScrollPage>
        <Loaded query={query}>
          {(invoice) => (
            <>
              <BalanceCard invoice={invoice} />
              <DisputeNotice invoice={invoice} />
              <ExcessNotice invoice={invoice} />
              <InvoiceActions invoice={invoice} />
              <InvoicePayments invoice={invoice} />
              <InvoiceDetails invoice={invoice} />
            </>
          )}
        </Loaded>
      </ScrollPage>
    </Screen>
  );
}
