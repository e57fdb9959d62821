import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { z } from 'zod';

import { copyIfThere, listFiles } from './files.ts';
import { DATABASE } from '../database/data-folder.ts';
import { OperatorError } from '../operator-error.ts';

const CHECKSUMS = 'checksums.json';

const checksumsSchema = z.object({ [DATABASE]: z.string() }).catchall(z.string());

export async function writeChecksums(folder: string): Promise<void> {
  const checksums: Record<string, string> = {};
  for (const name of await listFiles(folder)) {
    checksums[name] = await checksumOf(path.join(folder, name));
  }
  await writeFile(path.join(folder, CHECKSUMS), JSON.stringify(checksums), { flush: true });
}

/** Refuses a backup in which any file is missing, or is not as it was written. */
export async function copyChecked(backup: string, to: string): Promise<void> {
  for (const [name, checksum] of Object.entries(await readChecksums(backup))) {
    const isThere = await copyIfThere(name, backup, to);
    if (!isThere || (await checksumOf(path.join(to, name))) !== checksum) throw notWhole(name);
  }
}

async function readChecksums(backup: string): Promise<Record<string, string>> {
  try {
    return checksumsSchema.parse(JSON.parse(await readFile(path.join(backup, CHECKSUMS), 'utf8')));
  } catch {
    throw notWhole(CHECKSUMS);
  }
}

async function checksumOf(file: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash);
  return hash.digest('hex');
}

function notWhole(name: string): OperatorError {
  return new OperatorError(`That backup is not whole: ${name} is missing or damaged.`);
}
