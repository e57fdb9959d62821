import { millisecondsInDay } from 'date-fns/constants';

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
