import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Loaded } from '@/components/feedback/Loaded';
import { Group } from '@/components/layout/Group';
import { Header } from '@/components/layout/Header';
import { LinkRow } from '@/components/layout/LinkRow';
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
              <Group>
                <LinkRow
                  icon="shield-checkmark-outline"
                  title="Data and deletion"
                  subtitle="Download their data, or handle a request"
                  href={{ pathname: '/client-deletion/[id]', params: { id, from: 'client' } }}
                />
              </Group>
            </>
          )}
        </Loaded>
      </ScrollPage>
    </Screen>
  );
}
