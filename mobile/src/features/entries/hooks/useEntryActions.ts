import type { FieldsByKind } from '@feenote/domain/api/sync';
import type { FieldValues } from 'react-hook-form';

import type { ModalForm } from '@/components/form/useModalForm';
import { useAccount } from '@/services/session/useAccount';
import type { LocalRecord } from '@/storage/local-record';

import type { LocalEntry } from '../entry-summary';

const NOUNS = { timeEntry: 'Time', expense: 'Expense' };

interface EntryActions {
  save: () => Promise<void>;
  remove: () => Promise<void>;
}

/** Saves and deletes an entry from its form. `onSaved` runs as soon as the record is stored. */
export function useEntryActions<Kind extends LocalEntry['kind'], Values extends FieldValues>(
  opened: LocalRecord<Kind>,
  form: ModalForm<Values, FieldsByKind[Kind]>,
  onSaved?: () => void,
): EntryActions {
  const { editor, records } = useAccount();
  const noun = NOUNS[opened.kind];

  function save(fields: FieldsByKind[Kind]): void {
    editor.save(opened, fields);
    onSaved?.();
    records.lastCaseId.set(fields.caseId);
    form.finish(`${noun} saved`);
  }

  function remove(): void {
    editor.save(opened, null);
    form.finish(`${noun} deleted`);
  }

  const question = {
    title: 'Delete this entry?',
    message: 'This cannot be undone.',
    confirmLabel: 'Delete',
    isDestructive: true,
  };
  return { save: () => form.submit(save), remove: () => form.confirmThen(question, remove) };
}
