import formBodies from '@fastify/formbody';
import Fastify, { type FastifyInstance } from 'fastify';
import qs from 'qs';

/** A stand-in's own server, which reads JSON and forms. */
export function createLoopbackApi(): FastifyInstance {
  const api = Fastify({
    forceCloseConnections: true,
    bodyLimit: 50_000_000,
    routerOptions: { querystringParser: qs.parse },
  });
  api.register(formBodies, { parser: qs.parse });
  return api;
}

/** Returns its address. */
export function listenOnLoopback(api: FastifyInstance): Promise<string> {
  return api.listen({ host: '127.0.0.1', port: 0 });
}
