import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

export const MOST_DAYS_AT_ONCE = 3_650;

export const clockMoveSchema = z.object({
  advanceDays: z.coerce.number().min(0).max(MOST_DAYS_AT_ONCE),
});

export interface DevClock {
  now: () => Date;
  advanceDays: (days: number) => void;
  moveTo: (instant: Date) => void;
}

/** A clock that runs like the real one, from wherever it was last moved to. */
export function createDevClock(): DevClock {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    advanceDays: (days) => {
      offset += days * millisecondsInDay;
    },
    moveTo: (instant) => {
      offset = instant.getTime() - Date.now();
    },
  };
}
