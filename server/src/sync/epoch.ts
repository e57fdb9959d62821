import type { Gap } from '@feenote/domain/api/sync';

import type { FirmContext, Parts } from '../context.ts';
import { wrongState } from '../http/refusal.ts';

export function getEpoch({ database }: Parts): string {
  return database.one<{ epoch: string }>('SELECT epoch FROM server_state').epoch;
}

/** Returns the current epoch. A phone from another one may hold what this database never had. */
export function checkEpoch(parts: Parts, lastSeen: string | null | undefined): string {
  const epoch = getEpoch(parts);
  if (lastSeen && lastSeen !== epoch) {
    throw wrongState('epoch_changed', 'The server was restored from a backup.');
  }
  return epoch;
}

export function listGaps({ database, firmId }: FirmContext): Gap[] {
  const sql = 'SELECT lastKeptStamp, lastLostStamp FROM restores WHERE firmId = :firmId';
  return database.all<Gap>(sql, { firmId });
}
