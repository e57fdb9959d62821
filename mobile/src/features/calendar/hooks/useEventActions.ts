import type { EventFields } from '@feenote/domain/api/events';
import { noop } from 'es-toolkit/function';

import { showToast } from '@/components/feedback/show-toast';
import type { ModalForm } from '@/components/form/useModalForm';
import type { Question } from '@/device/device';
import { useDevice } from '@/device/useDevice';
import { useAccount } from '@/services/session/useAccount';
import type { LocalRecord } from '@/storage/local-record';

import type { EventValues } from '../event-form';

const DELETE: Question = {
  title: 'Delete this event?',
  message: 'It goes for everyone who sees it. This cannot be undone.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

const NO_ACCESS = 'Saved in Feenote only. It has no access to your calendar.';
const NOT_COPIED = 'Saved in Feenote only. Your phone’s calendar did not take the change.';

interface EventActions {
  save: () => Promise<void>;
  remove: () => Promise<void>;
}

/** The event is stored first, so that nothing about the phone's calendar can lose it. */
export function useEventActions(
  opened: LocalRecord<'event'>,
  form: ModalForm<EventValues, EventFields>,
): EventActions {
  const { editor, deviceCopies } = useAccount();
  const { calendar } = useDevice();

  function updateCopy(): Promise<void> {
    return form.getValues('isCopied')
      ? deviceCopies.add(opened.id)
      : deviceCopies.remove(opened.id);
  }

  async function save(fields: EventFields): Promise<void> {
    editor.save(opened, fields);
    try {
      await updateCopy();
      form.finish('Event saved');
    } catch {
      form.finish();
      showToast((await calendar.hasAccess()) ? NOT_COPIED : NO_ACCESS, 'bad');
    }
  }

  function remove(): void {
    editor.save(opened, null);
    // If this fails, the next sync tries again.
    deviceCopies.remove(opened.id).catch(noop);
    form.finish('Event deleted');
  }

  return { save: () => form.submit(save), remove: () => form.confirmThen(DELETE, remove) };
}
