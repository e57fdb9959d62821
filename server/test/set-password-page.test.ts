import { expect } from 'vitest';

import { test as serverTest } from './fixtures.ts';
import { createPasswordLink } from '../src/accounts/password-links.ts';

const PASSWORD = 'four plain words here';

const test = serverTest.extend('link', ({ server, admin }) =>
  createPasswordLink(server.parts, admin.id),
);

const submit = (guest, link, password = PASSWORD) =>
  guest.post(link, new URLSearchParams({ password }));

test('the form sets a password that signs in', async ({ guest, admin, link }) => {
  await submit(guest, link);

  expect((await guest.post('/auth/login', { ...admin, password: PASSWORD })).status).toBe(200);
});

test('a mail scanner’s visits do not spend the link', async ({ guest, link }) => {
  await Promise.all([guest.head(link), guest.get(link), guest.get(link)]);

  expect((await submit(guest, link)).data).toContain('Your password is set');
});

test('of two forms sent together, one spends the link', async ({ guest, link }) => {
  const replies = await Promise.all([submit(guest, link), submit(guest, link)]);

  expect(replies.map((reply) => reply.status).sort()).toEqual([200, 404]);
});

test('a link expires after a week', async ({ server, guest, link }) => {
  server.clock.advanceDays(8);

  expect((await guest.get(link)).data).toContain('This link has expired');
});

test('a short password is refused, and the link still works', async ({ guest, link }) => {
  expect((await submit(guest, link, 'short')).data).toContain('Use at least 10 characters.');
  expect((await submit(guest, link)).status).toBe(200);
});

test('setting a password signs every phone out', async ({ guest, admin, link }) => {
  await submit(guest, link);

  expect((await admin.get('/me')).status).toBe(401);
});

test('the firm’s name stays text', async ({ guest, admin, link }) => {
  await admin.patch('/firm', { name: 'Tate <b>& Co' });

  expect((await guest.get(link)).data).toMatch(/<strong>Tate &lt;b(>|&gt;)&amp; Co</);
});

test('the page keeps its address out of caches and referrers', async ({ guest, link }) => {
  expect((await guest.get(link)).headers).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
  });
});

test('the page’s icon, font and styles load', async ({ guest, link }) => {
  const { data } = await guest.get(link);
  const replies = await Promise.all(
    [...data.matchAll(/href="(\/[^"]+)"/g)].map(([, path]) => guest.get(path)),
  );

  expect(replies.map((reply) => reply.status)).toEqual([200, 200, 200]);
});
