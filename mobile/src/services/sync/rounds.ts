import { noop } from 'es-toolkit/function';

const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 60_000;

type Status = 'idle' | 'running' | 'backingOff';

/** Runs some work one round at a time. A failed round is retried with back-off. */
export interface Rounds {
  /** Settles with a round that starts after this call. */
  now: () => Promise<void>;
  soon: () => void;
  stop: () => void;
  status: () => Status;
}

export function createRounds(work: () => Promise<void>): Rounds {
  let latestRound = Promise.resolve();
  let status: Status = 'idle';
  let isRoundQueued = false;
  let isStopped = false;
  let retryMs = FIRST_RETRY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runRound(): Promise<void> {
    isRoundQueued = false;
    clearTimeout(retryTimer);
    if (isStopped) return;
    status = 'running';
    try {
      await work();
      status = 'idle';
      retryMs = FIRST_RETRY_MS;
    } catch (error) {
      status = 'backingOff';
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

  return { now, soon, stop, status: () => status };
}
