import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import type { Question } from '@/device/device';
import { useDevice } from '@/device/useDevice';

import { useTimerActions } from '../hooks/useTimerActions';

const DISCARD_QUESTION: Question = {
  title: 'Discard this timer?',
  message: 'Its time has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep timer',
  isDestructive: true,
};

export function DiscardTimerButton({ onDiscarded }: { onDiscarded: () => void }): ReactNode {
  const { confirm } = useDevice();
  const { clear } = useTimerActions();

  async function discard(): Promise<void> {
    if (!(await confirm(DISCARD_QUESTION))) return;
    clear();
    onDiscarded();
  }

  return <Button label="Discard timer" variant="danger" onPress={discard} />;
}
