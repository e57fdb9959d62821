import { backUp } from './backups/back-up.ts';
import { orExit } from './operator-error.ts';
import { readSettings } from './settings.ts';

const settings = readSettings();
const folders = { data: settings.DATA_DIR, backups: settings.BACKUP_DIR };

const { folder, missing } = await orExit(() => backUp(folders, new Date()));
console.log(`Backed up to ${folder}`);
for (const name of missing) console.error(`The data folder has lost the receipt ${name}`);
