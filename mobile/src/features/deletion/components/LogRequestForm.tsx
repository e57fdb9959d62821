import { deletionRequestSchema, loggedRequestSchema } from '@feenote/domain/api/deletion';
import { localDay } from '@feenote/domain/days';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { showToast } from '@/components/feedback/show-toast';
import { DateField } from '@/components/form/DateField';
import { FormError } from '@/components/form/FormError';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Section } from '@/components/layout/Section';
import { clientUrl } from '@/features/clients/queries';

import { useRequestChange } from '../hooks/useRequestChange';

export function LogRequestForm({ clientId }: { clientId: string }): ReactNode {
  const url = clientUrl(clientId);
  const changeRequest = useRequestChange(url);
  const { control, submit } = useSchemaForm(loggedRequestSchema, {
    receivedOn: localDay(new Date()),
  });

  async function log(fields: object): Promise<void> {
    await changeRequest((api) =>
      api.post(`${url}/deletion-request`, deletionRequestSchema, fields),
    );
    showToast('Request logged');
  }

  return (
    <Section title="Have they asked to be deleted?">
      <DateField
        control={control}
        name="receivedOn"
        label="Request received on"
        hint="The deadline runs from this day. Nothing is erased until you approve."
      />
      <FormError control={control} />
      <Button label="Log the request" onPress={() => submit(log)} />
    </Section>
  );
}
