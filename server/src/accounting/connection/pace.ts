import { setTimeout as sleep } from 'node:timers/promises';

import { millisecondsInMinute, millisecondsInSecond, secondsInMinute } from 'date-fns/constants';

import type { ProviderContext } from './provider-context.ts';
import { BooksError } from '../providers/books-error.ts';

/** The sync leaves these of each minute, so that an admin can still set up or disconnect. */
const CALLS_KEPT_FOR_ADMINS = 8;

/** By firm and provider, when the latest calls ended. After a restart, a 429 fills in for this. */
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
function waitForRoom(context: ProviderContext, limit: number, windowMs: number): number {
  const now = context.clock().getTime();
  const oldest = callTimes.get(keyOf(context))?.at(-limit);
  if (oldest === undefined || oldest > now) return 0;
  return oldest + windowMs - now;
}

function noteCall(context: ProviderContext): void {
  const times = [...(callTimes.get(keyOf(context)) ?? []), context.clock().getTime()];
  callTimes.set(keyOf(context), times.slice(-context.provider.limits.callsPerMinute));
}

function keyOf({ firmId, providerId }: ProviderContext): string {
  return `${firmId} ${providerId}`;
}
