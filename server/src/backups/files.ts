import { existsSync } from 'node:fs';
import { copyFile, open, readdir } from 'node:fs/promises';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { DATABASE, makeFolder } from '../database/data-folder.ts';

/** Every file under the folder, by its path from there. */
export async function listFiles(folder: string): Promise<string[]> {
  if (!existsSync(folder)) return [];
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(folder, path.join(entry.parentPath, entry.name)));
}

/** Copies a file to the same place under another folder. False if there is no such file. */
export async function copyIfThere(name: string, from: string, to: string): Promise<boolean> {
  const copy = path.join(to, name);
  makeFolder(path.dirname(copy));
  try {
    await copyFile(path.join(from, name), copy);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return false;
    throw error;
  }
  await flush(copy);
  return true;
}

/** Waits until a file, or a folder's list of names, is on the disk. */
export async function flush(fileOrFolder: string): Promise<void> {
  const handle = await open(fileOrFolder);
  await handle.sync().finally(() => handle.close());
}

/** Applies no migration, since the server that is running may be an older one. */
export function readDatabaseIn<Result>(
  folder: string,
  read: (connection: Sqlite.Database) => Result,
): Result {
  const connection = new Sqlite(path.join(folder, DATABASE), { readonly: true });
  try {
    return read(connection);
  } finally {
    connection.close();
  }
}

/** Null if the database is missing, or too damaged for this read. */
export function tryReadingDatabaseIn<Result>(
  folder: string,
  read: (connection: Sqlite.Database) => Result,
): Result | null {
  if (!existsSync(path.join(folder, DATABASE))) return null;
  try {
    return readDatabaseIn(folder, read);
  } catch (error) {
    if (error instanceof Sqlite.SqliteError) return null;
    throw error;
  }
}
