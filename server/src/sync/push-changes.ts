import type { Change, ChangeResult, EditableKind } from '@feenote/domain/api/sync';

import type { UserContext } from '../context.ts';
import { applyChange } from './apply-change.ts';
import type { Editable } from './editable.ts';
import { findOutcome, insertOutcome, type Outcome } from './outcomes.ts';
import { findVersion, type Version } from './versions.ts';
import { editableExpenses, editableTime } from '../entries/editable-entries.ts';
import { eraseLooseReceipts } from '../receipts/receipt-files.ts';

const editables: { [Kind in EditableKind]: Editable<Kind> } = {
  timeEntry: editableTime,
  expense: editableExpenses,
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
  const isVisible = version === null || maySee(context, version);

  // A repeat gets its first stamp. A later one would let the phone's next edit overwrite work
  // that it never saw.
  let outcome = findOutcome(context, change.changeId);
  if (!outcome) {
    outcome = isVisible ? applyChange(context, editable, change, version) : NOT_VISIBLE;
    insertOutcome(context, change.changeId, outcome);
  }

  const record = isVisible ? editable.find(context, change.id) : null;
  return { changeId: change.changeId, ...outcome, record };
}

function maySee({ firmId, user }: UserContext, version: Version): boolean {
  return version.firmId === firmId && (user.role === 'admin' || version.ownerId === user.id);
}
