import Big from 'big.js';

export const BILLING_INCREMENTS = [1, 6, 15] as const;

/** In floating point 4.1 hours fall just short of 246 minutes, so this counts in decimals. */
export function hoursToMinutes(hours: number): number {
  return Big(hours).times(60).round(0, Big.roundHalfUp).toNumber();
}

export function roundUpToIncrement(minutes: number, increment: number): number {
  return Math.ceil(minutes / increment) * increment;
}

export function totalMinutes(entries: readonly { minutes: number }[]): number {
  return entries.reduce((total, entry) => total + entry.minutes, 0);
}
