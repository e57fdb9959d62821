import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { FirmContext } from '../context.ts';
import {
  deleteLooseReceipt,
  insertLooseReceipt,
  listLooseReceipts,
  type Receipt,
} from './queries.ts';

// Synchronous, like the database, so that no other request comes between a file and its row.

/** The file starts out loose, so that it is erased if it never comes to be linked. */
export function writeReceiptFile(context: FirmContext, receipt: Receipt, jpeg: Buffer): void {
  const file = fileOf(context, receipt);
  insertLooseReceipt(context, receipt);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, jpeg, { flush: true });
}

export function readReceiptFile(context: FirmContext, receipt: Receipt): Buffer {
  return readFileSync(fileOf(context, receipt));
}

/** Never call this inside a transaction, whose rollback would bring back a row without its file. */
export function eraseLooseReceipts(context: FirmContext): void {
  for (const receipt of listLooseReceipts(context)) {
    rmSync(fileOf(context, receipt), { force: true });
    deleteLooseReceipt(context, receipt);
  }
}

export function eraseFirmReceipts({ receiptsFolder, firmId }: FirmContext): void {
  rmSync(path.join(receiptsFolder, firmId), { recursive: true, force: true });
}

function fileOf({ receiptsFolder, firmId }: FirmContext, receipt: Receipt): string {
  return path.join(receiptsFolder, firmId, `${receipt.expenseId}.${receipt.receiptId}.jpg`);
}
