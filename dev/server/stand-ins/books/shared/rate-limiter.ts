interface Limit {
  calls: number;
  seconds: number;
}

/** Counts a call under this key and answers 0, or else answers the seconds to wait. */
export type RateLimiter = (key: string) => number;

/** A sliding window, which is the strictest reading of a provider's limit. */
export function createRateLimiter(now: () => Date, { calls, seconds }: Limit): RateLimiter {
  const timesByKey = new Map<string, number[]>();
  return (key) => {
    const time = now().getTime();
    const windowStart = time - seconds * 1_000;
    const times = (timesByKey.get(key) ?? []).filter((at) => at > windowStart && at <= time);
    if (times.length >= calls) return Math.ceil((Math.min(...times) - windowStart) / 1_000);
    timesByKey.set(key, [...times, time]);
    return 0;
  };
}
