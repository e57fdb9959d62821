import { addHours } from 'date-fns/addHours';
import { compact } from 'es-toolkit';

import { HOURS_CLOCKS_MAY_DIFFER } from './follow-ups.ts';
import { endDoubtfulPasswords, keepAccess } from './keep-access.ts';
import { keepReceipts } from './keep-receipts.ts';
import { tellAdmins } from './tell-admins.ts';
import { listActiveAdmins } from '../accounts/queries.ts';
import type { Parts } from '../context.ts';
import { eraseAgainFromLedger } from '../deletion/ledger.ts';
import { listFirms, type NamedFirm } from '../firm/list-firms.ts';

interface LostHistory {
  backedUpAt: Date;
  /** The highest stamp that it is known to have given. */
  lastStamp: number;
  /** The folders of the backups that were made during it, oldest first. */
  laterBackups: string[];
  /** The data that is being replaced, unless that is older than a backup. */
  replacedFolder: string | null;
}

/** Makes a copy of a backup fit to serve in the present. Returns the firms that have no admin. */
export async function revive(parts: Parts, lost: LostHistory): Promise<NamedFirm[]> {
  const { backedUpAt, laterBackups, replacedFolder } = lost;
  parts.database.transaction(() => {
    // First, so that the stamps given below do not fall among the lost ones.
    startEpoch(parts, lost);
    endSessionsAndLinks(parts);
    // It has gone out since, or its links have just ended.
    parts.database.run('DELETE FROM mail_queue');
    // An erasure finds these by an address, which may be gone by the time that it is repeated.
    parts.database.run('DELETE FROM password_attempts');
  });

  const firmIds = listFirms(parts).map(({ id }) => id);
  const laterFolders = compact([...laterBackups, replacedFolder]);
  for (const folder of laterFolders) keepAccess(parts, firmIds, folder);
  const doubtfulIds = await endDoubtfulPasswords(parts, firmIds, replacedFolder);
  for (const firmId of firmIds) await keepReceipts({ ...parts, firmId }, laterFolders);
  // Last, since a later backup can hold someone who was erased later still.
  await eraseAgainFromLedger(parts);

  const openFirms = listFirms(parts);
  for (const { id: firmId } of openFirms) {
    tellAdmins({ ...parts, firmId }, { backedUpAt, isAccessLost: doubtfulIds.includes(firmId) });
  }
  return openFirms.filter(({ id }) => listActiveAdmins({ ...parts, firmId: id }).length === 0);
}

function startEpoch({ database, clock }: Parts, { backedUpAt, lastStamp }: LostHistory): void {
  const floor = Math.max(lastStamp, addHours(clock(), HOURS_CLOCKS_MAY_DIFFER).getTime() * 1000);
  database.run('UPDATE server_state SET epoch = lower(hex(randomblob(16)))');
  database.run(
    `INSERT INTO restores (firmId, backedUpAt, lastKeptStamp, lastLostStamp)
     SELECT id, :backedUpAt, lastStamp, max(lastStamp + 1, :floor) FROM firms`,
    { backedUpAt: backedUpAt.toISOString(), floor },
  );
  database.run('UPDATE firms SET lastStamp = max(lastStamp + 1, :floor)', { floor });
  database.run('UPDATE integrations SET syncAt = min(syncAt, :now)', {
    now: clock().toISOString(),
  });
}

/** Any session or link in the backup may have been ended or spent since. */
function endSessionsAndLinks({ database, clock }: Parts): void {
  database.run('UPDATE sessions SET ended = 1');
  for (const table of ['password_links', 'portal_sessions', 'books_consents']) {
    database.run(`DELETE FROM ${table}`);
  }
  // Spent rather than deleted, so that each still offers its client a fresh one.
  database.run('UPDATE portal_links SET spentAt = :now WHERE spentAt IS NULL', {
    now: clock().toISOString(),
  });
}
