import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { useLikelyCaseId } from '@/features/cases/hooks/useRecentCases';
import { EntryGate } from '@/features/entries/components/EntryGate';
import { useOpenedRecord } from '@/services/sync/useOpenedRecord';

import { ExpenseForm } from '../components/ExpenseForm';

export function ExpenseFormScreen(): ReactNode {
  const params = useLocalSearchParams<{ id?: string; caseId?: string }>();
  const opened = useOpenedRecord('expense', params.id);
  const caseId = useLikelyCaseId(params.caseId);
  return (
    <FormScreen title={params.id ? 'Expense' : 'Add expense'}>
      <EntryGate opened={opened}>
        {(entry) => <ExpenseForm opened={entry} likelyCaseId={caseId} />}
      </EntryGate>
    </FormScreen>
  );
}
