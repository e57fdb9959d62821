import { once as nextEvent } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo, Server } from 'node:net';

import formBodies from '@fastify/formbody';
import { once } from 'es-toolkit';
import Fastify, { type FastifyInstance } from 'fastify';
import qs from 'qs';

/** A stand-in's own server. Its routes are built on the first call, which most tests never make. */
export async function serveOnLoopback(
  addRoutes: (api: FastifyInstance) => void,
): Promise<{ url: string; stop: () => Promise<void> }> {
  const getRouting = once(() => buildRouting(addRoutes));
  const server = createServer((request, response) => {
    void getRouting().then((routing) => routing(request, response));
  });

  return {
    url: `http://${await listenOnLoopback(server)}`,
    async stop() {
      server.close().closeAllConnections();
      await nextEvent(server, 'close');
    },
  };
}

/** Returns the host and port. */
export async function listenOnLoopback(server: Server): Promise<string> {
  await nextEvent(server.listen(0, '127.0.0.1'), 'listening');
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Reads JSON and forms. */
async function buildRouting(
  addRoutes: (api: FastifyInstance) => void,
): Promise<FastifyInstance['routing']> {
  const api = Fastify({ bodyLimit: 50_000_000, routerOptions: { querystringParser: qs.parse } });
  api.register(formBodies, { parser: qs.parse });
  addRoutes(api);
  await api.ready();
  return (request, response) => api.routing(request, response);
}
