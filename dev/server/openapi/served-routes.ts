import { adminOnly } from '@feenote/server/accounts/guards';
import { buildApp } from '@feenote/server/app';
import type { Parts } from '@feenote/server/context';
import type { FastifyInstance, RouteOptions } from 'fastify';

export type Audience = 'open' | 'signedIn' | 'admin' | 'browser';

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

function audienceOf(route: RouteOptions, scope: FastifyInstance): Audience {
  if ([route.onRequest].flat().includes(adminOnly)) return 'admin';
  if (scope.hasRequestDecorator('caller')) return 'signedIn';
  return scope.hasContentTypeParser('application/x-www-form-urlencoded') ? 'browser' : 'open';
}
