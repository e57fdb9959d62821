import type { EditableKind, RecordByKind } from '@feenote/domain/api/sync';

import { findEntity } from './entities.ts';
import { findEvent } from '../agenda/event-queries.ts';
import { findTask } from '../agenda/task-queries.ts';
import type { UserContext } from '../context.ts';
import { findExpense } from '../entries/expense-queries.ts';
import { findTimeEntry } from '../entries/time-queries.ts';
import { notFound } from '../http/refusal.ts';

const FINDERS = {
  timeEntry: findTimeEntry,
  expense: findExpense,
  task: findTask,
  event: findEvent,
};

export function getLoggedRecord(
  context: UserContext,
  kind: EditableKind,
  id: string,
): RecordByKind[EditableKind] {
  const isVisible = findEntity(context, kind, id) !== null;
  const record = isVisible && FINDERS[kind](context, id);
  if (!record) throw notFound('record');
  return record;
}
