import { secondsInDay } from 'date-fns/constants';

import type { ProviderContext } from './provider-context.ts';
import { BooksError } from '../providers/books-error.ts';

const TIME_OUT_MS = 30_000;
const USUAL_PAUSE_SECONDS = 60;

/** `fetch`, for which no answer, a 429 and a 5xx all mean "try later". */
export async function send(
  { booksName }: ProviderContext,
  url: URL,
  init: RequestInit,
): Promise<Response> {
  const response = await fetchWhole(url, init).catch(() => {
    throw new BooksError('later', `${booksName} did not answer.`);
  });
  const retryAfterSeconds = readRetryAfter(response);
  if (response.status === 429) {
    throw new BooksError('later', `${booksName} has asked for a pause.`, {
      retryAfterSeconds: retryAfterSeconds ?? USUAL_PAUSE_SECONDS,
    });
  }
  if (response.status >= 500) {
    throw new BooksError('later', `${booksName} is having trouble.`, { retryAfterSeconds });
  }
  return response;
}

/** Waits for the body too, since a connection can drop halfway through it. */
async function fetchWhole(url: URL, init: RequestInit): Promise<Response> {
  const response = await fetch(url, { ...init, signal: AbortSignal.timeout(TIME_OUT_MS) });
  const { status, headers, body } = response;
  return new Response(body && (await response.arrayBuffer()), { status, headers });
}

function readRetryAfter({ headers }: Response): number | undefined {
  const seconds = Number(headers.get('retry-after'));
  return seconds > 0 ? Math.min(seconds, secondsInDay) : undefined;
}
