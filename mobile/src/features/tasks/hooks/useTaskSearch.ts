import { searchable, searchWords } from '@feenote/domain/search';
import { useDeferredValue } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/services/session/useAccount';

import type { TaskSummary } from '../task-summary';

/** The tasks whose title, case and assignee hold every word of the search. */
export function useTaskSearch(tasks: TaskSummary[], search: string): TaskSummary[] {
  const { records } = useAccount();
  const cases = useStore(records.cases.store);
  const team = useStore(records.team.store);
  const words = searchWords(useDeferredValue(search));
  if (words.length === 0) return tasks;

  return tasks.filter(({ title, caseId, assigneeId }) => {
    const matter = caseId === null ? undefined : cases.get(caseId);
    const text = searchable(title, matter?.title ?? '', team.get(assigneeId)?.name ?? '');
    return words.every((word) => text.includes(word));
  });
}
