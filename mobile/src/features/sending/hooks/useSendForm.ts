import { sendingSchema } from '@feenote/domain/api/invoices';
import { type SendingFields, sendingFieldsSchema } from '@feenote/domain/api/sending';
import { coverMessage } from '@feenote/domain/billing/cover-message';
import { useRef } from 'react';

import type { FormControl } from '@/components/form/field-props';
import { useModalForm } from '@/components/form/useModalForm';
import type { Question } from '@/device/device';
import { useDevice } from '@/device/useDevice';
import { isLedesGap, openLedesGaps } from '@/features/invoices/ledes-gaps';
import { invoiceUrl } from '@/features/invoices/queries';
import { newId } from '@/services/ids';
import { useOnlineChange } from '@/services/queries/useOnlineChange';
import { useFormats } from '@/services/useFormats';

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
  const device = useDevice();
  const formats = useFormats();
  const change = useOnlineChange();
  const idsByMail = useRef(new Map<string, string>());
  const [last] = invoice.sendings;
  const likely: SendingFields = {
    to: client.email ?? last?.to ?? '',
    message: coverMessage(invoice, formats),
    formats: ['pdf'],
  };
  const form = useModalForm(sendingFieldsSchema, likely);

  /** The same mail keeps its id, so a retry doubles nothing. A corrected one is another mail. */
  function idOf(fields: SendingFields): string {
    const key = JSON.stringify(fields);
    const id = idsByMail.current.get(key) ?? newId(device);
    idsByMail.current.set(key, id);
    return id;
  }

  async function send(fields: SendingFields): Promise<void> {
    const url = `${invoiceUrl(invoice.id)}/send`;
    const mail = { ...fields, id: idOf(fields) };
    const sending = await change((api) => api.post(url, sendingSchema, mail));
    form.finish(`On its way to ${sending.to}`);
  }

  async function offerToMend(error: unknown): Promise<void> {
    if (!isLedesGap(error) || !(await device.confirm(MEND_QUESTION))) throw error;
    form.finish(undefined, () => openLedesGaps(invoice.id));
  }

  return {
    control: form.control,
    send: () => form.submit((fields) => send(fields).catch(offerToMend)),
  };
}
