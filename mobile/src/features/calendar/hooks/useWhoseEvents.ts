import { useStore } from 'zustand';

import { useRecentCases } from '@/features/cases/hooks/useRecentCases';
import { useTasks } from '@/features/tasks/hooks/useTasks';
import { creatorOf } from '@/services/calendar/reminders';
import { useAccount } from '@/services/session/useAccount';

import type { EventFilter } from '../shown-events';

export type Whose = 'mine' | 'all';

const LARGEST_SMALL_FIRM = 10;

/** A small firm shares one calendar. In a larger one, that would bury a person's own events. */
export function useUsualWhose(): Whose {
  const team = useStore(useAccount().records.team.store);
  const activeCount = [...team.values()].filter(({ active }) => active).length;
  return activeCount > LARGEST_SMALL_FIRM ? 'mine' : 'all';
}

/** A person's events are those they made, and those of the cases where they have work or a task. */
export function useWhoseEvents(whose: Whose): EventFilter {
  const { userId } = useAccount();
  const myTasks = useTasks().filter(({ assigneeId, done }) => assigneeId === userId && !done);
  const myCaseIds = new Set([
    ...useRecentCases().map(({ id }) => id),
    ...myTasks.map(({ caseId }) => caseId),
  ]);

  return ({ caseId }, local) => {
    if (whose === 'all' || creatorOf(local, userId) === userId) return true;
    return caseId !== null && myCaseIds.has(caseId);
  };
}
