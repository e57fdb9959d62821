import { formatCount } from '@feenote/domain/formats';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { LongGroup } from '@/components/layout/LongGroup';
import { Section } from '@/components/layout/Section';
import { TextButton } from '@/components/TextButton';
import { useAccount } from '@/services/session/useAccount';
import { useToday } from '@/services/useNow';

import { useTasks } from '../hooks/useTasks';
import { mostPressingFirst, standingOf } from '../task-sections';
import { TaskRow } from './TaskRow';

/** This person's tasks for today, under a count of those that they have missed. */
export function DueToday(): ReactNode {
  const { userId } = useAccount();
  const today = useToday();
  const mine = useTasks().filter((task) => task.assigneeId === userId);
  const due = mine.filter((task) => standingOf(task, today) === 'today');
  const overdue = mine.filter((task) => standingOf(task, today) === 'overdue');
  if (due.length === 0 && overdue.length === 0) return null;

  return (
    <Section prominent title="Due today" aside={<TextButton label="See all" onPress={openTasks} />}>
      {overdue.length > 0 && (
        <Notice
          tone="bad"
          message={`${formatCount(overdue.length, 'task is', 'tasks are')} overdue`}
          onPress={openTasks}
        />
      )}
      {due.length > 0 && (
        <LongGroup
          items={mostPressingFirst(due)}
          renderItem={(task) => <TaskRow task={task} today={today} />}
        />
      )}
    </Section>
  );
}

function openTasks(): void {
  router.navigate('/tasks');
}
