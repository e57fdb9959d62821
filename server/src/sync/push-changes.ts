import {
  type Change,
  type ChangeResult,
  type EditableKind,
  isSharedKind,
} from '@feenote/domain/api/sync';

import type { UserContext } from '../context.ts';
import { applyChange } from './apply-change.ts';
import type { Editable } from './editable.ts';
import { findOutcome, insertOutcome, type Outcome } from './outcomes.ts';
import { placeRecovery, recoveryIn } from './recovery.ts';
import { isSharedWithCaller } from './shares.ts';
import { findVersion, type Version } from './versions.ts';
import { editableEvents, editableTasks } from '../agenda/editable-agenda.ts';
import { editableExpenses, editableTime } from '../entries/editable-entries.ts';
import { eraseLooseReceipts } from '../receipts/receipt-files.ts';

export const editables: { [Kind in EditableKind]: Editable<Kind> } = {
  timeEntry: editableTime,
  expense: editableExpenses,
  task: editableTasks,
  event: editableEvents,
};

const NOT_VISIBLE: Outcome = {
  outcome: 'refused',
  updatedAt: null,
  message: 'This is not yours to change.',
};

export function pushChanges(context: UserContext, changes: Change[]): ChangeResult[] {
  const results = context.database.transaction(() =>
    changes.map((change) => answer(context, change)),
  );
  eraseLooseReceipts(context);
  return results;
}

function answer<Kind extends EditableKind>(
  context: UserContext,
  change: Change & { kind: Kind },
): ChangeResult {
  const editable: Editable<Kind> = editables[change.kind];
  const version = findVersion(context, change.kind, change.id);

  // A repeat gets its first stamp. A later one would let the phone's next edit overwrite work
  // that it never saw.
  let outcome = findOutcome(context, change.changeId);
  if (!outcome) {
    outcome = maySee(context, version)
      ? applyChange(context, editable, change, version)
      : answerUnseen(context, change, version);
    insertOutcome(context, change.changeId, outcome);
  }

  // Asked again, since the change itself can take the record out of this person's view.
  const record = maySee(context, version) ? editable.find(context, change.id) : null;
  return { changeId: change.changeId, ...outcome, record };
}

function maySee(context: UserContext, version: Version | null): boolean {
  const { firmId, user } = context;
  if (!version || version.ownerId === user.id) return true;
  if (version.firmId !== firmId) return false;
  return isSharedKind(version.kind) ? isSharedWithCaller(context, version) : user.role === 'admin';
}

/** After a restore, the phone just drops its copy of what has since left this person's view. */
function answerUnseen(context: UserContext, change: Change, version: Version | null): Outcome {
  const recovery = isSharedKind(change.kind) && recoveryIn(context, change);
  if (!recovery || placeRecovery(recovery, version) === 'newer') return NOT_VISIBLE;
  return { outcome: 'saved', updatedAt: recovery.stamp, message: null };
}
