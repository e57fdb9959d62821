import { startDevServer } from '@feenote/dev/server/dev-server';

import { test as baseTest } from './fixtures.ts';

/**
 * The same fixtures, but quicker: a file's tests share one server, each in a firm of its own. For
 * tests that leave the clock, the jobs and the stand-ins' switches alone.
 */
export const test = baseTest
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
  .extend('serverOfFile', { scope: 'file' }, async ({}, { onCleanup }) => {
    const server = await startDevServer();
    onCleanup(server.stop);
    return server;
  })
  .extend('server', ({ serverOfFile }) => serverOfFile);
