import type { FastifyBaseLogger } from 'fastify';

import type { Parts } from '../context.ts';

interface Task {
  /** Two tasks of one name never overlap. */
  name: string;
  /** The scrub waits for every other task. */
  isScrub?: boolean;
  /** A long task ends early once the runner is stopping. */
  run: (stopping: AbortSignal) => Promise<void>;
}

/** Lists whatever work its table says is due. Since that is all it knows, a restart loses none. */
export type Job = (parts: Parts, log: FastifyBaseLogger) => Task[];

export interface JobRunner {
  /** From now on, runs each job every second. */
  start: () => void;
  /** Runs the jobs once more, in their order. */
  runDue: () => Promise<void>;
  /** Settles once the tasks under way have ended. */
  stop: () => Promise<void>;
}

const TICK_MS = 1_000;
// On a full disk a task cannot note when to try again, and would call its provider every second.
const REST_AFTER_FAILURE_MS = 30_000;

/** Tasks run side by side, so a slow one holds up no other. */
export function createJobRunner(jobs: Job[], parts: Parts, log: FastifyBaseLogger): JobRunner {
  const underWay = new Map<string, Promise<void>>();
  const resting = new Set<string>();
  const stopping = new AbortController();
  let timer: NodeJS.Timeout | undefined;

  function startTask({ name, isScrub, run }: Task): void {
    if (underWay.has(name) || resting.has(name)) return;
    const ended = run(stopping.signal)
      .catch((error: unknown) => {
        log.error(error, `The task "${name}" failed`);
        resting.add(name);
        setTimeout(() => resting.delete(name), REST_AFTER_FAILURE_MS).unref();
      })
      .finally(() => underWay.delete(name));
    underWay.set(name, ended);
    if (!isScrub) parts.database.delayScrubFor(ended);
  }

  function startJob(job: Job): void {
    if (parts.database.isScrubbing()) return;
    try {
      job(parts, log).forEach(startTask);
    } catch (error) {
      log.error(error, `The job "${job.name}" failed`);
    }
  }

  return {
    start: () => {
      timer = setInterval(() => jobs.forEach(startJob), TICK_MS);
    },
    runDue: async () => {
      await Promise.all(underWay.values());
      resting.clear();
      for (const job of jobs) {
        startJob(job);
        await Promise.all(underWay.values());
      }
    },
    stop: async () => {
      clearInterval(timer);
      stopping.abort();
      await Promise.all(underWay.values());
    },
  };
}
