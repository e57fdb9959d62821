import type Sqlite from 'better-sqlite3';
import { Piscina } from 'piscina';

export interface Scrubber {
  /** Rewrites the file and empties its log, which leaves no byte of what was deleted. */
  scrub: () => Promise<void>;
  /** Meanwhile reading goes on, but a write would stop the whole server until the scrub ends. */
  isScrubbing: () => boolean;
}

export function createScrubber(connection: Sqlite.Database): Scrubber {
  let isScrubbing = false;
  return {
    isScrubbing: () => isScrubbing,
    async scrub() {
      if (connection.memory) return;
      isScrubbing = true;
      try {
        await scrubOnThread(connection.name);
      } finally {
        isScrubbing = false;
      }
    },
  };
}

function scrubOnThread(file: string): Promise<void> {
  const thread = new Piscina<string, void>({
    filename: new URL('./scrub-worker.ts', import.meta.url).href,
    execArgv: ['--import', 'tsx'],
    maxThreads: 1,
  });
  return thread.run(file).finally(() => thread.destroy());
}
