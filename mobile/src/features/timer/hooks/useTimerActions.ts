import { pauseTimer, resumeTimer, type RunningTimer, startTimer } from '@feenote/domain/timer';

import { useDevice } from '@/device/useDevice';
import { newId } from '@/services/ids';
import { useAccount } from '@/services/session/useAccount';

interface TimerActions {
  /** Does nothing while there is a timer, so that a second tap cannot replace it. */
  start: (caseId: string | null) => void;
  pause: () => void;
  resume: () => void;
  edit: (details: Partial<Pick<RunningTimer, 'caseId' | 'description'>>) => void;
  clear: () => void;
}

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

  return {
    start,
    pause: () => update(pauseTimer),
    resume: () => update(resumeTimer),
    edit: (details) => update((timer) => ({ ...timer, ...details })),
    clear: () => slot.set(null),
  };
}
