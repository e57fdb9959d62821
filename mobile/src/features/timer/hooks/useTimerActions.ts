import { pauseTimer, resumeTimer, type RunningTimer, startTimer } from '@feenote/domain/timer';

import type { Question } from '@/device/device';
import { useDevice } from '@/device/useDevice';
import { newId } from '@/services/ids';
import { useAccount } from '@/services/session/useAccount';

interface TimerActions {
  /** Does nothing while there is a timer, so that a second tap cannot replace it. */
  start: (caseId: string | null) => void;
  pause: () => void;
  resume: () => void;
  edit: (details: Partial<Pick<RunningTimer, 'caseId' | 'description'>>) => void;
  /** Asks first, and tells whether the timer was discarded. */
  discard: () => Promise<boolean>;
}

const DISCARD_QUESTION: Question = {
  title: 'Discard this timer?',
  message: 'Its time has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep timer',
  isDestructive: true,
};

export function useTimerActions(): TimerActions {
  const device = useDevice();
  const slot = useAccount().records.timer;

  function start(caseId: string | null): void {
    if (!slot.get()) slot.set(startTimer(newId(device), caseId, new Date()));
  }

  function update(change: (timer: RunningTimer, now: Date) => RunningTimer): void {
    const timer = slot.get();
    if (timer) slot.set(change(timer, new Date()));
  }

  async function discard(): Promise<boolean> {
    const isConfirmed = await device.confirm(DISCARD_QUESTION);
    if (isConfirmed) slot.set(null);
    return isConfirmed;
  }

  return {
    start,
    pause: () => update(pauseTimer),
    resume: () => update(resumeTimer),
    edit: (details) => update((timer) => ({ ...timer, ...details })),
    discard,
  };
}
