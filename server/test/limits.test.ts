import { giveTestLogin } from '@feenote/dev/server/test-logins';
import { newTime } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { LIMITS } from '@feenote/domain/limits';
import { range } from 'es-toolkit';
import { describe, expect, onTestFinished } from 'vitest';

import { test } from './fixtures.ts';
import { addUser } from '../src/accounts/add-user.ts';
import { buildApp } from '../src/app.ts';

/** The server's app again, with limits that a test can reach. */
function appWith(server, limits) {
  const usual = { ...LIMITS };
  onTestFinished(() => Object.assign(LIMITS, usual));
  Object.assign(LIMITS, limits);
  return buildApp(server.parts, { level: 'error' });
}

function getProfile(app, { tokens }) {
  return app.inject({ url: '/me', headers: { authorization: `Bearer ${tokens.accessToken}` } });
}

function logIn(app, { email, password }, remoteAddress) {
  return app.inject({
    method: 'POST',
    url: '/auth/login',
    body: { email, password },
    remoteAddress,
  });
}

function stranger(index) {
  return { email: `nobody${index}@mail.example`, password: 'a wrong password' };
}

function addColleague({ parts }, timekeeper, index) {
  const context = { ...parts, firmId: timekeeper.firmId };
  const colleague = addUser(context, { ...timekeeper, email: `${index}@firm.example` });
  return giveTestLogin(parts, colleague);
}

describe('a person past their rate', () => {
  const limited = test.extend('app', async ({ server, admin }) => {
    const app = appWith(server, { callsInMinute: 1 });
    await getProfile(app, admin);
    return app;
  });

  limited('is told when to try again', async ({ app, admin }) => {
    expect(await getProfile(app, admin)).toMatchObject({
      statusCode: 429,
      headers: { 'retry-after': expect.any(String) },
      body: expect.stringContaining('Try again in'),
    });
  });

  limited('holds up no colleague at the same address', async ({ app, timekeeper }) => {
    expect((await getProfile(app, timekeeper)).statusCode).toBe(200);
  });
});

test('pages are limited for a visitor who is not signed in', async ({ server }) => {
  const app = appWith(server, { callsInMinute: 1 });
  await app.inject('/forgot-password');

  expect((await app.inject('/forgot-password')).statusCode).toBe(429);
});

describe('signing in', () => {
  test('is refused on a network that failed for many e-mail addresses', async ({ server }) => {
    const app = appWith(server, { failedSignInsInNetwork: 1 });
    await logIn(app, stranger(1));

    expect((await logIn(app, stranger(2))).json().code).toBe('too_many_attempts');
  });

  test('is not held up by another network’s failures', async ({ server, admin }) => {
    const app = appWith(server, { failedSignInsInNetwork: 1 });
    await logIn(app, stranger(1), '192.0.2.7');

    expect((await logIn(app, admin)).statusCode).toBe(200);
  });

  test('uses up no limit when it succeeds', async ({ server, admin, timekeeper }) => {
    const app = appWith(server, { failedSignInsInNetwork: 1, signInsAtOnce: 1 });
    await logIn(app, admin);

    expect((await logIn(app, timekeeper)).statusCode).toBe(200);
  });

  test('is refused while too many passwords are being checked', async ({ server }) => {
    const app = await appWith(server, { signInsAtOnce: 1 }).ready();
    const replies = await Promise.all(range(20).map((index) => logIn(app, stranger(index))));

    expect(replies.map((reply) => reply.json().code)).toContain('busy');
  });

  test('checks the passwords of an office of 300 at once', async ({ server, timekeeper }) => {
    const logins = range(300).map((index) => addColleague(server, timekeeper, index));
    const replies = await Promise.all(logins.map((login) => logIn(server.app, login)));

    expect(new Set(replies.map((reply) => reply.statusCode))).toEqual(new Set([200]));
  });
});

describe('JSON', () => {
  const headers = { 'content-type': 'application/json; charset=utf-8' };

  test.for([
    ['nested too deeply', '['.repeat(100_000)],
    ['too many values', JSON.stringify(Array(LIMITS.jsonValues).fill(0))],
  ])('is refused as “%s”', async ([reason, json], { admin }) => {
    expect(await admin.post('/sync', Buffer.from(json), { headers })).toMatchObject({
      status: 413,
      data: { message: expect.stringContaining(reason) },
    });
  });

  test('may hold a full push whose texts are all brackets and quotes', async ({
    admin,
    caseId,
  }) => {
    const description = '[{",\\'.repeat(LIMITS.description / 5);
    const changes = range(LIMITS.changesInPush).map(() => newTime({ caseId, description }));
    const { results } = await accepted(admin.post('/sync', { changes }));

    expect(results.at(-1).record.description).toBe(description);
  });
});
