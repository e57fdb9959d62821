import type { Change } from '@feenote/domain/api/sync';
import { findEvent } from '@feenote/server/agenda/event-queries';
import { findTask } from '@feenote/server/agenda/task-queries';
import type { UserContext } from '@feenote/server/context';
import { newId } from '@feenote/server/database/ids';
import { findExpense } from '@feenote/server/entries/expense-queries';
import { findTimeEntry } from '@feenote/server/entries/time-queries';
import { findOutcome } from '@feenote/server/sync/outcomes';
import { pushChanges } from '@feenote/server/sync/push-changes';

const FINDERS = {
  timeEntry: findTimeEntry,
  expense: findExpense,
  task: findTask,
  event: findEvent,
};

/** Edits a record just before a change to it arrives, as the person's other phone might have. */
export function editElsewhere(context: UserContext, change: Change): void {
  const saved = FINDERS[change.kind](context, change.id);
  const fields: Change['record'] = saved ?? change.record;
  const isRepeat = findOutcome(context, change.changeId) !== undefined;
  if (!fields || isRepeat) return;

  const textField = 'title' in fields ? 'title' : 'description';
  const text = typeof fields[textField] === 'string' ? fields[textField] : '';
  const record = { ...fields, [textField]: `${text} (edited elsewhere)` };
  const updatedAt = saved?.updatedAt ?? null;
  pushChanges(context, [{ ...change, changeId: newId(), updatedAt, record }]);
}
