import { setTimeout as sleep } from 'node:timers/promises';

import { chunk } from 'es-toolkit';

const ITEMS_IN_STEP = 100;

/** Works through a long list a part at a time, and lets other requests through in between. */
export async function inSteps<Item, Result>(
  items: Item[],
  work: (part: Item[], start: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [step, part] of chunk(items, ITEMS_IN_STEP).entries()) {
    if (step > 0) await sleep(1);
    results.push(work(part, step * ITEMS_IN_STEP));
  }
  return results;
}
