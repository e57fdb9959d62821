import type { CaseStatus } from '@feenote/domain/api/cases';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useIsAdmin } from '@/services/session/useAccount';

export function NoCases({ status, form }: { status: CaseStatus; form: Href }): ReactNode {
  const isAdmin = useIsAdmin();
  const state = { icon: 'briefcase-outline', title: `No ${status} cases` } as const;

  if (status === 'closed') {
    const message = 'A closed case keeps its history, and takes no new time or expenses.';
    return <EmptyState {...state} tone="quiet" message={message} />;
  }
  if (!isAdmin) {
    return (
      <EmptyState {...state} message="Ask an admin to add the case that you are working on." />
    );
  }
  return (
    <EmptyState {...state} message="Add one for each matter that the firm takes on.">
      <Button label="Add case" icon="add" onPress={() => router.navigate(form)} />
    </EmptyState>
  );
}
