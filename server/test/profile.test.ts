import { accepted, signIn } from '@feenote/dev/testing/people';
import { expect } from 'vitest';

import { test } from './fixtures.ts';

const NEW_PASSWORD = 'crème brûlée for two';

function changePassword(person, fields) {
  return person.post('/me/password', {
    currentPassword: person.password,
    newPassword: NEW_PASSWORD,
    ...fields,
  });
}

test('a person can change their name', async ({ timekeeper }) => {
  await timekeeper.patch('/me', { name: 'Toni Okafor' });

  expect((await accepted(timekeeper.get('/me'))).name).toBe('Toni Okafor');
});

test('a timekeeper cannot set their default rate', async ({ timekeeper }) => {
  expect((await timekeeper.patch('/me', { defaultRate: 50_000 })).status).toBe(403);
});

test('a timekeeper cannot make themselves an admin', async ({ timekeeper }) => {
  await timekeeper.patch('/me', { role: 'admin' });

  expect((await accepted(timekeeper.get('/me'))).role).toBe('timekeeper');
});

test('a new password replaces the old one', async ({ guest, admin }) => {
  await changePassword(admin);

  expect((await guest.post('/auth/login', admin)).status).toBe(401);
  expect((await guest.post('/auth/login', { ...admin, password: NEW_PASSWORD })).status).toBe(200);
});

test('a password’s accents match from any keyboard', async ({ guest, admin }) => {
  await changePassword(admin);
  const password = NEW_PASSWORD.normalize('NFD');

  expect((await guest.post('/auth/login', { ...admin, password })).status).toBe(200);
});

test('a new password signs out only the other phones', async ({ server, admin }) => {
  const otherPhone = await signIn(server.url, admin);
  await changePassword(admin);

  expect((await otherPhone.get('/me')).status).toBe(401);
  expect((await admin.get('/me')).status).toBe(200);
});

test('refuses a wrong current password', async ({ admin }) => {
  const reply = await changePassword(admin, { currentPassword: 'a guess' });

  expect(reply.status).toBe(422);
  expect(reply.data.fields).toEqual({ currentPassword: 'That is not your current password.' });
});

test('refuses a short new password', async ({ admin }) => {
  const reply = await changePassword(admin, { newPassword: 'too short' });

  expect(reply.data.fields).toEqual({ newPassword: 'Use at least 10 characters.' });
});
