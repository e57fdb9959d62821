import { readFileSync } from 'node:fs';

import { describeApi, OPENAPI_FILE } from '@feenote/dev/server/openapi/describe-api';
import { expect } from 'vitest';

import { test as baseTest } from './fixtures.ts';
import { OPEN_ROUTES, ROUTES } from './route-table.ts';
import { ONE_WAY_ROUTES } from './routes/deletion.ts';

const test = baseTest.extend('api', ({ server }) => describeApi(server.parts));

test('the document is what `npm run openapi` would write', ({ api }) => {
  expect(readFileSync(OPENAPI_FILE, 'utf8')).toBe(api.swagger({ yaml: true }));
});

test('the document names every route but the static files', ({ api }) => {
  const routes = [...OPEN_ROUTES, ...ONE_WAY_ROUTES, ...ROUTES.map((row) => row.route)];
  const named = Object.entries(api.swagger().paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(
      (method) => `${method.toUpperCase()} ${path.replaceAll(/{(\w+)}/g, ':$1')}`,
    ),
  );

  expect(named.sort()).toEqual(routes.filter((route) => !route.endsWith('*')).sort());
});
