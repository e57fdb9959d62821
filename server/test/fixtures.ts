import { startDevServer } from '@feenote/dev/server/dev-server';
import { addCase } from '@feenote/dev/testing/builders';
import { newFirm, visitor } from '@feenote/dev/testing/people';
import { test as baseTest } from 'vitest';

/** Gives each test the real server on a database of its own, and what else it asks for. */
export const test = baseTest
  .extend('log', ({ onTestFailed }) => {
    const lines = [];
    onTestFailed(() => console.error(lines.join('')));
    return lines;
  })
  .extend('serverOptions', ({ log }) => ({ log: logInto(log, 'error') }))
  .extend('server', async ({ serverOptions }, { onCleanup }) => {
    const server = await startDevServer(serverOptions);
    onCleanup(() => discard(server));
    return server;
  })
  .extend('firm', ({ server }) => newFirm(server.url))
  .extend('admin', ({ firm }) => firm.admin)
  .extend('timekeeper', ({ firm }) => firm.timekeeper)
  .extend('matter', ({ admin }) => addCase(admin))
  .extend('caseId', ({ matter }) => matter.id)
  .extend('otherFirm', ({ server }) => newFirm(server.url))
  .extend('guest', ({ server }) => visitor(server.url));

/** Vitest keeps every finished test's fixtures, and hundreds of whole servers fill the heap. */
export async function discard(server) {
  await server.stop();
  for (const key of Object.keys(server)) delete server[key];
}

export function logInto(lines, level = 'info') {
  return { level, stream: { write: (line) => lines.push(line) } };
}
