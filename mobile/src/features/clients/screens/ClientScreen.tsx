import type { Client } from '@feenote/domain/api/clients';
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

import { ClientActions } from '../components/ClientActions';
import { ClientCases } from '../components/ClientCases';
import { ClientContact } from '../components/ClientContact';
import { ClientPortal } from '../components/ClientPortal';
import { ClientSummary } from '../components/ClientSummary';
import { useClient, useClientCopy } from '../queries';

export function ClientScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useClient(id);
  const copy = useClientCopy(id);
  const known = query.data ?? copy;
  const edit = (): void => router.navigate({ pathname: '/client-form', params: { id } });
  return (
    <Screen>
      <Header title="Client" action={query.data && <TextButton label="Edit" onPress={edit} />} />
      <ScrollPage>
        {known && (
          <>
            <ClientSummary client={known} />
            <ClientActions client={known} onEdit={edit} />
            <ClientCases client={known} />
          </>
        )}
        <Loaded query={query}>
          {(client) => <OnlineSections client={client} onEdit={edit} />}
        </Loaded>
      </ScrollPage>
    </Screen>
  );
}

function OnlineSections({ client, onEdit }: { client: Client; onEdit: () => void }): ReactNode {
  const { id, name } = client;
  return (
    <>
      <Section title="Invoices">
        <InvoiceGroup owner={name} filter={{ clientId: id }} />
      </Section>
      <ClientPortal client={client} onEdit={onEdit} />
      <ClientContact client={client} />
      <Group>
        <LinkRow
          icon="shield-checkmark-outline"
          title="Data and deletion"
          subtitle="Download their data, or handle a request"
          href={{ pathname: '/client-deletion/[id]', params: { id, from: 'client' } }}
        />
      </Group>
    </>
  );
}
