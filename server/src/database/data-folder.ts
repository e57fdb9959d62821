import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { type Database, openDatabase } from './database.ts';

export const DATABASE = 'feenote.sqlite';
export const RECEIPTS = 'receipts';

const OWNER_ONLY = 0o700;

export function makeFolder(folder: string): void {
  mkdirSync(folder, { recursive: true, mode: OWNER_ONLY });
}

export function openDatabaseIn(folder: string): Database {
  makeFolder(folder);
  return openDatabase(path.join(folder, DATABASE));
}

export function receiptsFolderIn(folder: string): string {
  const receiptsFolder = path.join(folder, RECEIPTS);
  makeFolder(receiptsFolder);
  return receiptsFolder;
}

export function ledgerFileIn(folder: string): string {
  return path.join(folder, 'erasures.jsonl');
}

/**
 * A scrub copies the whole database to a temporary file, and the system's own folder may be small
 * or unencrypted. Call this before any database is opened, since SQLite looks only once.
 */
export function keepTemporaryFilesIn(folder: string): void {
  process.env.SQLITE_TMPDIR = folder;
}
