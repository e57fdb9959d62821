import path from 'node:path';

import { restore } from './backups/restore.ts';
import { listBackups, type Shelved } from './backups/shelf.ts';
import { keepTemporaryFilesIn } from './database/data-folder.ts';
import { OperatorError, orExit } from './operator-error.ts';
import { openRealParts } from './real-parts.ts';
import { readSettings } from './settings.ts';

const settings = readSettings();
const folders = { data: settings.DATA_DIR, backups: settings.BACKUP_DIR };
keepTemporaryFilesIn(folders.data);

function backupNamed(nameOrPath = ''): Shelved {
  const backups = listBackups(folders);
  const backup = backups.find(({ name }) => name === path.basename(nameOrPath.trim()));
  if (backup) return backup;
  if (backups.length === 0) throw new OperatorError(`There is no backup in ${folders.backups}.`);
  const commands = backups.map(({ name }) => `  npm run restore -- ${name}`);
  throw new OperatorError(['Name a backup. The newest is last:', ...commands].join('\n'));
}

const backup = await orExit(() => backupNamed(process.argv[2]));
const { keptIn, firmsWithoutAdmin } = await orExit(() =>
  restore({
    folders,
    backup,
    openParts: (dataFolder) => openRealParts({ ...settings, DATA_DIR: dataFolder }),
  }),
);
console.log(`Restored ${backup.name}. You can start the server.`);
if (keptIn) console.log(`The data that it replaced is in ${keptIn}`);
for (const { id, name } of firmsWithoutAdmin) {
  console.log(`${name} has no admin who can sign in. Give it one:`);
  console.log(`  npm run make-admin -- --firm ${id} --email ADDRESS --name NAME`);
}
