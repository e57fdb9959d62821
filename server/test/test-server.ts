import { startDevServer } from '@feenote/dev/server/dev-server';

export const logLines = [];

// Its routes take longer to build than most tests take to run, so each worker builds them once.
let server;
let testNumber = 0;

/** The worker's server, with a new database, clock and stand-ins. */
export async function restartServer({ logLevel = 'error', ...options } = {}) {
  server ??= await startServer();
  testNumber += 1;
  server.app.log.level = logLevel;
  await server.restart(options);
  return server;
}

/** A test that failed may still be at work on the server, so the next one must not get it. */
export function abandonServer() {
  server = undefined;
}

async function startServer() {
  const stream = { write: (line) => logLines.push(line) };
  const started = await startDevServer({ log: { stream } });
  started.app.server.prependListener('request', comeFromNetworkOfTest);
  return started;
}

/** The routes count calls by network, and one test's calls must not use up another's limits. */
function comeFromNetworkOfTest({ socket }) {
  const value = `2001:db8:${testNumber.toString(16)}::1`;
  Object.defineProperty(socket, 'remoteAddress', { value, configurable: true });
}
