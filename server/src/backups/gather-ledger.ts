import { existsSync, readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';

import { compact, uniq } from 'es-toolkit';

import { type Folders, listShelved } from './shelf.ts';
import { ledgerFileIn } from '../database/data-folder.ts';

/**
 * Writes every line that the log of erasures has ever had, oldest first. The data folder's own log
 * is not enough, since it may have been lost with its disk and begun again.
 */
export async function gatherLedger(folders: Folders, into: string): Promise<void> {
  const sources = [...listShelved(folders).map(({ folder }) => folder), folders.data];
  const lines = sources
    .map(ledgerFileIn)
    .filter((file) => existsSync(file))
    .flatMap((file) => readFileSync(file, 'utf8').split('\n'));
  await writeFile(ledgerFileIn(into), uniq(compact(lines)).join('\n'), { flush: true });
}
