import { type Change, type EditableKind, matchesRecord } from '@feenote/domain/api/sync';

import { logActivity } from '../activity/queries.ts';
import type { UserContext } from '../context.ts';
import type { Editable } from './editable.ts';
import type { Outcome } from './outcomes.ts';
import { stampEdit, type Version } from './versions.ts';
import { Refusal } from '../http/refusal.ts';

/** Decides a change that is new to the server, to a record that this person may see. */
export function applyChange<Kind extends EditableKind>(
  context: UserContext,
  editable: Editable<Kind>,
  change: Change,
  version: Version | null,
): Outcome {
  try {
    return saveUnlessConflict(context, editable, change, version);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { outcome: 'refused', updatedAt: version?.updatedAt ?? null, message: error.message };
  }
}

function saveUnlessConflict<Kind extends EditableKind>(
  context: UserContext,
  editable: Editable<Kind>,
  { kind, id, record, updatedAt: base }: Change,
  version: Version | null,
): Outcome {
  const updatedAt = version?.updatedAt ?? null;
  const saved = editable.find(context, id);
  const fields = record && editable.readFields(context, record, saved);

  if (matchesRecord(fields, saved)) return { outcome: 'saved', updatedAt, message: null };
  editable.check(context, fields, saved);
  if (version && !hasSeenLastEdit(base, version)) {
    return { outcome: 'conflict', updatedAt, message: 'This was changed elsewhere.' };
  }

  // An admin's correction leaves the record with the person who made it.
  const userId = version?.ownerId ?? context.user.id;
  if (fields) {
    editable.save(context, { ...fields, id, userId }, saved);
    logActivity(context, saved ? 'updated' : 'created', kind, id);
  } else {
    editable.delete(context, id);
    logActivity(context, 'deleted', kind, id);
  }
  return { outcome: 'saved', updatedAt: stampEdit(context, kind, id, userId), message: null };
}

function hasSeenLastEdit(base: number | null, version: Version): boolean {
  return base !== null && base >= version.editedAt && base <= version.updatedAt;
}
