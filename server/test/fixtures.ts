import { addCase } from '@feenote/dev/testing/builders';
import { newFirm, visitor } from '@feenote/dev/testing/people';
import { test as baseTest } from 'vitest';

import { abandonServer, logLines, restartServer } from './test-server.ts';

/** Gives each test the real server on a database of its own, and what else it asks for. */
export const test = baseTest
  .extend('log', { auto: true }, ({ onTestFailed }) => {
    logLines.length = 0;
    onTestFailed(() => {
      console.error(logLines.join(''));
      abandonServer();
    });
    return logLines;
  })
  .extend('serverOptions', () => ({}))
  .extend('server', async ({ serverOptions }, { onCleanup }) => {
    const server = await restartServer(serverOptions);
    onCleanup(() => server.stopParts());
    return server;
  })
  .extend('firm', ({ server }) => newFirm(server.url))
  .extend('admin', ({ firm }) => firm.admin)
  .extend('timekeeper', ({ firm }) => firm.timekeeper)
  .extend('matter', ({ admin }) => addCase(admin))
  .extend('caseId', ({ matter }) => matter.id)
  .extend('otherFirm', ({ server }) => newFirm(server.url))
  .extend('guest', ({ server }) => visitor(server.url));
