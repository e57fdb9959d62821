import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { FormScreen } from '@/components/form/FormScreen';
import { useOpenedRecord } from '@/services/sync/useOpenedRecord';
import { shownFields } from '@/storage/local-record';

import { TaskForm } from '../components/TaskForm';

export function TaskFormScreen(): ReactNode {
  const { id, caseId = '' } = useLocalSearchParams<{ id?: string; caseId?: string }>();
  const opened = useOpenedRecord('task', id);
  return (
    <FormScreen title={id ? 'Task' : 'Add task'}>
      {opened && (!id || shownFields(opened)) ? (
        <TaskForm opened={opened} caseId={caseId} />
      ) : (
        <EmptyState
          icon="trash-outline"
          tone="quiet"
          title="This task is not available"
          message="It may have been deleted."
        />
      )}
    </FormScreen>
  );
}
