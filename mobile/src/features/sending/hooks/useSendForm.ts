import { sendingSchema } from '@feenote/domain/api/invoices';
import { type SendingFields, sendingFieldsSchema } from '@feenote/domain/api/sending';
import { coverMessage } from '@feenote/domain/billing/cover-message';

import type { FormControl } from '@/components/form/field-props';
import { useModalForm } from '@/components/form/useModalForm';
import type { Question } from '@/device/device';
import { useDevice } from '@/device/useDevice';
import { isLedesGap, openLedesGaps } from '@/features/invoices/ledes-gaps';
import { invoiceUrl } from '@/features/invoices/queries';
import { useOnlineChange } from '@/services/queries/useOnlineChange';
import { useFormats } from '@/services/useFormats';
import { useNewId } from '@/services/useNewId';

import type { Outgoing } from '../queries';

interface SendForm {
  control: FormControl<SendingFields>;
  send: () => Promise<void>;
}

const MEND_QUESTION: Question = {
  title: 'LEDES needs more details',
  message: 'Nothing was sent. Discard this mail and fill them in, or send it without LEDES.',
  confirmLabel: 'Fill them in',
  cancelLabel: 'Keep editing',
};

export function useSendForm({ invoice, client }: Outgoing): SendForm {
  const { confirm } = useDevice();
  const formats = useFormats();
  const change = useOnlineChange();
  const id = useNewId();
  const [last] = invoice.sendings;
  const likely: SendingFields = {
    to: client.email ?? last?.to ?? '',
    message: coverMessage(invoice, formats),
    formats: ['pdf'],
  };
  const form = useModalForm(sendingFieldsSchema, likely);

  async function send(fields: SendingFields): Promise<void> {
    const url = `${invoiceUrl(invoice.id)}/send`;
    const sending = await change((api) => api.post(url, sendingSchema, { ...fields, id }));
    form.finish(`On its way to ${sending.to}`);
  }

  async function offerToMend(error: unknown): Promise<void> {
    if (!isLedesGap(error) || !(await confirm(MEND_QUESTION))) throw error;
    form.finish(undefined, () => openLedesGaps(invoice.id));
  }

  return {
    control: form.control,
    send: () => form.submit((fields) => send(fields).catch(offerToMend)),
  };
}
