import cors from '@fastify/cors';
import { buildApp } from '@feenote/server/app';
import type { LogOptions } from '@feenote/server/http/logging';
import type { FastifyInstance } from 'fastify';

import { createDevControls, type DevControls } from './dev-controls.ts';
import { startDevParts } from './dev-parts.ts';
import { addDevRoutes } from './dev-routes.ts';
import { holdPort } from './hold-port.ts';

interface PartsOptions {
  /** Without a folder, nothing is kept. */
  dataFolder?: string;
  /** Otherwise jobs run only on `runJobs`, which keeps a test in charge of their timing. */
  startsJobs?: boolean;
}

interface Options extends PartsOptions {
  host?: string;
  port?: number;
  publicUrl?: string;
  log?: LogOptions;
}

export interface DevServer extends DevControls {
  url: string;
  app: FastifyInstance;
  /** Replaces every part. The routes stay, with their rate counts, since they are slow to build. */
  restart: (options: PartsOptions) => Promise<void>;
  stop: () => Promise<void>;
}

/** The real server on stand-in parts, with the `/dev` routes around it. */
export async function startDevServer(options: Options = {}): Promise<DevServer> {
  const { host = '127.0.0.1', log = { level: 'error' } } = options;
  const { port, release } = await holdPort(host, options.port);
  const url = options.publicUrl ?? `http://127.0.0.1:${port}`;
  const address = { publicUrl: url, devPort: port };
  const devParts = await startDevParts({ ...address, dataFolder: options.dataFolder });
  const app = buildApp(devParts.parts, log);
  const controls = createDevControls(devParts, app.log, options.startsJobs);
  const server: DevServer = { ...controls, url, app, restart, stop: () => app.close() };

  async function restart({ dataFolder, startsJobs }: PartsOptions): Promise<void> {
    await server.stopParts();
    const next = await startDevParts({ ...address, dataFolder });
    // In place, since the routes hold these two objects.
    const parts = Object.assign(server.parts, next.parts);
    Object.assign(server, createDevControls({ ...next, parts }, app.log, startsJobs));
  }

  app.addHook('preClose', () => server.stripe.letGo());
  app.addHook('onClose', () => server.stopParts());
  // The browser preview is served from another port.
  app.register(cors, { origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/, methods: '*' });
  addDevRoutes(app, server);

  await app.ready();
  release();
  await app.listen({ host, port });
  return server;
}
