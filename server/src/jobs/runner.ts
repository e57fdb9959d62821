import type { FastifyBaseLogger } from 'fastify';
import pLimit from 'p-limit';

import type { Parts } from '../context.ts';

/** Does whatever work its table says is due. Since that is all it knows, a restart loses none. */
export type Job = (parts: Parts, log: FastifyBaseLogger) => Promise<void>;

export interface JobRunner {
  /** From now on, runs each job every second. */
  start: () => void;
  /** Runs the jobs once more, in their order. */
  runDue: () => Promise<void>;
  /** Settles once the runs under way have ended. */
  stop: () => Promise<void>;
}

const TICK_MS = 1_000;

/** A job never overlaps itself, and a slow one holds up no other. */
export function createJobRunner(jobs: Job[], parts: Parts, log: FastifyBaseLogger): JobRunner {
  const lanes = jobs.map((job) => ({ job, inTurn: pLimit(1) }));
  let timer: NodeJS.Timeout | undefined;

  function run({ job, inTurn }: (typeof lanes)[number]): Promise<void> {
    return inTurn(job, parts, log).catch((error: unknown) =>
      log.error(error, `${job.name} failed`),
    );
  }

  function runIdle(): void {
    for (const lane of lanes) {
      if (lane.inTurn.activeCount === 0) void run(lane);
    }
  }

  return {
    start: () => {
      timer = setInterval(runIdle, TICK_MS);
    },
    runDue: async () => {
      for (const lane of lanes) await run(lane);
    },
    stop: async () => {
      clearInterval(timer);
      await Promise.all(lanes.map(({ inTurn }) => inTurn(() => undefined)));
    },
  };
}
