import { startDevServer } from '@feenote/dev/server/dev-server';
import { once } from 'es-toolkit';

export const logLines = [];

let testNumber = 0;

// Its routes take longer to build than most tests take to run, so each worker builds them once.
const getServer = once(async () => {
  const server = await startDevServer({
    log: { stream: { write: (line) => logLines.push(line) } },
  });
  server.app.server.prependListener('request', comeFromNetworkOfTest);
  return server;
});

/** The worker's server, with a new database, clock and stand-ins. */
export async function restartServer({ logLevel = 'error', ...options } = {}) {
  const server = await getServer();
  testNumber += 1;
  server.app.log.level = logLevel;
  await server.restart(options);
  return server;
}

/** The routes count calls by network, and one test's calls must not use up another's limits. */
function comeFromNetworkOfTest({ socket }) {
  const value = `2001:db8:${testNumber.toString(16)}::1`;
  Object.defineProperty(socket, 'remoteAddress', { value, configurable: true });
}
