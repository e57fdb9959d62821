import type Sqlite from 'better-sqlite3';

import { tryReadingDatabaseIn } from './files.ts';

interface Progress {
  firmId: string;
  lastStamp: number;
  /** Some changes take no stamp, such as a new password. */
  lastActivityAt: string;
}

const SELECT_PROGRESS = `
  SELECT id AS firmId, lastStamp,
    coalesce((SELECT max(at) FROM activity WHERE firmId = firms.id), '') AS lastActivityAt
  FROM firms`;

/** Whether the data is older than the backup, as when a host has rolled its disk back. */
export function isBehind(dataFolder: string, backupFolder: string): boolean {
  const inBackup = new Map(readProgress(backupFolder).map((firm) => [firm.firmId, firm]));
  return readProgress(dataFolder).some((firm) => isBefore(firm, inBackup.get(firm.firmId) ?? firm));
}

function isBefore(one: Progress, other: Progress): boolean {
  if (one.lastStamp !== other.lastStamp) return one.lastStamp < other.lastStamp;
  return one.lastActivityAt < other.lastActivityAt;
}

function readProgress(folder: string): Progress[] {
  const select = (connection: Sqlite.Database): Progress[] =>
    connection.prepare<[], Progress>(SELECT_PROGRESS).all();
  return tryReadingDatabaseIn(folder, select) ?? [];
}
