import { differenceInHours } from 'date-fns/differenceInHours';

import { attempt, Fault } from './faults.ts';
import type { Ledger } from './state.ts';

const HOURS_KEPT = 24;

/**
 * A repeated `requestid` gets the first reply and does no work, whatever its body holds, and even
 * if that reply was a refusal or its record has since been deleted.
 */
export function answerWrite(
  { realm, now }: Ledger,
  requestId: string | undefined,
  work: () => object,
): { status: number; body: string } {
  const first = requestId && realm.replies[requestId];
  if (first && differenceInHours(now(), first.at) < HOURS_KEPT) return first;
  if (!realm.settings.isSubscribed) throw new Fault(6190, 'The subscription period has ended.');

  const { status, body } = attempt(work);
  const at = now().toISOString();
  const answer = { status, body: JSON.stringify({ ...body, time: at }), at };
  if (requestId) realm.replies[requestId] = answer;
  return answer;
}
