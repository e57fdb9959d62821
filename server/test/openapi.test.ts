import { readFileSync } from 'node:fs';

import { describeApi, OPENAPI_FILE } from '@feenote/dev/server/openapi/describe-api';
import { expect, test as baseTest } from 'vitest';

import { OPEN_ROUTES, ROUTES } from './route-table.ts';
import { ONE_WAY_ROUTES } from './routes/deletion.ts';
import { restartServer } from './test-server.ts';

const test = baseTest
  .extend('api', { scope: 'file' }, async () => {
    const server = await restartServer();
    return describeApi(server.parts).finally(server.stopParts);
  })
  .extend('operations', ({ api }) =>
    Object.entries(api.swagger().paths).flatMap(([path, byMethod]) =>
      Object.entries(byMethod).map(([method, operation]) => ({
        ...operation,
        route: `${method.toUpperCase()} ${path.replaceAll(/{(\w+)}/g, ':$1')}`,
      })),
    ),
  );

test('the document is what `npm run openapi` would write', ({ api }) => {
  expect(readFileSync(OPENAPI_FILE, 'utf8')).toBe(api.swagger({ yaml: true }));
});

test('the document names every route but the static files', ({ operations }) => {
  const routes = [...OPEN_ROUTES, ...ONE_WAY_ROUTES, ...ROUTES.map((row) => row.route)];
  const named = operations.map(({ route }) => route);

  expect(named.sort()).toEqual(routes.filter((route) => !route.endsWith('*')).sort());
});

test('every route has a summary', ({ operations }) => {
  const lacking = operations.filter(({ summary }) => !summary);

  expect(lacking.map(({ route }) => route)).toEqual([]);
});

test('every route says how it answers when it succeeds', ({ operations }) => {
  const lacking = operations.filter(
    ({ responses }) => !Object.keys(responses).some((status) => Number(status) < 400),
  );

  expect(lacking.map(({ route }) => route)).toEqual([]);
});
