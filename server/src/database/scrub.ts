import { setTimeout as sleep } from 'node:timers/promises';

import type Sqlite from 'better-sqlite3';
import { once } from 'es-toolkit';
import { Piscina } from 'piscina';

const LULL_CHECK_MS = 20;
// Or a stalled download, or a server that is never idle, would put off an erasure for ever.
const LONGEST_WAIT_FOR_LULL_MS = 10 * 60_000;

const getPool = once(
  () =>
    new Piscina<string, void>({
      filename: new URL('./scrub-worker.ts', import.meta.url).href,
      execArgv: ['--import', 'tsx'],
      minThreads: 0,
      maxThreads: 1,
      idleTimeout: 60_000,
    }),
);

export interface Scrubber {
  /** Rewrites the file and empties its log, which leaves no byte of what was deleted. */
  scrub: () => Promise<void>;
  /** Meanwhile reading goes on, but a write would stop the whole server until the scrub ends. */
  isScrubbing: () => boolean;
  /** A scrub begins at the first moment when no such work is under way. */
  delayScrubFor: (work: Promise<unknown>) => void;
}

export function createScrubber(connection: Sqlite.Database): Scrubber {
  const underWay = new Set<Promise<unknown>>();
  let isScrubbing = false;
  return {
    isScrubbing: () => isScrubbing,
    delayScrubFor(work) {
      underWay.add(work);
      void Promise.allSettled([work]).then(() => underWay.delete(work));
    },
    async scrub() {
      if (connection.memory) return;
      const latestStart = Date.now() + LONGEST_WAIT_FOR_LULL_MS;
      while (underWay.size > 0 && Date.now() < latestStart) await sleep(LULL_CHECK_MS);

      isScrubbing = true;
      try {
        await getPool().run(connection.name);
      } finally {
        isScrubbing = false;
      }
    },
  };
}
