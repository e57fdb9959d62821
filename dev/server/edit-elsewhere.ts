import type { Change } from '@feenote/domain/api/sync';
import type { UserContext } from '@feenote/server/context';
import { newId } from '@feenote/server/database/ids';
import { findExpense } from '@feenote/server/entries/expense-queries';
import { findTimeEntry } from '@feenote/server/entries/time-queries';
import { findOutcome } from '@feenote/server/sync/outcomes';
import { pushChanges } from '@feenote/server/sync/push-changes';

const FINDERS = { timeEntry: findTimeEntry, expense: findExpense };

/** Edits a record just before a change to it arrives, as the person's other phone might have. */
export function editElsewhere(context: UserContext, change: Change): void {
  const saved = FINDERS[change.kind](context, change.id);
  const fields = saved ?? change.record;
  const isRepeat = findOutcome(context, change.changeId) !== undefined;
  if (!fields || isRepeat) return;

  const description = typeof fields.description === 'string' ? fields.description : '';
  const record = { ...fields, description: `${description} (edited elsewhere)` };
  const updatedAt = saved?.updatedAt ?? null;
  pushChanges(context, [{ ...change, changeId: newId(), updatedAt, record }]);
}
