import { startDevServer } from '../server/dev-server.ts';

// Jest resolves packages as a phone does, which the server's cannot stand, so it runs apart.
const server = await startDevServer({ startsJobs: true });
process.send(server.url);
process.once('disconnect', () => process.exit());
