import { subDays } from 'date-fns/subDays';

import { listShutFirmIds } from './closed-firms.ts';
import { noteInLedger } from './ledger-file.ts';
import { listDue, saveRequest, type StoredRequest } from './queries.ts';
import type { Parts } from '../context.ts';
import { hasMailOfRequest, removeMailOfRequest } from '../mail/queue.ts';
import { eraseFirmReceipts, eraseLooseReceipts } from '../receipts/receipt-files.ts';

const DAYS_TO_WAIT_FOR_LAST_MAIL = 2;

/**
 * A scrub waits until a closed firm is empty. It also waits for the last mail, whose address it
 * must take too, but not for ever.
 */
export function listReadyToScrub(parts: Parts): StoredRequest[] {
  const waitedSince = subDays(parts.clock(), DAYS_TO_WAIT_FOR_LAST_MAIL).toISOString();
  const shutFirmIds = listShutFirmIds(parts);
  return listDue(parts, 'erased')
    .filter(({ firmId }) => !shutFirmIds.includes(firmId))
    .filter(({ id, changedAt }) => changedAt <= waitedSince || !hasMailOfRequest(parts, id));
}

/** Drops a last mail that never went out, and repeats what a crash may have cut short. */
export async function clearRemains(parts: Parts, request: StoredRequest): Promise<void> {
  removeMailOfRequest(parts, request.id);
  await eraseBeyondDatabase(parts, request);
}

/** Finishes requests whose remains are cleared, all with one rewrite of the database. */
export async function scrub(parts: Parts, requests: StoredRequest[]): Promise<void> {
  if (requests.length === 0) return;
  await parts.database.scrub();
  for (const request of requests) {
    saveRequest(parts, { ...request, status: 'done', nextStepAt: null });
  }
}

/** The steps of an erasure that its transaction cannot hold. */
export async function eraseBeyondDatabase(parts: Parts, request: StoredRequest): Promise<void> {
  const context = { ...parts, firmId: request.firmId };
  noteInLedger(context, request);
  if (request.kind === 'firm') await eraseFirmReceipts(context);
  else eraseLooseReceipts(context);
}
