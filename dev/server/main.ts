import path from 'node:path';

import { addDemoFirmOnce } from './demo/demo-firm.ts';
import { startDevServer } from './dev-server.ts';
import { DEMO_EMAILS, TEST_PASSWORD } from './test-logins.ts';

const { DATA_DIR, DEV_IN_MEMORY, HOST, PORT = '4310', PUBLIC_URL } = process.env;
const dataFolder = DATA_DIR ?? path.join(import.meta.dirname, '../data');

const server = await startDevServer({
  dataFolder: DEV_IN_MEMORY === '1' ? undefined : dataFolder,
  host: HOST,
  port: Number(PORT),
  publicUrl: PUBLIC_URL,
  startsJobs: true,
});
await addDemoFirmOnce(server);

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void server.stop());
}

console.log(`API              ${server.url}`);
console.log(`Dev page         ${server.url}/dev`);
console.log(`Admin            ${DEMO_EMAILS.admin} / ${TEST_PASSWORD}`);
console.log(`Timekeeper       ${DEMO_EMAILS.timekeeper} / ${TEST_PASSWORD}`);
