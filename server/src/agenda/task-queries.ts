import type { Task } from '@feenote/domain/api/tasks';

import type { FirmContext } from '../context.ts';

type TaskRow = Omit<Task, 'done'> & { done: number };

const SELECT_TASKS = `
  SELECT tasks.id, userId, title, caseId, assigneeId, dueDate, priority, done, doneAt, updatedAt
  FROM tasks
  CROSS JOIN record_versions AS versions ON kind = 'task' AND versions.id = tasks.id
  WHERE tasks.firmId = :firmId`;

export function findTask({ database, firmId }: FirmContext, id: string): Task | null {
  const row = database.get<TaskRow>(`${SELECT_TASKS} AND tasks.id = :id`, { firmId, id });
  return row ? toTask(row) : null;
}

export function listOpenTasks({ database, firmId }: FirmContext, assigneeId: string): Task[] {
  const sql = `${SELECT_TASKS} AND assigneeId = :assigneeId AND done = 0`;
  return database.all<TaskRow>(sql, { firmId, assigneeId }).map(toTask);
}

export function upsertTask(
  { database, clock, firmId }: FirmContext,
  task: Omit<Task, 'doneAt' | 'updatedAt'>,
): void {
  database.run(
    `INSERT INTO tasks (id, firmId, userId, title, caseId, assigneeId, dueDate, priority, done,
       doneAt)
     VALUES (:id, :firmId, :userId, :title, :caseId, :assigneeId, :dueDate, :priority, :done,
       iif(:done, :now, NULL))
     ON CONFLICT (id) DO UPDATE SET title = :title, caseId = :caseId, assigneeId = :assigneeId,
       dueDate = :dueDate, priority = :priority, done = :done,
       doneAt = iif(:done, coalesce(doneAt, :now), NULL)
     WHERE firmId = :firmId`,
    { ...task, firmId, done: Number(task.done), now: clock().toISOString() },
  );
}

export function deleteTask({ database, firmId }: FirmContext, id: string): void {
  database.run('DELETE FROM tasks WHERE firmId = :firmId AND id = :id', { firmId, id });
}

function toTask(row: TaskRow): Task {
  return { ...row, done: row.done === 1 };
}
