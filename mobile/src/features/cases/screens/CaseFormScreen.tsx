import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Loaded } from '@/components/feedback/Loaded';
import { FormScreen } from '@/components/form/FormScreen';
import { useAccount } from '@/services/session/useAccount';

import { CaseForm } from '../components/CaseForm';
import { hasBilling, useCase } from '../queries';

export function CaseFormScreen(): ReactNode {
  const { id, clientId } = useLocalSearchParams<{ id?: string; clientId?: string }>();
  return (
    <FormScreen title={id ? 'Edit case' : 'New case'}>
      {id ? <EditCase id={id} /> : <NewCase clientId={clientId} />}
    </FormScreen>
  );
}

function NewCase({ clientId }: { clientId?: string }): ReactNode {
  const clients = useStore(useAccount().records.clients.store);
  const [firstId, secondId] = [...clients.keys()];
  const onlyClientId = secondId ? undefined : firstId;
  return <CaseForm clientId={clientId ?? onlyClientId ?? ''} />;
}

function EditCase({ id }: { id: string }): ReactNode {
  const query = useCase(id);
  return (
    <Loaded query={query}>
      {(matter) => hasBilling(matter) && <CaseForm matter={matter} clientId={matter.clientId} />}
    </Loaded>
  );
}
