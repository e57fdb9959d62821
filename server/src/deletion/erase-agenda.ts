import type { Task } from '@feenote/domain/api/tasks';

import { findSuccessorId } from './successors.ts';
import { audienceOf } from '../agenda/audience.ts';
import { deleteEvent } from '../agenda/event-queries.ts';
import { listClientAgenda, listPrivateAgenda } from '../agenda/queries.ts';
import { deleteTask, listOpenTasks, upsertTask } from '../agenda/task-queries.ts';
import type { FirmContext } from '../context.ts';
import { endShare, replaceShare } from '../sync/shares.ts';
import { stampEdit } from '../sync/versions.ts';

const DELETERS = { task: deleteTask, event: deleteEvent };

/** Tells phones that this person's tasks and events with no case are gone. Call it before they go. */
export function withdrawPrivateAgenda(context: FirmContext, userId: string): void {
  for (const item of listPrivateAgenda(context, userId)) {
    stampEdit(context, item.kind, item.id);
    endShare(context, item);
  }
}

/** Those on a case go to an admin. One with no case goes back to the colleague who made it. */
export function passOnOpenTasks(context: FirmContext, userId: string): void {
  const adminId = findSuccessorId(context, userId);
  for (const task of listOpenTasks(context, userId)) {
    const assigneeId = task.caseId ? adminId : task.userId;
    if (assigneeId) saveReassigned(context, { ...task, assigneeId });
  }
}

export function eraseClientAgenda(context: FirmContext, clientId: string): void {
  for (const { kind, id } of listClientAgenda(context, clientId)) {
    DELETERS[kind](context, id);
    stampEdit(context, kind, id);
  }
}

function saveReassigned(context: FirmContext, task: Task): void {
  const { id } = task;
  upsertTask(context, task);
  const updatedAt = stampEdit(context, 'task', id);
  replaceShare(context, { kind: 'task', id, updatedAt, audienceId: audienceOf(context, task) });
}
