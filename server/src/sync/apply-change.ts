import { type Change, type EditableKind, matchesRecord } from '@feenote/domain/api/sync';

import { logActivity } from '../activity/queries.ts';
import type { UserContext } from '../context.ts';
import type { Editable } from './editable.ts';
import type { Outcome } from './outcomes.ts';
import {
  isLost,
  markRecovered,
  ownerOfNewRecord,
  placeRecovery,
  type Recovery,
  recoveryIn,
} from './recovery.ts';
import { replaceShare } from './shares.ts';
import { stampEdit, type Version } from './versions.ts';
import { Refusal } from '../http/refusal.ts';

/** A change whose fields have been read. */
interface Edit {
  change: Change;
  version: Version | null;
  ownerId: string;
  changesNothing: boolean;
  check: () => void;
  /** Returns the record's new stamp. */
  write: () => number;
}

/** Decides a change that is new to the server, to a record that this person may see. */
export function applyChange<Kind extends EditableKind>(
  context: UserContext,
  editable: Editable<Kind>,
  change: Change,
  version: Version | null,
): Outcome {
  try {
    const edit = readEdit(context, editable, change, version);
    const recovery = recoveryIn(context, change);
    return recovery
      ? saveUnlessOvertaken(context, edit, recovery)
      : saveUnlessConflict(context, edit);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { outcome: 'refused', updatedAt: version?.updatedAt ?? null, message: error.message };
  }
}

function readEdit<Kind extends EditableKind>(
  context: UserContext,
  editable: Editable<Kind>,
  change: Change,
  version: Version | null,
): Edit {
  const { kind, id } = change;
  const saved = editable.find(context, id);
  const fields = change.record && editable.readFields(context, change.record, saved);
  // A colleague's edit leaves the record with the person who made it.
  const ownerId = version?.ownerId ?? ownerOfNewRecord(context, change);
  const record = fields && { ...fields, id, userId: ownerId };

  function write(): number {
    const updatedAt = stampEdit(context, kind, id, ownerId);
    if (record) {
      editable.save(context, record, saved);
      const editAction = editable.nameEdit?.(record, saved) ?? 'updated';
      logActivity(context, saved ? editAction : 'created', kind, id);
      const audienceId = editable.audienceOf?.(context, record);
      if (audienceId) replaceShare(context, { kind, id, audienceId, updatedAt });
    } else {
      editable.delete(context, id);
      logActivity(context, 'deleted', kind, id);
    }
    return updatedAt;
  }

  const check = (): void => editable.check(context, record, saved);
  const changesNothing = matchesRecord(fields, saved);
  return { change, version, ownerId, changesNothing, check, write };
}

function saveUnlessConflict(context: UserContext, edit: Edit): Outcome {
  const { change, version } = edit;
  if (edit.changesNothing) return savedAt(version?.updatedAt ?? null);
  edit.check();
  if (version && !hasSeenLastEdit(context, change.updatedAt, version)) {
    const { updatedAt } = version;
    return { outcome: 'conflict', updatedAt, message: 'This was changed elsewhere.' };
  }
  return savedAt(edit.write());
}

function saveUnlessOvertaken(context: UserContext, edit: Edit, recovery: Recovery): Outcome {
  const { change, version, ownerId } = edit;
  const place = placeRecovery(recovery, version);
  if (place === 'unrelated') return saveUnlessConflict(context, edit);
  // Under its old stamp, so that an edit based on it conflicts with the later version.
  if (place === 'older') return savedAt(recovery.stamp);

  let stamp = version?.updatedAt;
  if (!edit.changesNothing) {
    edit.check();
    stamp = edit.write();
  }
  // The delete of a record that the backup never held is stamped too, or an older copy would return.
  stamp ??= stampEdit(context, change.kind, change.id, ownerId);
  markRecovered(context, change, recovery);
  return savedAt(stamp);
}

function hasSeenLastEdit(context: UserContext, base: number | null, version: Version): boolean {
  if (base === null) return false;
  if (base === version.recoveredStamp && !version.editedSinceRecovery) return true;
  if (base < version.editedAt) return false;
  return base <= version.updatedAt || isLost(context, base);
}

function savedAt(updatedAt: number | null): Outcome {
  return { outcome: 'saved', updatedAt, message: null };
}
