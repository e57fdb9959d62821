import { accepted } from '@feenote/dev/testing/people';
import { expect } from 'vitest';

import { test } from './fixtures.ts';

const logIn = (guest, { email, password }) => guest.post('/auth/login', { email, password });

function guess(guest, { email }, count) {
  return Promise.all(
    Array.from({ length: count }, () => logIn(guest, { email, password: 'a guess' })),
  );
}

test('signing in answers with tokens and the user', async ({ guest, admin }) => {
  expect(await accepted(logIn(guest, admin))).toEqual({
    accessToken: expect.any(String),
    refreshToken: expect.any(String),
    user: await accepted(admin.get('/me')),
  });
});

test('takes an address in any case, with stray spaces', async ({ guest, admin }) => {
  const reply = await logIn(guest, { ...admin, email: ` ${admin.email.toUpperCase()} ` });

  expect(reply.status).toBe(200);
});

test('a wrong password and an unknown address get the same 401', async ({ guest, admin }) => {
  const [wrong] = await guess(guest, admin, 1);
  const [unknown] = await guess(guest, { email: 'nobody@firm.example' }, 1);

  expect(wrong.status).toBe(401);
  expect(unknown).toMatchObject({ status: 401, data: wrong.data });
});

test('ten wrong passwords hold back even the right one', async ({ guest, admin }) => {
  await guess(guest, admin, 10);

  expect((await logIn(guest, admin)).status).toBe(429);
});

test('guesses sent together are all counted', async ({ guest }) => {
  const replies = await guess(guest, { email: 'nobody@firm.example' }, 15);

  expect(replies.filter((reply) => reply.status === 429)).toHaveLength(5);
});

test('the throttle lifts after a quarter of an hour', async ({ server, guest, admin }) => {
  await guess(guest, admin, 10);
  server.clock.moveTo(new Date(Date.now() + 16 * 60_000));

  expect((await logIn(guest, admin)).status).toBe(200);
});

test('the throttle spares colleagues', async ({ guest, admin, timekeeper }) => {
  await guess(guest, admin, 10);

  expect((await logIn(guest, timekeeper)).status).toBe(200);
});

test('signing in clears the count of wrong passwords', async ({ guest, admin }) => {
  await guess(guest, admin, 9);
  await logIn(guest, admin);

  expect((await logIn(guest, admin)).status).toBe(200);
});

test('stores a password as an Argon2 hash', ({ server, admin }) => {
  const row = server.parts.database.one('SELECT passwordHash FROM users WHERE id = :id', admin);

  expect(row.passwordHash).toMatch(/^\$argon2id\$/);
});
