import { listServedRoutes } from '@feenote/dev/server/openapi/served-routes';
import { expect } from 'vitest';

import { test } from './fixtures.ts';
import { requestFor, ROUTES } from './route-table.ts';

const ODD_VALUES = [null, true, -1, 0.5, 1e300, '', '\u0000', [], [null], {}];
const ODD_TEXTS = ['', '%00', '%E0', '%22*%25', '-1', '1e300', '9999-99-99', 'x'.repeat(2_000)];
const ODD_BODIES = [
  ['application/json', ''],
  ['application/json', 'null'],
  ['application/json', '{"__proto__":{}}'],
  ['application/x-www-form-urlencoded', 'email=%E0&email=2&token=%00'],
  ['multipart/form-data', '--'],
  ['text/plain', 'text'],
  [';', '{}'],
];

test.for(ROUTES.filter((row) => row.body))(
  '$route survives any value in any field',
  async (row, { server, admin }) => {
    const request = await requestFor(row, admin, server);
    const bodies = Object.keys(request.data).flatMap((field) =>
      ODD_VALUES.map((value) => ({ ...request.data, [field]: value })),
    );
    const replies = await Promise.all(
      [undefined, [], ...bodies].map((data) => admin.request({ ...request, data })),
    );

    expect(
      replies.filter((reply) => reply.status >= 500).map((reply) => reply.config.data),
    ).toEqual([]);
  },
);

test('no route fails on an odd address, query, cookie or kind of body', async ({
  server,
  admin,
}) => {
  const headers = { authorization: `Bearer ${admin.tokens.accessToken}`, cookie: '=;%E0=%E0' };
  const routes = await listServedRoutes(server.parts);
  const failed = [];
  for (const request of routes.flatMap((route) => oddRequestsTo(route, admin.id))) {
    const reply = await server.app.inject({
      ...request,
      headers: { ...headers, ...request.headers },
    });
    if (reply.statusCode >= 500) failed.push(request);
  }

  expect(failed).toEqual([]);
});

function oddRequestsTo({ method, url: pattern, schema }, id) {
  const urlWith = (text) => pattern.replaceAll(/:\w+|\*/g, text);
  const url = urlWith(id);
  const queries = Object.keys(schema?.querystring?.shape ?? {}).flatMap((name) =>
    ODD_TEXTS.map((text) => ({ url: `${url}?${name}=${text}` })),
  );
  const addresses = url === pattern ? [] : ODD_TEXTS.map((text) => ({ url: urlWith(text) }));
  const bodies = ODD_BODIES.map(([type, body]) => ({
    url,
    body,
    headers: { 'content-type': type },
  }));

  if (method === 'HEAD') return [];
  if (method.includes('GET')) return [...addresses, ...queries];
  return [...addresses, ...queries, ...bodies].map((request) => ({ ...request, method }));
}

test('broken JSON is a 400', async ({ admin }) => {
  const headers = { 'content-type': 'application/json' };
  const reply = await admin.post('/clients', Buffer.from('{"name":'), { headers });

  expect(reply).toMatchObject({ status: 400, data: { code: 'malformed' } });
});

test('an oversized body is a 413', async ({ admin }) => {
  const reply = await admin.post('/clients', { name: 'x'.repeat(1_100_000) });

  expect(reply).toMatchObject({ status: 413, data: { code: 'too_large' } });
});

test.for(['/nowhere', '/clients/12'])('%s is a 404', async (path, { admin }) => {
  expect(await admin.get(path)).toMatchObject({ status: 404, data: { code: 'not_found' } });
});

test.for(['/clients/%E0', '/invoices?status=late', '/sync?since=soon', '/cases?search=a&search=b'])(
  '%s is a 400',
  async (path, { admin }) => {
    expect(await admin.get(path)).toMatchObject({ status: 400, data: { code: 'malformed' } });
  },
);

test('an overlong list is refused for its length, before its items are read', async ({ admin }) => {
  const reply = await admin.post('/sync', { changes: Array(20_000).fill({}) });

  expect(Object.keys(reply.data.fields)).toHaveLength(1);
});
