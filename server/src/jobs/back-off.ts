import { addSeconds } from 'date-fns/addSeconds';

const FIRST_WAIT_SECONDS = 5;
const LONGEST_WAIT_SECONDS = 15 * 60;

/** When to try again: soon after the first failure, then twice as long after each further one. */
export function retryAt(now: Date, earlierFailures: number): string {
  const seconds = Math.min(FIRST_WAIT_SECONDS * 2 ** earlierFailures, LONGEST_WAIT_SECONDS);
  return addSeconds(now, seconds).toISOString();
}
