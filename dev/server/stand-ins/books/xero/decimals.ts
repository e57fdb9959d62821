// Exact arithmetic of the stand-in's own, so that it shares no fault with the code that it checks.

const FINEST_PLACES = 6;

/** 1.2345 at two places is 123. Halves round away from zero. */
export function atPlaces(value: number, places: number): bigint {
  return dropPlaces(BigInt(value.toFixed(FINEST_PLACES).replace('.', '')), FINEST_PLACES - places);
}

export function dropPlaces(value: bigint, places: number): bigint {
  const divisor = 10n ** BigInt(places);
  const half = value < 0n ? -divisor / 2n : divisor / 2n;
  return (value + half) / divisor;
}

export function centsOf(value: number): number {
  return Number(atPlaces(value, 2));
}
