import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Loaded } from '@/components/feedback/Loaded';
import { FormScreen } from '@/components/form/FormScreen';

import { ClientForm } from '../components/ClientForm';
import { useClient } from '../queries';

export function ClientFormScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <FormScreen title={id ? 'Edit client' : 'New client'}>
      {id ? <EditClient id={id} /> : <ClientForm />}
    </FormScreen>
  );
}

function EditClient({ id }: { id: string }): ReactNode {
  const query = useClient(id);
  return <Loaded query={query}>{(client) => <ClientForm client={client} />}</Loaded>;
}
