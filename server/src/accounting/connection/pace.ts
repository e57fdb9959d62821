import { setTimeout as sleep } from 'node:timers/promises';

import { millisecondsInMinute, millisecondsInSecond, secondsInMinute } from 'date-fns/constants';

import type { ProviderContext } from './provider-context.ts';
import { BooksError } from '../providers/books-error.ts';

/** The sync leaves these of each minute, so that an admin can still set up or disconnect. */
const CALLS_KEPT_FOR_ADMINS = 8;

/** By firm, when its latest calls ended. After a restart, the provider's 429 fills in for this. */
const callTimes = new Map<string, number[]>();

/**
 * Makes one call within the provider's limits. The rest of a second is waited out. A minute that
 * is used up ends the work as a 429 would, and it goes on when a whole allowance is free again.
 */
export async function paced(
  context: ProviderContext,
  call: () => Promise<Response>,
): Promise<Response> {
  const { callsPerSecond, callsPerMinute } = context.provider.limits;
  const kept = context.stopping ? CALLS_KEPT_FOR_ADMINS : 0;
  const restOfMinute = waitForRoom(context, callsPerMinute - kept, millisecondsInMinute);
  if (restOfMinute > 0) {
    throw new BooksError('later', `${context.booksName} takes no more calls this minute.`, {
      retryAfterSeconds: secondsInMinute,
    });
  }
  const restOfSecond = waitForRoom(context, callsPerSecond, millisecondsInSecond);
  if (restOfSecond > 0) await sleep(restOfSecond);

  return call().finally(() => noteCall(context));
}

/** In milliseconds, how long until the window holds fewer calls than the limit. */
function waitForRoom({ firmId, clock }: ProviderContext, limit: number, windowMs: number): number {
  const now = clock().getTime();
  const oldest = callTimes.get(firmId)?.at(-limit);
  if (oldest === undefined || oldest > now) return 0;
  return oldest + windowMs - now;
}

function noteCall({ firmId, clock, provider }: ProviderContext): void {
  const times = [...(callTimes.get(firmId) ?? []), clock().getTime()];
  callTimes.set(firmId, times.slice(-provider.limits.callsPerMinute));
}
