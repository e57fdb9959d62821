import { type Case, type CaseFields, caseSchema } from '@feenote/domain/api/cases';
import { formatCount } from '@feenote/domain/formats';
import { router } from 'expo-router';

import type { FormControl } from '@/components/form/field-props';
import { useEditedFields } from '@/components/form/useEditedFields';
import { useModalForm } from '@/components/form/useModalForm';
import type { Question } from '@/device/device';
import { useDevice } from '@/device/useDevice';
import { useOnlineChange } from '@/services/queries/useOnlineChange';
import { useOnlineSave } from '@/services/queries/useOnlineSave';
import { useFormats } from '@/services/useFormats';

import {
  BLANK_CASE,
  caseFormSchema,
  type CaseValues,
  couldReprice,
  toCaseValues,
} from '../case-form';
import { caseUrl } from '../queries';

interface CaseForm {
  control: FormControl<CaseValues>;
  save: () => Promise<void>;
  remove: (matter: Case) => Promise<void>;
}

export function useCaseForm(matter: Case | undefined, clientId: string): CaseForm {
  const { confirm } = useDevice();
  const { typed } = useFormats();
  const saveOnline = useOnlineSave('/cases', caseSchema, matter?.id);
  const edited = useEditedFields<CaseFields>(matter);
  const change = useOnlineChange();
  const form = useModalForm(
    caseFormSchema(typed),
    matter ? toCaseValues(matter, typed) : { ...BLANK_CASE, clientId },
  );

  async function save(fields: CaseFields): Promise<void> {
    const changes = edited(fields);
    const repriceUnbilled =
      matter && couldReprice(matter, changes) && (await confirm(repriceQuestion(matter)));
    const { id } = await saveOnline({ ...changes, repriceUnbilled });
    form.finish('Case saved', matter ? undefined : () => router.navigate(`/cases/${id}`));
  }

  function remove({ id, title }: Case): Promise<void> {
    const question = {
      title: `Delete ${title}?`,
      message: 'This cannot be undone. A case that holds any work or invoices can only be closed.',
      confirmLabel: 'Delete',
      isDestructive: true,
    };
    return form.confirmThen(question, async () => {
      await change((api) => api.delete(caseUrl(id)));
      form.finish('Case deleted');
      router.back();
    });
  }

  return { control: form.control, save: () => form.submit(save), remove };
}

function repriceQuestion({ unbilled }: Case): Question {
  const entries = formatCount(
    unbilled.timeEntryCount,
    'unbilled time entry',
    'unbilled time entries',
  );
  return {
    title: 'Reprice unbilled time?',
    message: `This case has ${entries}. New time gets the new rates either way.`,
    confirmLabel: 'Reprice',
    cancelLabel: 'Keep as is',
  };
}
