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

import { putEmptyDatabaseIn } from '../server/empty-database.ts';

/** Restarts a dev server on an empty data folder, which it can then back up and restore. */
export async function makeRestorable(server) {
  const root = mkdtempSync(path.join(tmpdir(), 'feenote-restore-'));
  const folders = { data: path.join(root, 'data'), backups: path.join(root, 'backups') };
  putEmptyDatabaseIn(folders.data);
  await server.restart({ dataFolder: folders.data });

  async function backUpNow() {
    return (await backUp(folders, server.clock.now())).folder;
  }

  async function restoreFrom(folder, whileStopped = () => {}) {
    const backup = listBackups(folders).find((each) => each.folder === folder);
    server.app.server.on('connection', hangUp).closeAllConnections();
    await server.stopParts();
    try {
      whileStopped();
      return await restore({ folders, backup, openParts });
    } finally {
      await server.restart({ dataFolder: folders.data });
      server.app.server.off('connection', hangUp);
    }
  }

  function openParts(folder) {
    return {
      ...server.parts,
      database: openDatabaseIn(folder),
      receiptsFolder: receiptsFolderIn(folder),
      ledgerFile: ledgerFileIn(folder),
    };
  }

  async function eraseFolders() {
    await server.stopParts();
    rmSync(root, { recursive: true });
  }

  const additions = { folders, backUp: backUpNow, restore: restoreFrom, eraseFolders };
  // Not a copy of the server, since each restart replaces its fields.
  return Object.setPrototypeOf(additions, server);
}

function hangUp(socket) {
  socket.destroy();
}
