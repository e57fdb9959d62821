import { eventFieldsSchema } from '@feenote/domain/api/events';
import { type TaskFields, taskFieldsSchema } from '@feenote/domain/api/tasks';

import { type AgendaItem, audienceOf, isSeenByCaller } from './audience.ts';
import { deleteEvent, findEvent, upsertEvent } from './event-queries.ts';
import { deleteTask, findTask, upsertTask } from './task-queries.ts';
import { findUser, isUserErased } from '../accounts/queries.ts';
import { checkCaseIsOpen, getCaseBasics } from '../cases/queries.ts';
import type { UserContext } from '../context.ts';
import { notAllowed, wrongState } from '../http/refusal.ts';
import { type Editable, parseFields } from '../sync/editable.ts';
import { stampRefresh } from '../sync/versions.ts';

export const editableTasks: Editable<'task'> = {
  find: findTask,
  delete: deleteTask,
  audienceOf,

  readFields: (_context, pushed) => parseFields(taskFieldsSchema, pushed),

  nameEdit({ done }, saved) {
    if (done === saved?.done) return 'updated';
    return done ? 'completed' : 'reopened';
  },

  check(context, task, saved) {
    checkPlacement(context, task, saved);
    if (task && task.assigneeId !== saved?.assigneeId) checkAssignee(context, task);
  },

  save(context, task) {
    upsertTask(context, task);
    resendClosedCase(context, task);
  },
};

export const editableEvents: Editable<'event'> = {
  find: findEvent,
  check: checkPlacement,
  delete: deleteEvent,
  audienceOf,

  readFields: (_context, pushed) => parseFields(eventFieldsSchema, pushed),

  save(context, event) {
    upsertEvent(context, event);
    resendClosedCase(context, event);
  },
};

/** An edit can bring an old record back to phones that have dropped its case since. */
function resendClosedCase(context: UserContext, { caseId }: AgendaItem): void {
  if (caseId && getCaseBasics(context, caseId).status === 'closed') {
    stampRefresh(context, 'case', [caseId]);
  }
}

/** One that stays where it is can always change, so a closed case's tasks can be ticked off. */
function checkPlacement(
  context: UserContext,
  item: AgendaItem | null,
  saved: AgendaItem | null,
): void {
  if (!item || item.caseId === saved?.caseId) return;
  if (item.caseId) return checkCaseIsOpen(context, item.caseId);
  if (!isSeenByCaller(context, item)) {
    throw notAllowed('With no case it would be private to a colleague. Keep it on a case.');
  }
  if (!saved && isUserErased(context, item.userId)) {
    throw wrongState('erased', 'This was erased with the account of the person who made it.');
  }
}

function checkAssignee(context: UserContext, { assigneeId, done }: TaskFields): void {
  const assignee = findUser(context, assigneeId);
  if (assignee && (assignee.active || done)) return;
  throw wrongState('not_in_team', 'That person is not in the team. Choose someone else.');
}
