import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import cors from '@fastify/cors';
import { createQuickBooks } from '@feenote/server/accounting/providers/quickbooks/quickbooks';
import { createXero } from '@feenote/server/accounting/providers/xero/xero';
import { buildApp } from '@feenote/server/app';
import type { Parts } from '@feenote/server/context';
import {
  ledgerFileIn,
  openDatabaseIn,
  receiptsFolderIn,
} from '@feenote/server/database/data-folder';
import type { LogOptions } from '@feenote/server/http/logging';
import { JOBS } from '@feenote/server/jobs/jobs';
import { createJobRunner } from '@feenote/server/jobs/runner';
import { createMailer } from '@feenote/server/mail/mailer';
import { createVault } from '@feenote/server/vault';
import type { FastifyInstance } from 'fastify';

import { createDevClock } from './clock.ts';
import type { DevControls } from './dev-controls.ts';
import { addDevRoutes } from './dev-routes.ts';
import { openDatabaseInMemory } from './empty-database.ts';
import { holdPort } from './hold-port.ts';
import { PRODUCTION_SETTINGS } from './production-settings.ts';
import { startBooks } from './stand-ins/books/start-books.ts';
import { startMailbox } from './stand-ins/mailbox.ts';
import { startStripe } from './stand-ins/stripe/stand-in.ts';

interface Options {
  /** Without a folder, nothing is kept. */
  dataFolder?: string;
  host?: string;
  port?: number;
  publicUrl?: string;
  log?: LogOptions;
  /** Otherwise jobs run only on `runJobs`, which keeps a test in charge of their timing. */
  startsJobs?: boolean;
}

export interface DevServer extends DevControls {
  url: string;
  app: FastifyInstance;
  parts: Parts;
  stop: () => Promise<void>;
}

/** The real server on stand-in parts, with the `/dev` routes around it. */
export async function startDevServer(options: Options = {}): Promise<DevServer> {
  const { dataFolder, host = '127.0.0.1', log = { level: 'error' } } = options;
  const { port, release } = await holdPort(host, options.port);
  const url = options.publicUrl ?? `http://127.0.0.1:${port}`;
  const clock = createDevClock();
  const database = dataFolder ? openDatabaseIn(dataFolder) : openDatabaseInMemory();
  const filesFolder = dataFolder ?? mkdtempSync(path.join(tmpdir(), 'feenote-files-'));
  const mailbox = await startMailbox();
  const stripe = await startStripe({ clock: clock.now, dataFolder, publicUrl: url, devPort: port });
  const books = await startBooks({ now: clock.now, dataFolder, publicUrl: url });
  const parts: Parts = {
    database,
    receiptsFolder: receiptsFolderIn(filesFolder),
    ledgerFile: ledgerFileIn(filesFolder),
    clock: clock.now,
    publicUrl: url,
    vault: createVault(PRODUCTION_SETTINGS.SECRET_KEY),
    mailer: createMailer(mailbox.url, PRODUCTION_SETTINGS.MAIL_FROM),
    stripe: { address: stripe.address, checkoutOrigin: new URL(url).origin, testMode: true },
    books: { quickbooks: createQuickBooks(books.quickbooks.app), xero: createXero(books.xero.app) },
  };

  const app = buildApp(parts, log);
  const jobs = createJobRunner(JOBS, parts, app.log);
  const controls = { clock, mailbox, stripe, books, runJobs: jobs.runDue };
  app.addHook('preClose', async () => {
    stripe.faults.mend();
    await stripe.webhooks.setMode('drop');
  });
  app.addHook('onClose', async () => {
    await jobs.stop();
    await stripe.stop();
    await books.quickbooks.stop();
    await books.xero.stop();
    await mailbox.stop();
    database.close();
  });
  if (!dataFolder) eraseAfterwards(app, filesFolder);
  // The browser preview is served from another port.
  app.register(cors, { origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/, methods: '*' });
  addDevRoutes(app, parts, controls);

  await app.ready();
  release();
  await app.listen({ host, port });
  if (options.startsJobs) jobs.start();
  return { ...controls, url, app, parts, stop: () => app.close() };
}

/** Erases a folder when the server closes, or when the process ends without closing it. */
function eraseAfterwards(app: FastifyInstance, folder: string): void {
  function erase(): void {
    process.off('exit', erase);
    rmSync(folder, { recursive: true, force: true });
  }
  process.on('exit', erase);
  app.addHook('onClose', erase);
}
