import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { makeFolder } from '../database/data-folder.ts';
import { OperatorError } from '../operator-error.ts';

// SQLite's locks on an empty file. The system lifts them when a process dies, so none goes stale.

const SHARED = 'BEGIN; SELECT 1 FROM sqlite_schema';
const EXCLUSIVE = 'BEGIN EXCLUSIVE';

export const DATA_IN_USE = 'The server or another command is using the data. Stop it first.';

interface Lock {
  release: () => void;
}

/** Held by whatever uses the data, so that no restore replaces it meanwhile. */
export function shareDataFolder(folder: string): Lock {
  return lock(folder, 'data.lock', SHARED, 'A restore is under way. Try again when it has ended.');
}

export function claimDataFolder(folder: string): Lock {
  return lock(folder, 'data.lock', EXCLUSIVE, DATA_IN_USE);
}

export function claimBackupsFolder(folder: string): Lock {
  return lock(folder, 'backups.lock', EXCLUSIVE, 'Another backup is under way.');
}

export function whileHolding<Result>(held: Lock, work: () => Promise<Result>): Promise<Result> {
  return work().finally(held.release);
}

export function isBusy(error: unknown): boolean {
  return error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY';
}

function lock(folder: string, name: string, sql: string, refusal: string): Lock {
  makeFolder(folder);
  const connection = new Sqlite(path.join(folder, name), { timeout: 0 });
  try {
    connection.exec(sql);
  } catch (error) {
    connection.close();
    throw isBusy(error) ? new OperatorError(refusal) : error;
  }
  return { release: () => void connection.close() };
}
