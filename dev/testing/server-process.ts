import { startRestorableServer } from './restorable-server.ts';
import { startDevServer } from '../server/dev-server.ts';

// Jest resolves packages as a phone does, which the server's cannot stand, so it runs apart.
let server = await startDevServer({ startsJobs: true });

const commands = {
  async keepDataOnDisk() {
    await server.stop();
    server = await startRestorableServer();
    return server.url;
  },
  backUp: () => server.backUp(),
  restore: (backup) => server.restore(backup),
  stop: () => server.stop(),
};

process.on('message', async ({ command, argument }) => {
  process.send((await commands[command](argument)) ?? null);
});
process.send(server.url);
process.once('disconnect', () => process.exit());
