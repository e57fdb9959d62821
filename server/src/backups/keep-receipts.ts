import { existsSync } from 'node:fs';
import path from 'node:path';

import { DAYS_KEPT_ON_PHONE } from '@feenote/domain/api/sync';
import { addDays } from 'date-fns/addDays';
import { uniqBy } from 'es-toolkit';

import { copyIfThere, listFiles } from './files.ts';
import type { FirmContext } from '../context.ts';
import { RECEIPTS } from '../database/data-folder.ts';
import { findExpense } from '../entries/expense-queries.ts';
import { insertWaitingReceipt, linkReceipt, type Receipt } from '../receipts/queries.ts';
import { eraseLooseReceipts, receiptPath, receiptsNamed } from '../receipts/receipt-files.ts';
import { stampRefresh } from '../sync/versions.ts';

/** Takes over the receipts that were uploaded since the backup, of which no phone keeps a copy. */
export async function keepReceipts(context: FirmContext, laterFolders: string[]): Promise<void> {
  const { firmId, receiptsFolder } = context;
  const latest = laterFolders
    .map((folder) => path.join(folder, RECEIPTS))
    .findLast((folder) => existsSync(path.join(folder, firmId)));
  if (!latest) return;

  for (const receipt of await listReceipts(path.join(latest, firmId))) {
    const name = receiptPath(firmId, receipt);
    if (existsSync(path.join(receiptsFolder, name))) continue;
    if (await copyIfThere(name, latest, receiptsFolder)) linkOrHold(context, receipt);
  }
  eraseLooseReceipts(context);
}

/** The newest of each expense, since a crash can leave one that was replaced. */
async function listReceipts(folder: string): Promise<Receipt[]> {
  const newestFirst = (await listFiles(folder)).sort().reverse();
  return uniqBy(receiptsNamed(newestFirst), ({ expenseId }) => expenseId);
}

function linkOrHold(context: FirmContext, receipt: Receipt): void {
  if (findExpense(context, receipt.expenseId)) {
    linkReceipt(context, receipt);
    stampRefresh(context, 'expense', [receipt.expenseId]);
  } else {
    insertWaitingReceipt(context, receipt, addDays(context.clock(), DAYS_KEPT_ON_PHONE));
  }
}
