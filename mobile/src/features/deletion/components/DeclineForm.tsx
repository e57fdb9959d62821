import type { Client } from '@feenote/domain/api/clients';
import { declineSchema } from '@feenote/domain/api/deletion';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { FormError } from '@/components/form/FormError';
import { TextField } from '@/components/form/TextField';
import { DISCARD_QUESTION, useModalForm } from '@/components/form/useModalForm';

interface Props {
  client: Client;
  decline: (fields: { reason: string }) => Promise<unknown>;
  onCancel: () => void;
}

export function DeclineForm({ client, decline, onCancel }: Props): ReactNode {
  const { control, submit, finish, confirmThen, getValues } = useModalForm(declineSchema, {
    reason: '',
  });
  const hint = client.email
    ? `Mailed to ${client.email}, and not kept.`
    : 'They have no e-mail address, so tell them yourself. The reason is not kept.';

  async function save(fields: { reason: string }): Promise<void> {
    await decline(fields);
    finish('Request declined');
  }

  function cancel(): unknown {
    return getValues('reason') ? confirmThen(DISCARD_QUESTION, onCancel) : onCancel();
  }

  return (
    <>
      <TextField
        control={control}
        name="reason"
        label="Reason for declining"
        hint={hint}
        multiline
        autoFocus
      />
      <FormError control={control} />
      <Button label="Decline the request" onPress={() => submit(save)} />
      <Button label="Cancel" variant="secondary" onPress={cancel} />
    </>
  );
}
