import { accepted, signIn, visitor } from '@feenote/dev/testing/people';
import { expect } from 'vitest';

import { test as serverTest } from './fixtures.ts';
import { appointAdmin } from '../src/accounts/appoint-admin.ts';

const NEWCOMER = { email: 'noor@ashby.example', password: 'four plain words here' };

const test = serverTest.extend(
  'appoint',
  ({ server, admin }) =>
    (appointee) =>
      appointAdmin(server.parts, admin.firmId, appointee),
);

test('the operator’s link lets a new admin in', async ({ server, appoint }) => {
  const link = appoint({ name: 'Noor Haddad', email: NEWCOMER.email });
  await visitor(link).post('', new URLSearchParams(NEWCOMER));

  expect((await signIn(server.url, NEWCOMER)).role).toBe('admin');
});

test('a deactivated member becomes an active admin', async ({ admin, timekeeper, appoint }) => {
  const url = `/users/${timekeeper.id}`;
  await accepted(admin.patch(url, { active: false }));
  appoint({ email: timekeeper.email });

  expect(await accepted(admin.get(url))).toMatchObject({ role: 'admin', active: true });
});

test('their earlier sessions stay ended', async ({ admin, timekeeper, appoint }) => {
  await accepted(admin.patch(`/users/${timekeeper.id}`, { active: false }));
  appoint({ email: timekeeper.email });

  expect((await timekeeper.get('/me')).status).toBe(401);
});

test('another firm’s member is refused', ({ otherFirm, appoint }) => {
  expect(() => appoint({ email: otherFirm.timekeeper.email })).toThrow('another firm');
});

test('a new account needs a name', ({ appoint }) => {
  expect(() => appoint({ email: NEWCOMER.email })).toThrow('--name');
});
