import { startDevServer } from '@feenote/dev/server/dev-server';

import { test as ownServerTest } from './fixtures.ts';

export const test = sharingServer(ownServerTest);

/**
 * The same fixtures, but quicker: a file's tests share one server, each in a firm of its own. Not
 * for tests that skip days, run the jobs, read the mailbox or leave a stand-in's switch changed.
 */
export function sharingServer(baseTest) {
  return baseTest
    .extend('serverOfFile', { scope: 'file' }, startServer)
    .extend('server', ({ serverOfFile }) => serverOfFile);
}

// eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
async function startServer({}, { onCleanup }) {
  const server = await startDevServer();
  onCleanup(server.stop);
  return server;
}
