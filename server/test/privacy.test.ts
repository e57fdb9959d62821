import { addClient } from '@feenote/dev/testing/builders';
import { expect } from 'vitest';

import { test as serverTest } from './fixtures.ts';
import { createPasswordLink } from '../src/accounts/password-links.ts';

const test = serverTest.extend('serverOptions', () => ({ logLevel: 'info' }));

test('logs a sign-in without its address, password or tokens', async ({ admin, log }) => {
  await admin.post('/auth/refresh', admin.tokens);
  const secrets = [admin.email, admin.password, ...Object.values(admin.tokens)];

  expect(log.join()).toContain('/auth/login');
  expect(secrets.filter((secret) => log.join().includes(secret))).toEqual([]);
});

test('logs no link’s secret, even on a mistyped path', async ({ server, admin, guest, log }) => {
  const link = createPasswordLink(server.parts, admin.id);
  await Promise.all([link, `${link}/more`, `${link}%E0`].map((url) => guest.get(url)));

  expect(log.join()).toContain('/set-password/:token');
  expect(log.join()).not.toContain(link.split('/').at(-1));
});

test('logs no name that was saved or searched for', async ({ admin, log }) => {
  await addClient(admin, { name: 'Norvik' });
  await admin.get('/clients?search=Norvik');

  expect(log.join()).toContain('/clients');
  expect(log.join()).not.toContain('Norvik');
});

test('a fault’s cause goes to the log, not to the caller', async ({ server, admin, log }) => {
  server.parts.database.run('DROP TABLE payments');
  const reply = await admin.get('/payments');

  expect(reply.data).toEqual({
    code: 'server_error',
    message: 'Something went wrong on the server. Try again.',
  });
  expect(log.join()).toContain('no such table');
});

test('keeps a firm’s data out of the phone’s HTTP cache', async ({ admin }) => {
  expect((await admin.get('/invoices')).headers['cache-control']).toBe('no-store');
});
