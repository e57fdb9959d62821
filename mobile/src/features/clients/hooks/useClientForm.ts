import {
  type Client,
  type ClientFields,
  clientFieldsSchema,
  clientSchema,
} from '@feenote/domain/api/clients';
import { router } from 'expo-router';

import type { FormControl } from '@/components/form/field-props';
import { useEditedFields } from '@/components/form/useEditedFields';
import { useModalForm } from '@/components/form/useModalForm';
import { useOnlineChange } from '@/services/queries/useOnlineChange';
import { useOnlineSave } from '@/services/queries/useOnlineSave';

interface ClientForm {
  control: FormControl<Record<keyof ClientFields, string>>;
  suggestCode: () => void;
  save: () => Promise<void>;
  remove: (client: Client) => Promise<void>;
}

const SUGGESTED_CODE_LENGTH = 6;

export function useClientForm(client: Client | undefined): ClientForm {
  const saveOnline = useOnlineSave('/clients', clientSchema, client?.id);
  const edited = useEditedFields<ClientFields>(client);
  const change = useOnlineChange();
  const form = useModalForm(clientFieldsSchema, {
    name: client?.name ?? '',
    code: client?.code ?? '',
    email: client?.email ?? '',
    phone: client?.phone ?? '',
    address: client?.address ?? '',
  });

  function suggestCode(): void {
    if (form.getValues('code') !== '') return;
    const letters = form.getValues('name').match(/[\p{L}\p{N}]/gu) ?? [];
    form.setValue('code', letters.slice(0, SUGGESTED_CODE_LENGTH).join('').toUpperCase());
    form.clearErrors('code');
  }

  async function save(fields: ClientFields): Promise<void> {
    const { id } = await saveOnline(edited(fields));
    form.finish('Client saved', client ? undefined : () => router.navigate(`/clients/${id}`));
  }

  function remove({ id, name }: Client): Promise<void> {
    const question = {
      title: `Delete ${name}?`,
      message: 'Its cases go with it. They must hold no work or invoices.',
      confirmLabel: 'Delete',
      isDestructive: true,
    };
    return form.confirmThen(question, async () => {
      await change((api) => api.delete(`/clients/${id}`));
      form.finish('Client deleted');
      router.back();
    });
  }

  return { control: form.control, suggestCode, save: () => form.submit(save), remove };
}
