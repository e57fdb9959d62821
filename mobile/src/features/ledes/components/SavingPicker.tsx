import type { ReactNode } from 'react';

import { showToast } from '@/components/feedback/show-toast';
import type { OptionSource } from '@/components/form/options';
import { PickerSheet } from '@/components/form/PickerSheet';
import { messageOf } from '@/services/api/errors';

interface Props {
  title: string;
  source: OptionSource;
  save: (value: string) => Promise<unknown>;
  onClose: () => void;
}

/** A picker with no form behind it, whose choice goes straight to the server. */
export function SavingPicker({ save, ...sheet }: Props): ReactNode {
  function pick(value: string): void {
    save(value).then(
      () => showToast(`${sheet.title} saved`),
      (error: unknown) => showToast(messageOf(error), 'bad'),
    );
  }
  return <PickerSheet {...sheet} onPick={pick} />;
}
