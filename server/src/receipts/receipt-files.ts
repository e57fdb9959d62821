import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import type { FirmContext } from '../context.ts';
import {
  deleteLooseReceipt,
  insertLooseReceipt,
  listLooseReceipts,
  type Receipt,
} from './queries.ts';

// Synchronous, like the database, so that no other request comes between a file and its row.

const FILE_NAME = /^(?<expenseId>[\da-f-]{36})\.(?<receiptId>[\da-f-]{36})\.jpg$/;
const GONE = { recursive: true, force: true };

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

/** A file at a time, so that a large firm's many receipts hold up no other firm. */
export async function eraseFirmReceipts({ receiptsFolder, firmId }: FirmContext): Promise<void> {
  const folder = path.join(receiptsFolder, firmId);
  if (!existsSync(folder)) return;
  for (const name of await readdir(folder)) await rm(path.join(folder, name), GONE);
  await rm(folder, GONE);
}

/** From the receipts folder. */
export function receiptPath(firmId: string, { expenseId, receiptId }: Receipt): string {
  return path.join(firmId, `${expenseId}.${receiptId}.jpg`);
}

/** The receipts among the files of a firm's folder. */
export function receiptsNamed(fileNames: string[]): Receipt[] {
  return fileNames.flatMap((name) => {
    const { expenseId, receiptId } = FILE_NAME.exec(name)?.groups ?? {};
    return expenseId && receiptId ? { expenseId, receiptId } : [];
  });
}

function fileOf({ receiptsFolder, firmId }: FirmContext, receipt: Receipt): string {
  return path.join(receiptsFolder, receiptPath(firmId, receipt));
}
