import { setTimeout as sleep } from 'node:timers/promises';

import type { Parts } from '../context.ts';

export const PATIENCE_MS = 5_000;

/** For a request that a person is waiting on. If a provider is slow, it is answered without it. */
export async function waitBriefly({ database }: Parts, work: Promise<unknown>): Promise<void> {
  database.delayScrubFor(work);
  await Promise.race([work, sleep(PATIENCE_MS, null, { ref: false })]);
}
