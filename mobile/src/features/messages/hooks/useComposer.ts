import { messageSchema, type NewMessage, newMessageSchema } from '@feenote/domain/api/messages';
import { useRef } from 'react';

import type { FormControl } from '@/components/form/field-props';
import { useModalForm } from '@/components/form/useModalForm';
import { useDevice } from '@/device/useDevice';
import { newId } from '@/services/ids';
import { useOnlineChange } from '@/services/queries/useOnlineChange';

import { messagesUrl } from '../queries';

interface Composer {
  control: FormControl<{ body: string }>;
  send: () => Promise<void>;
}

export function useComposer(clientId: string, onSent: () => void): Composer {
  const device = useDevice();
  const change = useOnlineChange();
  const form = useModalForm(newMessageSchema, { body: '' });
  const unanswered = useRef<NewMessage | null>(null);

  async function post({ body }: NewMessage): Promise<void> {
    const typed = form.getValues('body');
    // The same words keep their id, so a retry doubles nothing. Other words are another message.
    const message =
      unanswered.current?.body === body ? unanswered.current : { id: newId(device), body };
    unanswered.current = message;
    await change((api) => api.post(messagesUrl(clientId), messageSchema, message));
    unanswered.current = null;
    // Whatever was typed while it was on its way stays in the box.
    form.setValue('body', form.getValues('body').replace(typed, ''), { shouldDirty: true });
    onSent();
  }

  return { control: form.control, send: () => form.submit(post) };
}
