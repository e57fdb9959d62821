import { useRef, useState } from 'react';

import { messageOf } from '@/services/api/errors';

import { showToast } from './feedback/show-toast';

export type Action = () => unknown;

/** Runs a control's action, ignoring further taps until it ends. A failure shows as a toast. */
export function useAction(action: Action): { run: () => void; isRunning: boolean } {
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let a second tap through before the control redraws.
  const isLocked = useRef(false);

  function setLocked(locked: boolean): void {
    isLocked.current = locked;
    setIsRunning(locked);
  }

  async function runLocked(): Promise<void> {
    const outcome = action();
    if (!(outcome instanceof Promise)) return;
    setLocked(true);
    await outcome.finally(() => setLocked(false));
  }

  function run(): void {
    if (isLocked.current) return;
    runLocked().catch((error: unknown) => showToast(messageOf(error), 'bad'));
  }

  return { run, isRunning };
}
