import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { backUp } from '@feenote/server/backups/back-up';
import { restore } from '@feenote/server/backups/restore';
import { listBackups } from '@feenote/server/backups/shelf';
import {
  ledgerFileIn,
  openDatabaseIn,
  receiptsFolderIn,
} from '@feenote/server/database/data-folder';

import { startDevServer } from '../server/dev-server.ts';
import { putEmptyDatabaseIn } from '../server/empty-database.ts';

/** A dev server on a data folder, which a restore stops and starts again at the same address. */
export async function startRestorableServer() {
  const root = mkdtempSync(path.join(tmpdir(), 'feenote-restore-'));
  const folders = { data: path.join(root, 'data'), backups: path.join(root, 'backups') };
  putEmptyDatabaseIn(folders.data);
  let running = await startDevServer({ dataFolder: folders.data });
  const server = { ...running, folders, backUp: backUpNow, restore: restoreFrom, stop };

  async function backUpNow() {
    return (await backUp(folders, running.clock.now())).folder;
  }

  async function restoreFrom(folder, whileStopped = () => {}) {
    const backup = listBackups(folders).find((each) => each.folder === folder);
    await running.stop();
    try {
      whileStopped();
      return await restore({ folders, backup, openParts });
    } finally {
      const port = Number(new URL(running.url).port);
      running = await startDevServer({ dataFolder: folders.data, port });
      Object.assign(server, running, { stop });
    }
  }

  function openParts(folder) {
    return {
      ...running.parts,
      database: openDatabaseIn(folder),
      receiptsFolder: receiptsFolderIn(folder),
      ledgerFile: ledgerFileIn(folder),
    };
  }

  async function stop() {
    await running.stop();
    rmSync(root, { recursive: true });
  }

  return server;
}
