import { noop } from 'es-toolkit/function';

import { pull } from './pull';
import { push } from './push';
import type { SyncParts } from './sync-parts';

const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 60_000;

interface Options extends SyncParts {
  isOnline: () => boolean;
  /** Called after a round that sent or received anything. */
  onChange: () => void;
}

/** Runs one round of pushing and pulling at a time. A failed round is retried with back-off. */
export interface Sync {
  /** Settles with a round that starts after this call. */
  now: () => Promise<void>;
  soon: () => void;
  stop: () => void;
}

export function createSync(options: Options): Sync {
  let latestRound = Promise.resolve();
  let isRoundQueued = false;
  let isStopped = false;
  let retryMs = FIRST_RETRY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runRound(): Promise<void> {
    isRoundQueued = false;
    clearTimeout(retryTimer);
    if (isStopped) return;
    try {
      await exchangeChanges(options);
      retryMs = FIRST_RETRY_MS;
    } catch (error) {
      if (!isStopped) retryTimer = setTimeout(soon, retryMs);
      retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
      throw error;
    }
  }

  function now(): Promise<void> {
    if (!isRoundQueued) latestRound = latestRound.then(runRound, runRound);
    isRoundQueued = true;
    return latestRound;
  }

  function soon(): void {
    now().catch(noop);
  }

  function stop(): void {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { now, soon, stop };
}

async function exchangeChanges(options: Options): Promise<void> {
  // Offline, a pull goes first. If it fails, no change counts as sent, so each can still be
  // replaced by a later edit.
  const steps = options.isOnline() ? [push, pull] : [pull, push, pull];
  let hasChanged = false;
  for (const step of steps) {
    if (await step(options)) hasChanged = true;
  }
  if (hasChanged) options.onChange();
}
