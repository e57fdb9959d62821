import { emptyShutFirmsAtOnce } from './closed-firms.ts';
import { eraseRows } from './erase-rows.ts';
import { type LedgerEntry, readLedger } from './ledger-file.ts';
import { findOpenRow, findRequest, listDue, saveRequest } from './queries.ts';
import { clearRemains, scrub } from './scrub.ts';
import { isErased } from './views.ts';
import { listActiveAdmins } from '../accounts/queries.ts';
import { markTokensErased } from '../accounts/sessions.ts';
import type { FirmContext, Parts } from '../context.ts';
import { stampRefresh } from '../sync/versions.ts';

/**
 * Brings a restored database up to date with every request made, cancelled or carried out since
 * its backup. It mails nobody and calls no provider, since that was done the first time.
 */
export async function eraseAgainFromLedger(parts: Parts): Promise<void> {
  emptyShutFirmsAtOnce(parts);
  for (const entry of readLedger(parts)) {
    parts.database.transaction(() => replay({ ...parts, firmId: entry.firmId }, entry));
    emptyShutFirmsAtOnce(parts);
  }
  const erased = listDue(parts, 'erased');
  for (const request of erased) await clearRemains(parts, request);
  await scrub(parts, erased);
}

function replay(context: FirmContext, entry: LedgerEntry): void {
  const restored = findRequest(context, entry.id);
  if (restored && restored.status !== 'received') return;
  if (entry.status === 'received' && findOpenRow(context, entry.kind, entry.subjectId)) return;
  if (isErased(entry)) eraseAgain(context, entry);
  else if (hasSubject(context, entry)) saveRequest(context, entry);
}

function eraseAgain(context: FirmContext, entry: LedgerEntry): void {
  const nextStepAt = context.clock().toISOString();
  const request = saveRequest(context, { ...entry, status: 'erased', nextStepAt });
  markTokensErased(context, entry.id, entry.refreshHashes);
  if (!hasSubject(context, entry)) return;
  // First, so that there is an admin to take their tasks.
  if (entry.kind === 'user') handOverAgain(context, entry);
  eraseRows(context, request);
}

/** One who joined after the backup is not in it. */
function hasSubject({ database }: FirmContext, { kind, subjectId }: LedgerEntry): boolean {
  return database.exists(`SELECT 1 FROM ${kind}s WHERE id = :subjectId`, { subjectId });
}

function handOverAgain(context: FirmContext, { subjectId, successorId }: LedgerEntry): void {
  const hasOtherAdmin = listActiveAdmins(context).some(({ id }) => id !== subjectId);
  if (!successorId || hasOtherAdmin) return;
  context.database.run(
    `UPDATE users SET role = 'admin', active = 1 WHERE id = :successorId AND erasedAt IS NULL`,
    { successorId },
  );
  stampRefresh(context, 'user', [successorId]);
}
