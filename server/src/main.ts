import { buildApp } from './app.ts';
import { shareDataFolder } from './backups/locks.ts';
import { refusePlainHttp, transportFor } from './http/transport.ts';
import { JOBS } from './jobs/jobs.ts';
import { createJobRunner } from './jobs/runner.ts';
import { orExit } from './operator-error.ts';
import { openRealParts } from './real-parts.ts';
import { readServerSettings } from './settings.ts';

const settings = readServerSettings();
const transport = await orExit(() => transportFor(settings));
const lock = await orExit(() => shareDataFolder(settings.DATA_DIR));
const parts = openRealParts(settings);
const app = buildApp(parts, { level: 'info' }, transport);
const jobs = createJobRunner(JOBS, parts, app.log);

app.addHook('onRequest', refusePlainHttp);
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
