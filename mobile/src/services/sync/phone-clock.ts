import { millisecondsInDay } from 'date-fns/constants';

import type { Records } from '@/storage/records';

const STAMPS_IN_MILLISECOND = 1_000;

/** True unless the server's latest stamp, which follows its clock, is from the last day. */
export function mayClockBeAhead({ cursor }: Records): boolean {
  const serverTime = (cursor.get()?.since ?? 0) / STAMPS_IN_MILLISECOND;
  return Date.now() - serverTime > millisecondsInDay;
}
