import { addCase } from '@feenote/dev/testing/builders';
import { newFirm, visitor } from '@feenote/dev/testing/people';

import { startProductionProcess, THROUGH_PROXY } from './scripts.ts';
import { temporaryDataFolder } from './temporary-folder.ts';
import { restartServer } from './test-server.ts';

/** A firm with one case, in a folder of its own. `start` runs the production server on it. */
export async function productionFirm() {
  const dataFolder = temporaryDataFolder();
  const devServer = await restartServer({ dataFolder });
  const { admin } = await newFirm(devServer.url);
  const matter = await addCase(admin);
  await devServer.stopParts();

  const headers = { ...THROUGH_PROXY, authorization: `Bearer ${admin.tokens.accessToken}` };
  async function start() {
    const server = await startProductionProcess({ DATA_DIR: dataFolder });
    return { ...server, admin: visitor(server.url, headers) };
  }
  return { dataFolder, adminEmail: admin.email, caseId: matter.id, headers, start };
}
