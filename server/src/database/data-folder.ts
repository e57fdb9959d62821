import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { type Database, openDatabase } from './database.ts';

const OWNER_ONLY = 0o700;

export function openDatabaseIn(folder: string): Database {
  mkdirSync(folder, { recursive: true, mode: OWNER_ONLY });
  return openDatabase(path.join(folder, 'feenote.sqlite'));
}

export function receiptsFolderIn(folder: string): string {
  const receiptsFolder = path.join(folder, 'receipts');
  mkdirSync(receiptsFolder, { recursive: true, mode: OWNER_ONLY });
  return receiptsFolder;
}

export function ledgerFileIn(folder: string): string {
  return path.join(folder, 'erasures.jsonl');
}
