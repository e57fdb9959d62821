import { noop } from 'es-toolkit';

import { buildApp } from './app.ts';
import { shareDataFolder } from './backups/locks.ts';
import { keepTemporaryFilesIn } from './database/data-folder.ts';
import { transportFor } from './http/transport.ts';
import { JOBS } from './jobs/jobs.ts';
import { createJobRunner } from './jobs/runner.ts';
import { orExit } from './operator-error.ts';
import { openRealParts } from './real-parts.ts';
import { readServerSettings } from './settings.ts';

const IDLE_CHECK_MS = 100;

// A log on a full disk loses its lines, which is no reason to stop serving.
process.stdout.on('error', noop);

const settings = readServerSettings();
keepTemporaryFilesIn(settings.DATA_DIR);
const transport = await orExit(() => transportFor(settings));
const lock = await orExit(() => shareDataFolder(settings.DATA_DIR));
const parts = openRealParts(settings);
const app = buildApp(parts, { level: 'info', stream: process.stdout }, transport);
const jobs = createJobRunner(JOBS, parts, app.log);

app.addHook('preClose', (done) => {
  // Otherwise a connection that is busy now would be kept alive for a minute after its answer.
  setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS).unref();
  done();
});
app.addHook('onClose', async () => {
  await jobs.stop();
  parts.database.close();
  lock.release();
});

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void app.close());
}

await app.listen({ host: settings.HOST, port: settings.PORT });
jobs.start();
