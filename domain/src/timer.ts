import { type Day, localDay } from './days.ts';
import { LIMITS } from './limits.ts';

/** Instants are milliseconds since 1970, so neither a time zone nor daylight saving moves them. */
export interface RunningTimer {
  /** The id that its entry will have, so that its time cannot be saved twice. */
  entryId: string;
  caseId: string | null;
  description: string;
  /** The day that it started, where it started. */
  date: Day;
  /** The time counted up to the last pause. */
  countedMs: number;
  /** When it was last started or resumed. Null while it is paused. */
  runningSince: number | null;
}

export function startTimer(entryId: string, caseId: string | null, now: Date): RunningTimer {
  return {
    entryId,
    caseId,
    description: '',
    date: localDay(now),
    countedMs: 0,
    runningSince: now.getTime(),
  };
}

export function pauseTimer(timer: RunningTimer, now: Date): RunningTimer {
  return { ...timer, countedMs: elapsedMs(timer, now), runningSince: null };
}

export function resumeTimer(timer: RunningTimer, now: Date): RunningTimer {
  return { ...timer, runningSince: timer.runningSince ?? now.getTime() };
}

export function isPaused(timer: RunningTimer): boolean {
  return timer.runningSince === null;
}

export function elapsedSeconds(timer: RunningTimer, now: Date): number {
  return Math.floor(elapsedMs(timer, now) / 1000);
}

/** To the nearest minute, and at least the one minute that an entry needs. */
export function minutesToLog(timer: RunningTimer, now: Date): number {
  return Math.max(1, Math.round(elapsedSeconds(timer, now) / 60));
}

/** Longer than an entry can be, so it was most likely forgotten. */
export function isOverlong(timer: RunningTimer, now: Date): boolean {
  return minutesToLog(timer, now) > LIMITS.minutes;
}

function elapsedMs({ countedMs, runningSince }: RunningTimer, now: Date): number {
  if (runningSince === null) return countedMs;
  // The clock may have been set back.
  return countedMs + Math.max(0, now.getTime() - runningSince);
}
