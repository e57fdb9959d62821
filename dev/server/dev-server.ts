import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import cors from '@fastify/cors';
import { buildApp } from '@feenote/server/app';
import type { Parts } from '@feenote/server/context';
import { openDatabaseIn, receiptsFolderIn } from '@feenote/server/database/data-folder';
import { openDatabase } from '@feenote/server/database/database';
import type { LogOptions } from '@feenote/server/http/logging';
import type { FastifyInstance } from 'fastify';
import getPort from 'get-port';

import { createDevClock, type DevClock } from './clock.ts';
import { addDevRoutes } from './dev-routes.ts';

interface Options {
  /** Without a folder, nothing is kept. */
  dataFolder?: string;
  host?: string;
  port?: number;
  publicUrl?: string;
  log?: LogOptions;
}

export interface DevServer {
  url: string;
  app: FastifyInstance;
  parts: Parts;
  clock: DevClock;
  stop: () => Promise<void>;
}

/** The real server on stand-in parts, with the `/dev` routes around it. */
export async function startDevServer(options: Options = {}): Promise<DevServer> {
  const { dataFolder, host = '127.0.0.1', log = { level: 'error' } } = options;
  const port = options.port || (await getPort({ host }));
  const url = options.publicUrl ?? `http://127.0.0.1:${port}`;
  const clock = createDevClock();
  const database = dataFolder ? openDatabaseIn(dataFolder) : openDatabase(':memory:');
  const receiptsFolder = dataFolder
    ? receiptsFolderIn(dataFolder)
    : mkdtempSync(path.join(tmpdir(), 'feenote-receipts-'));
  const parts = { database, receiptsFolder, clock: clock.now, publicUrl: url };

  const app = buildApp(parts, log);
  app.addHook('onClose', database.close);
  if (!dataFolder) eraseAfterwards(app, receiptsFolder);
  // The browser preview is served from another port.
  app.register(cors, { origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/, methods: '*' });
  addDevRoutes(app, parts, clock);

  await app.listen({ host, port });
  return { url, app, parts, clock, stop: () => app.close() };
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
