import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { EmailField } from '@/components/form/EmailField';
import { FormBody } from '@/components/form/FormBody';
import { TextField } from '@/components/form/TextField';

import { useSendForm } from '../hooks/useSendForm';
import type { Outgoing } from '../queries';
import { AttachmentsField } from './AttachmentsField';

const PORTAL_HINT = 'The mail ends with a portal link that is safe to forward.';

export function SendForm({ outgoing }: { outgoing: Outgoing }): ReactNode {
  const { client, pdfWarning } = outgoing;
  const { control, send } = useSendForm(outgoing);
  const hasPdf = useWatch({ control, name: 'formats' }).includes('pdf');
  return (
    <FormBody control={control} footer={<Button label="Send" onPress={send} />}>
      {hasPdf && pdfWarning !== null && <Notice tone="caution" message={pdfWarning} />}
      <EmailField control={control} name="to" label="To" />
      <TextField
        control={control}
        name="message"
        label="Message"
        hint={client.portalEnabled ? PORTAL_HINT : undefined}
        multiline
      />
      <AttachmentsField control={control} />
    </FormBody>
  );
}
