import type { FirmContext } from '../context.ts';

/** The machine that was lost may have kept another time than this one, or than a provider. */
export const HOURS_CLOCKS_MAY_DIFFER = 1;

/** What is left to do in each firm after a restore. */
type FollowUp = 'numberConfirmed' | 'checkoutsAdopted';

/** When the earliest backup was made whose restore still waits for this. Null if none does. */
export function findUnfinishedSince(
  { database, firmId }: FirmContext,
  followUp: FollowUp,
): string | null {
  return database.one<{ since: string | null }>(
    `SELECT min(backedUpAt) AS since FROM restores WHERE firmId = :firmId AND ${followUp} = 0`,
    { firmId },
  ).since;
}

export function finishFollowUp({ database, firmId }: FirmContext, followUp: FollowUp): void {
  database.run(`UPDATE restores SET ${followUp} = 1 WHERE firmId = :firmId`, { firmId });
}
