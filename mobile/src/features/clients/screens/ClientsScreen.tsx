import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { NoMatches } from '@/components/feedback/NoMatches';
import { SearchInput } from '@/components/form/SearchInput';
import { Header } from '@/components/layout/Header';
import { NewButton } from '@/components/layout/NewButton';
import { OnlineListPage } from '@/components/layout/OnlineListPage';
import { Screen } from '@/components/layout/Screen';

import { ClientRow } from '../components/ClientRow';
import { useClients } from '../queries';

export function ClientsScreen(): ReactNode {
  const [search, setSearch] = useState('');
  const clients = useClients(search);
  return (
    <Screen>
      <Header title="Clients" action={<NewButton href="/client-form" />} />
      <OnlineListPage
        header={<SearchInput label="Search name or code" value={search} onChange={setSearch} />}
        list={clients}
        renderRow={(client) => <ClientRow client={client} />}
        empty={search === '' ? <NoClients /> : <NoMatches />}
      />
    </Screen>
  );
}

function NoClients(): ReactNode {
  return (
    <EmptyState
      icon="people-outline"
      title="No clients yet"
      message="Add the people and companies that you bill."
    >
      <Button label="Add client" icon="add" onPress={() => router.navigate('/client-form')} />
    </EmptyState>
  );
}
