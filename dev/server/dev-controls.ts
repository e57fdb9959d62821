import type { BooksProviderId } from '@feenote/domain/api/accounting';
import { JOBS } from '@feenote/server/jobs/jobs';
import { createJobRunner } from '@feenote/server/jobs/runner';
import { once } from 'es-toolkit';
import type { FastifyBaseLogger } from 'fastify';

import type { DevParts } from './dev-parts.ts';
import type { Fate } from './stand-ins/books/books-stand-in.ts';
import { createSwitches, type Switches } from './switches.ts';

/** What the dev page has last set for each stand-in. */
export type Fates = Record<BooksProviderId, Fate>;

/** What tests and the dev page can reach. A restart replaces each field, so read it when needed. */
export interface DevControls extends DevParts {
  switches: Switches;
  fates: Fates;
  /** Settles once the jobs now due have run. */
  runJobs: () => Promise<void>;
}

export function createDevControls(
  devParts: DevParts,
  log: FastifyBaseLogger,
  startsJobs = false,
): DevControls {
  const { parts, stripe } = devParts;
  const jobs = createJobRunner(JOBS, parts, log);
  if (startsJobs) jobs.start();

  return {
    ...devParts,
    switches: createSwitches(parts),
    fates: { quickbooks: 'pass', xero: 'pass' },
    runJobs: jobs.runDue,
    stopParts: once(async () => {
      await stripe.letGo();
      await jobs.stop();
      await devParts.stopParts();
    }),
  };
}
