import type { Role } from '../api/accounts.ts';

interface RateChoice {
  caseId: string;
  rateOverride: number | null;
}

export interface StandingRates {
  /** The person's own rate on the case, or else the case's hourly rate. */
  caseRate: number | null;
  defaultRate: number;
}

/** A saved entry keeps its rate until its case or its override changes. A rate of 0 is a rate. */
export function entryRate(
  entry: RateChoice,
  saved: (RateChoice & { rate: number }) | null,
  standing: StandingRates,
): number {
  if (saved?.caseId === entry.caseId && saved.rateOverride === entry.rateOverride) {
    return saved.rate;
  }
  return entry.rateOverride ?? standing.caseRate ?? standing.defaultRate;
}

/** Only an admin sets or clears an override; a timekeeper's edit leaves it as it was. */
export function overrideAfterEdit(
  role: Role,
  edit: RateChoice,
  saved: RateChoice | null,
): number | null {
  if (role === 'admin') return edit.rateOverride;
  return saved?.rateOverride ?? null;
}
