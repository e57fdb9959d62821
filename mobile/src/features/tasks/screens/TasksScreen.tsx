import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Header } from '@/components/layout/Header';
import { NewButton } from '@/components/layout/NewButton';
import { Screen } from '@/components/layout/Screen';
import { SectionListPage } from '@/components/layout/SectionListPage';
import { Segments } from '@/components/layout/Segments';
import { useAccount } from '@/services/session/useAccount';
import { useToday } from '@/services/useNow';

import { TaskRow } from '../components/TaskRow';
import { useTasks } from '../hooks/useTasks';
import { taskSections } from '../task-sections';

const WHOSE = [
  { value: 'mine', label: 'Mine' },
  { value: 'everyone', label: 'Everyone’s' },
] as const;

export function TasksScreen(): ReactNode {
  const { userId } = useAccount();
  const today = useToday();
  const [whose, setWhose] = useState<(typeof WHOSE)[number]['value']>('mine');
  // A change that waits for a decision is this person's, whoever has the task.
  const tasks = useTasks().filter(
    (task) => whose === 'everyone' || task.assigneeId === userId || task.local.setback,
  );

  const empty = (
    <EmptyState
      icon="checkbox-outline"
      title={whose === 'mine' ? 'No tasks for you' : 'No tasks yet'}
      message="Note what needs doing, for yourself or a colleague, with or without a signal."
    >
      <Button label="Add task" onPress={() => router.navigate('/task-form')} />
    </EmptyState>
  );

  return (
    <Screen>
      <Header title="Tasks" action={<NewButton href="/task-form" />} />
      <SectionListPage
        header={<Segments segments={WHOSE} value={whose} onChange={setWhose} />}
        sections={taskSections(tasks, today)}
        renderRow={(task) => <TaskRow task={task} hidesDueDate={task.dueDate === today} />}
        footer={tasks.length === 0 && empty}
      />
    </Screen>
  );
}
