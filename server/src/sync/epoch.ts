import type { Parts } from '../context.ts';
import { wrongState } from '../http/refusal.ts';

/** Returns the current epoch. Stamps from another one say nothing about this database. */
export function checkEpoch({ database }: Parts, lastSeen: string | null | undefined): string {
  const { epoch } = database.one<{ epoch: string }>('SELECT epoch FROM server_state');
  if (lastSeen && lastSeen !== epoch) {
    throw wrongState('epoch_changed', 'The server was restored from a backup.');
  }
  return epoch;
}
