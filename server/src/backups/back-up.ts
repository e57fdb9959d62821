import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import type Sqlite from 'better-sqlite3';
import { difference } from 'es-toolkit';

import { writeChecksums } from './checksums.ts';
import { copyIfThere, flush, listFiles, readDatabaseIn } from './files.ts';
import { gatherLedger } from './gather-ledger.ts';
import { claimBackupsFolder, shareDataFolder, whileHolding } from './locks.ts';
import { type Folders, removeOld, shelve } from './shelf.ts';
import { DATABASE, RECEIPTS } from '../database/data-folder.ts';
import { OperatorError } from '../operator-error.ts';
import type { Receipt } from '../receipts/queries.ts';
import { receiptPath } from '../receipts/receipt-files.ts';

interface MadeBackup {
  folder: string;
  /** Receipts that the database names, but that the data folder itself no longer has. */
  missing: string[];
}

interface ReceiptRow extends Receipt {
  firmId: string;
  waitsUntil?: string | null;
}

/** Safe while the server runs. */
export async function backUp(folders: Folders, now: Date): Promise<MadeBackup> {
  if (!existsSync(path.join(folders.data, DATABASE))) {
    throw new OperatorError(`There is no database in ${folders.data}. Check DATA_DIR.`);
  }
  return whileHolding(shareDataFolder(folders.data), async () =>
    whileHolding(claimBackupsFolder(folders.backups), () =>
      writeBackup(folders, now).finally(() => removeOld(folders, now)),
    ),
  );
}

export async function writeBackup(folders: Folders, madeAt: Date): Promise<MadeBackup> {
  let missing: string[] = [];
  const folder = await shelve(folders, { madeAt, isWhole: true }, async (copy) => {
    missing = await copyInStep(folders.data, copy, []);
    await gatherLedger(folders, copy);
    await writeChecksums(copy);
  });
  return { folder, missing };
}

/**
 * A receipt's file never changes, but the server may erase it between the two copies. Then a newer
 * copy of the database no longer names it. One that is missing twice is truly gone.
 */
async function copyInStep(from: string, to: string, missedBefore: string[]): Promise<string[]> {
  await copyDatabase(from, to);
  const names = readDatabaseIn(to, listReceipts);
  const missing = await copyExactly(names, path.join(from, RECEIPTS), path.join(to, RECEIPTS));
  return difference(missing, missedBefore).length > 0 ? copyInStep(from, to, missing) : missing;
}

/**
 * SQLite's backup API would copy the freed pages too, which can hold whole erased rows. Until the
 * scrub, this copy's search index can still hold pieces of an erased name or title.
 */
async function copyDatabase(from: string, to: string): Promise<void> {
  const copy = path.join(to, DATABASE);
  await rm(copy, { force: true });
  readDatabaseIn(from, (connection) => connection.prepare('VACUUM INTO ?').run(copy));
  await flush(copy);
}

function listReceipts(connection: Sqlite.Database): string[] {
  const select = (sql: string): ReceiptRow[] => connection.prepare<[], ReceiptRow>(sql).all();
  const linked = select(
    'SELECT firmId, id AS expenseId, receiptId FROM expenses WHERE receiptId IS NOT NULL',
  );
  // Not filtered in SQL, since an older server's database lacks the column.
  const waiting = select('SELECT * FROM loose_receipts').filter((row) => row.waitsUntil);
  return [...linked, ...waiting].map((row) => receiptPath(row.firmId, row));
}

/** Leaves just these files in the copy, and returns those that were not there. */
async function copyExactly(names: string[], from: string, to: string): Promise<string[]> {
  const copied = await listFiles(to);
  for (const name of difference(copied, names)) await rm(path.join(to, name));

  const missing = [];
  for (const name of difference(names, copied)) {
    if (!(await copyIfThere(name, from, to))) missing.push(name);
  }
  return missing;
}
