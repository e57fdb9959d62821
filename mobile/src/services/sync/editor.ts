import type { EditableKind, FieldsByKind } from '@feenote/domain/api/sync';

import type { LocalRecord } from '@/storage/local-record';

import type { Sync } from './sync';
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

export function createEditor({ records, newId }: SyncParts, sync: Sync): Editor {
  return {
    save(opened, fields) {
      const table = records.editable[opened.kind];
      const stored = table.get(opened.id) ?? withoutUnsent(opened);
      const edited = withEdit(stored, opened, fields, newId());
      table.write([[opened.id, isGone(edited) ? null : edited]]);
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
    },
  };
}
