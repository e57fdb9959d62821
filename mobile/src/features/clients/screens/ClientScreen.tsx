import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Loaded } from '@/components/feedback/Loaded';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollPage } from '@/components/layout/ScrollPage';
import { Section } from '@/components/layout/Section';
import { TextButton } from '@/components/TextButton';
import { InvoiceGroup } from '@/features/invoices/components/InvoiceGroup';

import { ClientCases } from '../components/ClientCases';
import { ClientContact } from '../components/ClientContact';
import { ClientPortal } from '../components/ClientPortal';
import { ClientSummary } from '../components/ClientSummary';
import { useClient } from '../queries';

export function ClientScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useClient(id);
  const edit = (): void => router.navigate({ pathname: '/client-form', params: { id } });
  return (
    <Screen>
      <Header title="Client" action={query.data && <TextButton label="Edit" onPress={edit} />} />
      <ScrollPage>
        <Loaded query={query}>
          {(client) => (
            <>
              <ClientSummary client={client} />
              <ClientContact client={client} />
              <ClientPortal client={client} onEdit={edit} />
              <ClientCases clientId={client.id} />
              <Section title="Invoices">
                <InvoiceGroup filter={{ clientId: client.id }} />
              </Section>
            </>
          )}
        </Loaded>
      </ScrollPage>
    </Screen>
  );
}
