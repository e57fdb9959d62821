import { buildApp } from './app.ts';
import { openDatabaseIn, receiptsFolderIn } from './database/data-folder.ts';
import { readSettings } from './settings.ts';

const settings = readSettings();
const database = openDatabaseIn(settings.DATA_DIR);
const receiptsFolder = receiptsFolderIn(settings.DATA_DIR);
const app = buildApp(
  { database, receiptsFolder, clock: () => new Date(), publicUrl: settings.PUBLIC_URL },
  { level: 'info' },
);
app.addHook('onClose', database.close);

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void app.close());
}

await app.listen({ host: settings.HOST, port: settings.PORT });
