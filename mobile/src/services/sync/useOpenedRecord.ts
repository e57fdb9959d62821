import type { EditableKind } from '@feenote/domain/api/sync';
import { useState } from 'react';

import { useAccount } from '@/services/session/useAccount';
import { useNewId } from '@/services/useNewId';
import { blankRecord, type LocalRecord } from '@/storage/local-record';

/**
 * The version of a record that its form opened on, which is what an edit is based on.
 * Without an id it is a new record. Undefined if there is no such record.
 */
export function useOpenedRecord<Kind extends EditableKind>(
  kind: Kind,
  id: string | undefined,
): LocalRecord<Kind> | undefined {
  const { records, queries } = useAccount();
  const newId = useNewId();
  const [opened] = useState(() => {
    if (!id) return blankRecord(kind, newId);
    return records.editable[kind].get(id) ?? queries.getQueryData<LocalRecord<Kind>>([kind, id]);
  });
  return opened;
}

/** Lets a form open on a record that was read online, such as a colleague's entry. */
export function useHandOverRecord(): (local: LocalRecord) => void {
  const { queries } = useAccount();
  return (local) => void queries.setQueryData([local.kind, local.id], local);
}
