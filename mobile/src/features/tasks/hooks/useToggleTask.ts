import { showUndoToast } from '@/components/feedback/show-toast';
import { useAccount } from '@/services/session/useAccount';
import { latestFields } from '@/storage/local-record';

import { taskFieldsOf, type TaskSummary } from '../task-summary';

export function useToggleTask(): (task: TaskSummary) => void {
  const { editor, records } = useAccount();

  // Reads the task afresh, so that an undo keeps whatever else has changed since the tick.
  function setDone(id: string, done: boolean): void {
    const local = records.editable.task.get(id);
    const fields = local && latestFields(local);
    if (fields) editor.save(local, { ...taskFieldsOf(fields), done });
  }

  return ({ id, done }) => {
    setDone(id, !done);
    showUndoToast(done ? 'Task reopened' : 'Task done', () => setDone(id, done));
  };
}
