import { buildApp } from '@feenote/server/app';
import type { Parts } from '@feenote/server/context';
import type { FastifyInstance, RouteOptions } from 'fastify';

import { type Audience, audienceOf } from './audiences.ts';

export interface ServedRoute extends Pick<RouteOptions, 'method' | 'url' | 'schema'> {
  audience: Audience;
}

export async function listServedRoutes(parts: Parts): Promise<ServedRoute[]> {
  const app = buildApp(parts, { level: 'silent' });
  const found: { route: RouteOptions; scope: FastifyInstance }[] = [];
  app.addHook('onRoute', function noteRoute(route) {
    found.push({ route: { ...route }, scope: this });
  });
  await app.ready();

  return found.map(({ route, scope }) => {
    const { method, url, schema } = route;
    return { method, url, schema, audience: audienceOf(route, scope) };
  });
}
