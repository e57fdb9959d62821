import { TZDate } from '@date-fns/tz';
import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';

import type { FirmContext, Parts } from '../context.ts';
import { eraseAgainFromLedger } from '../deletion/ledger.ts';
import { getFirm } from '../firm/queries.ts';
import { queueMailToAdmins } from '../mail/queue.ts';

// The machine that was lost may have had a faster clock than this one.
const HOURS_CLOCKS_MAY_DIFFER = 1;

interface LostHistory {
  backedUpAt: Date;
  /** The highest stamp that it is known to have given. */
  lastStamp: number;
}

/** Makes a copy of a backup fit to serve in the present. */
export async function revive(parts: Parts, lost: LostHistory): Promise<void> {
  const { database } = parts;
  database.transaction(() => {
    startEpoch(parts, lost);
    // It has gone out since, or its links are about to end.
    database.run('DELETE FROM mail_queue');
  });
  // After the new epoch has begun, so that its stamps do not fall among the lost ones.
  await eraseAgainFromLedger(parts);
  database.transaction(() => {
    endAllAccess(parts);
    for (const { id } of database.all<{ id: string }>('SELECT id FROM firms')) {
      tellAdmins({ ...parts, firmId: id }, lost.backedUpAt);
    }
  });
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
function endAllAccess({ database, clock }: Parts): void {
  database.run('UPDATE sessions SET ended = 1');
  for (const table of ['password_links', 'portal_sessions', 'books_consents']) {
    database.run(`DELETE FROM ${table}`);
  }
  // Spent rather than deleted, so that each still offers its client a fresh one.
  database.run('UPDATE portal_links SET spentAt = :now WHERE spentAt IS NULL', {
    now: clock().toISOString(),
  });
}

function tellAdmins(context: FirmContext, backedUpAt: Date): void {
  const time = format(new TZDate(backedUpAt, getFirm(context).timeZone), `PP 'at' p`);
  const paragraphs = [
    `Your firm’s data is as it was on ${time}.`,
    'Ask everyone to sign in again on their phone, which then sends back the time, expenses, ' +
      'tasks and events that they saved since. Card payments are fetched from Stripe.',
    'Enter again any later clients, cases, invoices and other payments. Check Settings > Team, ' +
      'since later deactivations and changes of role or password were undone.',
    'Before the next invoice is finalized, Feenote asks you to confirm its number.',
  ];
  queueMailToAdmins(context, {}, { subject: 'Feenote was restored from a backup', paragraphs });
}
