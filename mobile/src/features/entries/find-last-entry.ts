import type { FieldsByKind } from '@feenote/domain/api/sync';

import { type LocalRecord, shownFields } from '@/storage/local-record';
import type { Rows } from '@/storage/table';

import type { LocalEntry } from './entry-summary';

/** The last one made of the entries that match. Ids sort by when they were made. */
export function findLastEntry<Kind extends LocalEntry['kind']>(
  rows: Rows<LocalRecord<Kind>>,
  matches: (fields: FieldsByKind[Kind]) => boolean,
): FieldsByKind[Kind] | undefined {
  let last: { id: string; fields: FieldsByKind[Kind] } | undefined;
  for (const local of rows.values()) {
    if (last && local.id < last.id) continue;
    const fields = shownFields(local);
    if (fields && matches(fields)) last = { id: local.id, fields };
  }
  return last?.fields;
}
