import { existsSync, readdirSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { DAYS_BACKUPS_KEPT } from '@feenote/domain/api/sync';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';

import { flush } from './files.ts';
import { makeFolder } from '../database/data-folder.ts';

// The backups folder holds a folder for each backup, named for when it was made.

const NAME = /^(?<time>\d{4}-\d\d-\d\dT\d{6}\.\d{3}Z)(?<suffix>\.partial|\.damaged)?$/;
const PARTIAL = '.partial';

export interface Folders {
  data: string;
  backups: string;
}

export interface Shelved {
  name: string;
  folder: string;
  madeAt: Date;
  /** False for a half-made backup, and for damaged data that a restore set aside. */
  isWhole: boolean;
}

/** Oldest first. Whatever else the operator keeps there is left out. */
export function listShelved({ backups }: Folders): Shelved[] {
  const names = existsSync(backups) ? readdirSync(backups).sort() : [];
  return names.flatMap((name) => {
    const { time, suffix } = NAME.exec(name)?.groups ?? {};
    if (!time) return [];
    return { name, folder: path.join(backups, name), madeAt: parseISO(time), isWhole: !suffix };
  });
}

export function listBackups(folders: Folders): Shelved[] {
  return listShelved(folders).filter(({ isWhole }) => isWhole);
}

/** Fills a new folder, which gets its name only once it is complete. Returns its path. */
export async function shelve(
  { backups }: Folders,
  { madeAt, isWhole }: Pick<Shelved, 'madeAt' | 'isWhole'>,
  fill: (folder: string) => Promise<void>,
): Promise<string> {
  const stem = path.join(backups, madeAt.toISOString().replaceAll(':', ''));
  const partial = stem + PARTIAL;
  const folder = isWhole ? stem : `${stem}.damaged`;
  try {
    makeFolder(partial);
    await fill(partial);
    await flush(partial);
    await rename(partial, folder);
    await flush(backups);
    return folder;
  } finally {
    await rm(partial, { recursive: true, force: true });
  }
}

/** Spares the newest backup, so that a run of failures never leaves none. */
export async function removeOld(folders: Folders, now: Date): Promise<void> {
  const newest = listBackups(folders).at(-1);
  const oldestKept = subDays(now, DAYS_BACKUPS_KEPT);
  for (const { name, folder, madeAt } of listShelved(folders)) {
    const isOld = madeAt < oldestKept && name !== newest?.name;
    if (isOld || name.endsWith(PARTIAL)) await rm(folder, { recursive: true });
  }
}
