import { readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { difference } from 'es-toolkit';

import { copyChecked } from './checksums.ts';
import { flush, listFiles } from './files.ts';
import { gatherLedger } from './gather-ledger.ts';
import { isBehind } from './is-behind.ts';
import { claimDataFolder, whileHolding } from './locks.ts';
import { revive } from './revive.ts';
import { inspectData, setAside } from './set-aside.ts';
import { type Folders, listBackups, type Shelved } from './shelf.ts';
import type { Parts } from '../context.ts';
import { DATABASE, ledgerFileIn, makeFolder, receiptsFolderIn } from '../database/data-folder.ts';
import type { NamedFirm } from '../firm/list-firms.ts';

const GONE = { recursive: true, force: true };

interface Restore {
  folders: Folders;
  backup: Shelved;
  /** Opens the server's parts on another data folder. */
  openParts: (dataFolder: string) => Parts;
}

interface Restored {
  /** Where the replaced data is now, if there was any. */
  keptIn: string | null;
  firmsWithoutAdmin: NamedFirm[];
}

/** Readies the backup beside the data, and then replaces the database in one rename. */
export async function restore(request: Restore): Promise<Restored> {
  const stage = path.join(request.folders.data, 'restoring');
  return whileHolding(claimDataFolder(request.folders.data), async () => {
    await rm(stage, GONE);
    return restoreThrough(stage, request).finally(() => rm(stage, GONE));
  });
}

async function restoreThrough(
  stage: string,
  { folders, backup, openParts }: Restore,
): Promise<Restored> {
  const present = inspectData(folders);
  await copyChecked(backup.folder, stage);
  await gatherLedger(folders, stage);

  const parts = openParts(stage);
  const laterBackups = listBackups(folders).filter(({ madeAt }) => madeAt > backup.madeAt);
  const newest = laterBackups.at(-1) ?? backup;
  const firmsWithoutAdmin = await revive(parts, {
    backedUpAt: backup.madeAt,
    lastStamp: present.lastStamp,
    laterBackups: laterBackups.map(({ folder }) => folder),
    replacedFolder: isBehind(folders.data, newest.folder) ? null : folders.data,
  }).finally(parts.database.close);

  const keptIn = await setAside(folders, present, parts.clock());
  await replaceData(folders.data, stage);
  return { keptIn, firmsWithoutAdmin };
}

/** The receipts of both databases are in place at the moment when one replaces the other. */
async function replaceData(data: string, stage: string): Promise<void> {
  const [receipts, stagedReceipts] = [receiptsFolderIn(data), receiptsFolderIn(stage)];
  const unwanted = difference(
    await readdir(receipts, { recursive: true }),
    await readdir(stagedReceipts, { recursive: true }),
  );
  await moveFiles(stagedReceipts, receipts);
  await rename(ledgerFileIn(stage), ledgerFileIn(data));

  // Only a damaged database still has a log, which SQLite would apply to the new one.
  for (const suffix of ['-wal', '-shm']) await rm(path.join(data, DATABASE + suffix), GONE);
  await rename(path.join(stage, DATABASE), path.join(data, DATABASE));
  await flush(data);

  for (const name of unwanted) await rm(path.join(receipts, name), GONE);
}

async function moveFiles(from: string, to: string): Promise<void> {
  for (const name of await listFiles(from)) {
    makeFolder(path.dirname(path.join(to, name)));
    await rename(path.join(from, name), path.join(to, name));
  }
}
