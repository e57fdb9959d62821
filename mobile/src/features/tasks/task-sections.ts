import type { Day } from '@feenote/domain/days';
import { formatCount } from '@feenote/domain/formats';
import { groupBy, orderBy, sortBy } from 'es-toolkit/array';

import type { ListSection } from '@/components/layout/sectioned-rows';

import type { TaskSummary } from './task-summary';

const SECTIONS = [
  { id: 'undecided', title: 'Needs your decision', sort: mostPressingFirst },
  { id: 'overdue', title: 'Overdue', sort: mostPressingFirst },
  { id: 'today', title: 'Today', sort: mostPressingFirst },
  { id: 'upcoming', title: 'Upcoming', sort: mostPressingFirst },
  { id: 'done', title: 'Done', sort: lastDoneFirst },
] as const;

const PRIORITY_RANKS = { high: 0, normal: 1, low: 2 };
const AFTER_ANY_DATE = '9999-99';

export function taskSections(tasks: TaskSummary[], today: Day): ListSection<TaskSummary>[] {
  const groups: Partial<Record<string, TaskSummary[]>> = groupBy(tasks, (task) =>
    task.local.setback ? 'undecided' : standingOf(task, today),
  );
  return SECTIONS.map(({ id, title, sort }) => {
    const items = sort(groups[id] ?? []);
    return { id, title, items, total: formatCount(items.length, 'task') };
  });
}

/** A task with no due date counts as upcoming. */
export function standingOf(
  { done, dueDate }: TaskSummary,
  today: Day,
): 'overdue' | 'today' | 'upcoming' | 'done' {
  if (done) return 'done';
  if (dueDate === null || dueDate > today) return 'upcoming';
  return dueDate === today ? 'today' : 'overdue';
}

export function mostPressingFirst(tasks: TaskSummary[]): TaskSummary[] {
  return sortBy(tasks, [
    (task) => task.dueDate ?? AFTER_ANY_DATE,
    (task) => PRIORITY_RANKS[task.priority],
    'id',
  ]);
}

function lastDoneFirst(tasks: TaskSummary[]): TaskSummary[] {
  return orderBy(tasks, [(task) => task.doneAt ?? AFTER_ANY_DATE, 'id'], ['desc', 'desc']);
}
