import type { TaskFields } from '@feenote/domain/api/tasks';

import type { FormControl } from '@/components/form/field-props';
import { useModalForm } from '@/components/form/useModalForm';
import type { Question } from '@/device/device';
import { useAccount } from '@/services/session/useAccount';
import { shownFields } from '@/storage/local-record';

import { BLANK_TASK, taskFormSchema, type TaskValues, toTaskValues } from '../task-form';
import type { LocalTask } from '../task-summary';

interface TaskForm {
  control: FormControl<TaskValues>;
  save: () => Promise<void>;
  /** Null for a new task. */
  remove: (() => Promise<void>) | null;
}

const DELETE: Question = {
  title: 'Delete this task?',
  message: 'This cannot be undone.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

export function useTaskForm(opened: LocalTask, caseId: string): TaskForm {
  const { editor, userId } = useAccount();
  const existing = shownFields(opened);
  const form = useModalForm(
    taskFormSchema,
    existing ? toTaskValues(existing) : { ...BLANK_TASK, caseId, assigneeId: userId },
  );

  function store(fields: TaskFields | null): void {
    editor.save(opened, fields);
    form.finish(fields ? 'Task saved' : 'Task deleted');
  }

  return {
    control: form.control,
    save: () => form.submit(store),
    remove: existing && (() => form.confirmThen(DELETE, () => store(null))),
  };
}
