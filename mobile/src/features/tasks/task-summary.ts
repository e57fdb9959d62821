import type { TaskFields } from '@feenote/domain/api/tasks';
import { pick } from 'es-toolkit/object';

import { type LocalRecord, serverRecord, shownFields } from '@/storage/local-record';

export type LocalTask = LocalRecord<'task'>;

/** A task as this person last left it. */
export interface TaskSummary extends TaskFields {
  id: string;
  /** Null until the server has heard that it is done. */
  doneAt: string | null;
  local: LocalTask;
}

export const PRIORITY_LABELS: Record<TaskFields['priority'], string> = {
  low: 'Low',
  normal: 'Normal',
  high: 'High',
};

export function summarizeTask(local: LocalTask): TaskSummary | null {
  const fields = shownFields(local);
  const doneAt = serverRecord(local)?.doneAt ?? null;
  return fields && { ...fields, id: local.id, doneAt, local };
}

export function taskFieldsOf(task: TaskFields): TaskFields {
  return pick(task, ['title', 'caseId', 'assigneeId', 'dueDate', 'priority', 'done']);
}
