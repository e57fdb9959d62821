import { accepted, signIn, visitor } from '@feenote/dev/testing/people';
import { expect } from 'vitest';

import { test } from './fixtures.ts';

const refresh = (guest, { refreshToken }) => guest.post('/auth/refresh', { refreshToken });

test('an access token expires', async ({ server, admin }) => {
  server.clock.advanceDays(1);

  expect((await admin.get('/me')).status).toBe(401);
});

test('a refresh gives an access token that works', async ({ server, guest, admin }) => {
  server.clock.advanceDays(1);
  const { accessToken } = await accepted(refresh(guest, admin.tokens));
  const phone = visitor(server.url, { authorization: `Bearer ${accessToken}` });

  expect((await accepted(phone.get('/me'))).id).toBe(admin.id);
});

test('a refresh whose reply was lost can be repeated later', async ({ server, guest, admin }) => {
  await refresh(guest, admin.tokens);
  server.clock.advanceDays(1);

  expect((await refresh(guest, admin.tokens)).status).toBe(200);
});

test('a refresh token ends once its successor is used', async ({ guest, admin }) => {
  const successor = await accepted(refresh(guest, admin.tokens));
  await accepted(refresh(guest, successor));

  expect((await refresh(guest, admin.tokens)).status).toBe(401);
});

test('a refresh token ends after 90 days', async ({ server, guest, admin }) => {
  server.clock.advanceDays(91);

  expect((await refresh(guest, admin.tokens)).status).toBe(401);
});

test('an access token cannot refresh', async ({ guest, admin }) => {
  expect((await refresh(guest, { refreshToken: admin.tokens.accessToken })).status).toBe(401);
});

test('signing out ends both tokens', async ({ guest, admin }) => {
  await guest.post('/auth/logout', admin.tokens);

  expect((await admin.get('/me')).status).toBe(401);
  expect((await refresh(guest, admin.tokens)).status).toBe(401);
});

test('signing out leaves another phone signed in', async ({ server, guest, admin }) => {
  const otherPhone = await signIn(server.url, admin);
  await guest.post('/auth/logout', admin.tokens);

  expect((await otherPhone.get('/me')).status).toBe(200);
});

test('a deactivated person is shut out at once', async ({ server, guest, timekeeper }) => {
  server.parts.database.run('UPDATE users SET active = 0 WHERE id = :id', timekeeper);

  expect((await timekeeper.get('/me')).status).toBe(401);
  expect((await refresh(guest, timekeeper.tokens)).status).toBe(401);
  expect((await guest.post('/auth/login', timekeeper)).status).toBe(401);
});

test.for(['accessToken', 'refreshToken'])('does not store the %s', (name, { server, admin }) => {
  const rows = server.parts.database.all('SELECT * FROM session_tokens');

  expect(JSON.stringify(rows)).not.toContain(admin.tokens[name]);
});
