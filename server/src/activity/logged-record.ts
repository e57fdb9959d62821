import type { EditableKind, RecordByKind } from '@feenote/domain/api/sync';

import { findEntity } from './entities.ts';
import type { UserContext } from '../context.ts';
import { notFound } from '../http/refusal.ts';
import { editables } from '../sync/push-changes.ts';

export function getLoggedRecord(
  context: UserContext,
  kind: EditableKind,
  id: string,
): RecordByKind[EditableKind] {
  const isVisible = findEntity(context, kind, id) !== null;
  const record = isVisible && editables[kind].find(context, id);
  if (!record) throw notFound('record');
  return record;
}
