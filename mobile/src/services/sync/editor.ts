import { type EditableKind, type FieldsByKind, matchesRecord } from '@feenote/domain/api/sync';

import { latestFields, type LocalRecord, serverRecord } from '@/storage/local-record';

import type { Rounds } from './rounds';
import type { SyncParts } from './sync-parts';
import { isGone, withEdit, withoutUnsent, withResend } from './transitions';
import { updateRecords } from './update-records';

/** What a person does to a record. Each is stored at once, and never waits for the network. */
export interface Editor {
  /** `opened` is the record as it was when its form opened. Null fields delete it. */
  save: <Kind extends EditableKind>(
    opened: LocalRecord<Kind>,
    fields: FieldsByKind[Kind] | null,
  ) => void;
  /** Sends a change that met a conflict or a refusal again. */
  keepMine: (local: LocalRecord) => void;
  keepServer: (local: LocalRecord) => void;
}

/** `onDrop` hears of each record that the person deletes or gives up, to drop what belongs to it. */
export function createEditor(
  { records, newId }: SyncParts,
  sync: Rounds,
  onDrop: (local: LocalRecord) => void,
): Editor {
  return {
    save(opened, fields) {
      const table = records.editable[opened.kind];
      const stored = table.get(opened.id) ?? withoutUnsent(opened);
      // A form that changed no field, or only a receipt, must not conflict with another's edit.
      if (!stored.change && matchesRecord(fields, latestFields(opened))) return;

      const edited = withEdit(stored, opened, fields, newId());
      table.write([[opened.id, isGone(edited) ? null : edited]]);
      if (fields === null) onDrop(opened);
      sync.soon();
    },
    keepMine(local) {
      updateRecords(records, [local], (stored) => withResend(stored, newId()));
      sync.soon();
    },
    keepServer(local) {
      updateRecords(records, [local], (stored) =>
        stored.setback ? withoutUnsent(stored) : stored,
      );
      if (!records.editable[local.kind].get(local.id) && !serverRecord(local)) onDrop(local);
    },
  };
}
