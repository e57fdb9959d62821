import { buildApp } from './app.ts';
import { JOBS } from './jobs/jobs.ts';
import { createJobRunner } from './jobs/runner.ts';
import { openRealParts } from './real-parts.ts';
import { readSettings } from './settings.ts';

const settings = readSettings();
const parts = openRealParts(settings);
const app = buildApp(parts, { level: 'info' });
const jobs = createJobRunner(JOBS, parts, app.log);

app.addHook('onClose', async () => {
  await jobs.stop();
  parts.database.close();
});

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void app.close());
}

await app.listen({ host: settings.HOST, port: settings.PORT });
jobs.start();
