import { finalInvoice, pay } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { expect } from 'vitest';

import { test } from './fixtures.ts';
import { OPEN_ROUTES, requestFor, ROUTES } from './route-table.ts';
import { ONE_WAY_ROUTES } from './routes/deletion.ts';
import { buildApp } from '../src/app.ts';

const ABOUT_A_RECORD = ROUTES.filter((row) => row.record);
const FIRM_WIDE_READS = ROUTES.filter((row) => !row.record && row.route.startsWith('GET'));
const ANSWERS_TO_TIMEKEEPER = { anyone: [200, 204], admin: [403], owner: [404] };

test('every route has a row in the table', async ({ server }) => {
  const app = buildApp(server.parts, { level: 'silent' });
  const served = [];
  app.addHook('onRoute', ({ method, url }) => {
    served.push(...[method].flat().map((name) => `${name} ${url}`));
  });
  await app.ready();

  const listed = [...OPEN_ROUTES, ...ONE_WAY_ROUTES, ...ROUTES.map((row) => row.route)];
  expect(served.filter((route) => !route.startsWith('HEAD')).sort()).toEqual(listed.sort());
});

test.for(ROUTES)(
  '$route is for $role signed in',
  async (row, { server, admin, timekeeper, guest }) => {
    const request = await requestFor(row, admin, server);

    expect((await guest.request(request)).status).toBe(401);
    expect((await timekeeper.request(request)).status).toBeOneOf(ANSWERS_TO_TIMEKEEPER[row.role]);
  },
);

test.for(ABOUT_A_RECORD)(
  '$route is a 404 for another firm’s id',
  async (row, { server, admin, otherFirm }) => {
    const request = await requestFor(row, admin, server);

    expect((await otherFirm.admin.request(request)).status).toBe(404);
    expect((await admin.request(request)).status).toBeOneOf([200, 204]);
  },
);

test.for(FIRM_WIDE_READS)(
  '$route shows nothing of another firm',
  async (row, { server, admin, otherFirm }) => {
    const request = await requestFor(row, admin, server);
    const before = await accepted(admin.request(request));
    await pay(otherFirm.admin, await finalInvoice(otherFirm.admin), { amount: 100 });
    await otherFirm.admin.patch('/me', { name: 'Renamed' });

    expect(await accepted(admin.request(request))).toEqual(before);
  },
);
