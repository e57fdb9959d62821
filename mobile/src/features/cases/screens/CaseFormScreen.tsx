import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Loaded } from '@/components/feedback/Loaded';
import { FormScreen } from '@/components/form/FormScreen';
import { useCloseModal } from '@/components/useCloseModal';
import { useHasPulled } from '@/features/sync/hooks/useHasPulled';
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
  const hasPulled = useHasPulled();
  if (!clientId && hasPulled && clients.size === 0) return <NeedsClient />;

  const [firstId, secondId] = [...clients.keys()];
  const onlyClientId = secondId ? undefined : firstId;
  return <CaseForm clientId={clientId ?? onlyClientId ?? ''} />;
}

function NeedsClient(): ReactNode {
  const close = useCloseModal();
  const addClient = (): void => close(() => router.navigate('/client-form'));
  return (
    <EmptyState
      icon="people-outline"
      title="Add a client first"
      message="Every case belongs to a client."
    >
      <Button label="Add client" icon="add" onPress={addClient} />
    </EmptyState>
  );
}

function EditCase({ id }: { id: string }): ReactNode {
  const query = useCase(id);
  return (
    <Loaded query={query}>
      {(matter) => hasBilling(matter) && <CaseForm matter={matter} clientId={matter.clientId} />}
    </Loaded>
  );
}
