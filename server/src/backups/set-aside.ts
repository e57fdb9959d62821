import { existsSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { writeBackup } from './back-up.ts';
import { copyIfThere, listFiles } from './files.ts';
import { DATA_IN_USE, isBusy } from './locks.ts';
import { type Folders, shelve } from './shelf.ts';
import { DATABASE, RECEIPTS } from '../database/data-folder.ts';
import { OperatorError } from '../operator-error.ts';

/** The data that a restore is about to replace. */
export interface PresentData {
  state: 'sound' | 'damaged' | 'absent';
  lastStamp: number;
}

export function inspectData(folders: Folders): PresentData {
  const file = path.join(folders.data, DATABASE);
  if (!existsSync(file)) return { state: 'absent', lastStamp: 0 };

  const connection = new Sqlite(file, { timeout: 0 });
  try {
    // This moves the log into the file, and fails if any other program has the database open.
    connection.pragma('journal_mode = DELETE');
    const isSound = connection.pragma('quick_check', { simple: true }) === 'ok';
    const lastStamp = connection.prepare('SELECT max(lastStamp) FROM firms').pluck().get();
    return { state: isSound ? 'sound' : 'damaged', lastStamp: Number(lastStamp) };
  } catch (error) {
    if (isBusy(error)) throw new OperatorError(DATA_IN_USE);
    return { state: 'damaged', lastStamp: 0 };
  } finally {
    connection.close();
  }
}

/** Keeps sound data as a backup, and any other byte for byte. Returns where, if there was any. */
export async function setAside(
  folders: Folders,
  { state }: PresentData,
  now: Date,
): Promise<string | null> {
  if (state === 'sound') return (await writeBackup(folders, now)).folder;

  const receipts = await listFiles(path.join(folders.data, RECEIPTS));
  if (state === 'absent' && receipts.length === 0) return null;
  const names = [DATABASE, `${DATABASE}-wal`, ...receipts.map((name) => path.join(RECEIPTS, name))];
  return shelve(folders, { madeAt: now, isWhole: false }, async (copy) => {
    for (const name of names) await copyIfThere(name, folders.data, copy);
  });
}
