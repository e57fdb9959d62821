import Fastify from 'fastify';

import { makeRestorable } from './restorable-server.ts';
import { startDevServer } from '../server/dev-server.ts';

// Runs a server for each of the app's test files. Loading the code takes seconds, so they share it.
const host = Fastify();
const servers = new Map();

function keep(server) {
  servers.set(server.url, server);
  return server.url;
}

host.post('/start', async () => keep(await startDevServer({ startsJobs: true })));
host.post('/start-restorable', async () => keep(await makeRestorable(await startDevServer())));
host.post('/back-up', ({ body }) => servers.get(body.url).backUp());
host.post('/restore', ({ body }) => servers.get(body.url).restore(body.backup));
host.post('/stop', async ({ body }) => {
  const server = servers.get(body.url);
  await server.stop();
  await server.eraseFolders?.();
  servers.delete(body.url);
});

process.send(await host.listen({ host: '127.0.0.1', port: 0 }));
process.once('disconnect', () => process.exit());
