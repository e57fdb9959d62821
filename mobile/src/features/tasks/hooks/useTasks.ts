import { compact } from 'es-toolkit/array';
import { useStore } from 'zustand';

import { useAccount } from '@/services/session/useAccount';

import { summarizeTask, type TaskSummary } from '../task-summary';

/** Every task that this person sees, in no order, from the phone's store alone. */
export function useTasks(): TaskSummary[] {
  const rows = useStore(useAccount().records.editable.task.store);
  return compact([...rows.values()].map(summarizeTask));
}
