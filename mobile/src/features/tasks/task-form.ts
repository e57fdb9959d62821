import { type TaskFields, taskFieldsSchema } from '@feenote/domain/api/tasks';
import { z } from 'zod';

import { taskFieldsOf } from './task-summary';

export interface TaskValues extends Omit<TaskFields, 'caseId'> {
  /** Empty for no case. */
  caseId: string;
}

export const BLANK_TASK: Omit<TaskValues, 'caseId' | 'assigneeId'> = {
  title: '',
  dueDate: null,
  priority: 'normal',
  done: false,
};

export const taskFormSchema: z.ZodType<TaskFields, TaskValues> = z
  .transform<TaskValues, unknown>((values) => ({ ...values, caseId: values.caseId || null }))
  .pipe(taskFieldsSchema);

export function toTaskValues(task: TaskFields): TaskValues {
  return { ...taskFieldsOf(task), caseId: task.caseId ?? '' };
}
