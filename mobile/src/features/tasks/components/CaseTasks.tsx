import type { CaseBasics } from '@feenote/domain/api/cases';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyNote } from '@/components/feedback/EmptyNote';
import { LongGroup } from '@/components/layout/LongGroup';
import { Section } from '@/components/layout/Section';
import { useToday } from '@/services/useNow';

import { useTasks } from '../hooks/useTasks';
import { taskSections } from '../task-sections';
import { TaskRow } from './TaskRow';

export function CaseTasks({ matter }: { matter: CaseBasics }): ReactNode {
  const today = useToday();
  const tasks = useTasks().filter((task) => task.caseId === matter.id);
  const sections = taskSections(tasks, today).filter(({ items }) => items.length > 0);
  const add = (): void =>
    router.navigate({ pathname: '/task-form', params: { caseId: matter.id } });

  return (
    <>
      {sections.map(({ id, title, items }) => (
        <Section key={id} title={title}>
          <LongGroup
            items={items}
            renderItem={(task) => <TaskRow task={task} today={today} hidesCase />}
          />
        </Section>
      ))}
      {tasks.length === 0 && <EmptyNote>There are no tasks on this case.</EmptyNote>}
      {matter.status === 'open' && (
        <Button label="Add task" icon="add" variant="secondary" onPress={add} />
      )}
    </>
  );
}
