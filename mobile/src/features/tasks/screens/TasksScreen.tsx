import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { NoMatches } from '@/components/feedback/NoMatches';
import { SearchInput } from '@/components/form/SearchInput';
import { Header } from '@/components/layout/Header';
import { NewButton } from '@/components/layout/NewButton';
import { Screen } from '@/components/layout/Screen';
import { SectionListPage } from '@/components/layout/SectionListPage';
import { type Segment, Segments } from '@/components/layout/Segments';
import { FirstPull } from '@/features/sync/components/FirstPull';
import { useAccount } from '@/services/session/useAccount';
import { useToday } from '@/services/useNow';

import { TaskRow } from '../components/TaskRow';
import { useTasks } from '../hooks/useTasks';
import { useTaskSearch } from '../hooks/useTaskSearch';
import { taskSections } from '../task-sections';

type Whose = 'mine' | 'everyone';

const WHOSE: Segment<Whose>[] = [
  { value: 'mine', label: 'Mine' },
  { value: 'everyone', label: 'Everyone’s' },
];

const MOST_WITHOUT_SEARCH = 12;

export function TasksScreen(): ReactNode {
  const { userId } = useAccount();
  const today = useToday();
  const [whose, setWhose] = useState<Whose>('mine');
  const [search, setSearch] = useState('');
  // A change that waits for a decision is this person's, whoever has the task.
  const tasks = useTasks().filter(
    (task) => whose === 'everyone' || task.assigneeId === userId || task.local.setback,
  );
  const found = useTaskSearch(tasks, search);
  const isSearching = search !== '';

  const header = (
    <>
      <Segments<Whose> segments={WHOSE} value={whose} onChange={setWhose} />
      <FirstPull />
      {(isSearching || tasks.length > MOST_WITHOUT_SEARCH) && (
        <SearchInput label="Search tasks" value={search} onChange={setSearch} />
      )}
    </>
  );
  const empty = isSearching ? <NoMatches /> : <NoTasks whose={whose} />;

  return (
    <Screen>
      <Header title="Tasks" action={<NewButton href="/task-form" />} />
      <SectionListPage
        header={header}
        sections={taskSections(found, today)}
        renderRow={(task) => <TaskRow task={task} today={today} />}
        footer={found.length === 0 && empty}
      />
    </Screen>
  );
}

function NoTasks({ whose }: { whose: Whose }): ReactNode {
  return (
    <EmptyState
      icon="checkbox-outline"
      title={whose === 'mine' ? 'No tasks for you' : 'No tasks yet'}
      message="Note what needs doing, for yourself or a colleague, with or without a signal."
    >
      <Button label="Add task" onPress={() => router.navigate('/task-form')} />
    </EmptyState>
  );
}
