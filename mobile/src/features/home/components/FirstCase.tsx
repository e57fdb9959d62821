import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Card } from '@/components/layout/Card';
import { useHasPulled } from '@/features/sync/hooks/useHasPulled';
import { useAccount, useIsAdmin } from '@/services/session/useAccount';

/** Leads a new firm to its first case, since nothing can be logged without one. */
export function FirstCase(): ReactNode {
  const { records } = useAccount();
  const hasPulled = useHasPulled();
  const hasCases = useStore(records.cases.store, (cases) => cases.size > 0);
  if (!hasPulled || hasCases) return null;
  return (
    <Card flush>
      <NextStep />
    </Card>
  );
}

function NextStep(): ReactNode {
  const isAdmin = useIsAdmin();
  const hasClients = useStore(useAccount().records.clients.store, (clients) => clients.size > 0);

  if (!isAdmin) {
    return (
      <EmptyState
        icon="briefcase-outline"
        title="No cases yet"
        message="You can log time and expenses once an admin opens a case."
      />
    );
  }
  if (!hasClients) {
    return (
      <EmptyState
        icon="people-outline"
        title="Add your first client"
        message="Then open a case for them, and you are ready to log time."
      >
        <Button label="Add client" icon="add" onPress={() => router.navigate('/client-form')} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="briefcase-outline"
      title="Open your first case"
      message="Time, expenses and invoices all belong to a case."
    >
      <Button label="Add case" icon="add" onPress={() => router.navigate('/case-form')} />
    </EmptyState>
  );
}
