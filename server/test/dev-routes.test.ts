import { changeOf, logTime, newExpense, push } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { expect } from 'vitest';

import { test as serverTest } from './fixtures.ts';

const test = serverTest.extend('switches', ({ guest }) => ({
  set: (changes) => accepted(guest.post('/dev/switches', changes)),
}));

test('latency slows the real routes', async ({ guest, switches }) => {
  await switches.set({ latencyMs: 150 });
  const start = performance.now();
  await guest.get('/health');

  expect(performance.now() - start).toBeGreaterThan(140);
});

test('the longest latency can still be turned off', async ({ switches }) => {
  await switches.set({ latencyMs: 120_000 });

  expect(await switches.set({ latencyMs: 0 })).toMatchObject({ latencyMs: 0 });
});

test('expired tokens are refused, and can be refreshed', async ({ admin, guest, switches }) => {
  await switches.set({ expireTokens: true });
  const { accessToken } = await accepted(guest.post('/auth/refresh', admin.tokens));
  const headers = { authorization: `Bearer ${accessToken}` };

  expect((await admin.get('/me')).status).toBe(401);
  expect((await guest.get('/me', { headers })).status).toBe(200);
});

test('refreshes are rejected only while that switch is on', async ({ admin, guest, switches }) => {
  await switches.set({ rejectRefresh: true });
  expect((await guest.post('/auth/refresh', admin.tokens)).status).toBe(401);

  await switches.set({ rejectRefresh: false });
  expect((await guest.post('/auth/refresh', admin.tokens)).status).toBe(200);
});

test.for([
  { name: 'a new entry', changeTo: ({ caseId }) => newExpense({ caseId }) },
  { name: 'an edit', changeTo: (entry) => changeOf(entry, { minutes: 45 }) },
  { name: 'a delete', changeTo: (entry) => changeOf(entry, null) },
])('a forced conflict on $name can be overruled', async (row, { admin, caseId, switches }) => {
  const change = row.changeTo(await logTime(admin, { caseId }));
  await switches.set({ forceConflict: true });
  const { outcome, record, updatedAt } = await push(admin, change);

  expect(outcome).toBe('conflict');
  expect(record.description).toContain('(edited elsewhere)');
  expect((await push(admin, { ...change, changeId: 'mine', updatedAt })).outcome).toBe('saved');
});

test('a forced conflict shows what the server holds', async ({ admin, caseId, switches }) => {
  await switches.set({ forceConflict: true });
  const { record } = await push(admin, newExpense({ caseId }));

  expect((await admin.get(`/cases/${caseId}/unbilled`)).data.expenses).toMatchObject([record]);
});

test('a misspelled switch is refused', async ({ guest }) => {
  expect((await guest.post('/dev/switches', { latency: 5 })).status).toBe(400);
});

test('the real routes follow the moved clock', async ({ admin, guest }) => {
  await accepted(guest.post('/dev/clock', { advanceDays: 91 }));

  expect((await guest.post('/auth/refresh', admin.tokens)).status).toBe(401);
});

test('the dev page lists the test logins', async ({ guest }) => {
  expect(await accepted(guest.get('/dev'))).toContain('dana@whitlockhale.example');
});

test('a form on the dev page moves its own switch and no other', async ({ guest, switches }) => {
  await switches.set({ rejectRefresh: true, forceConflict: true });
  await guest.post('/dev/forms/switches', new URLSearchParams({ forceConflict: 'false' }));

  expect(await switches.set({})).toMatchObject({ rejectRefresh: true, forceConflict: false });
});

test('the browser preview may read that its token was refused', async ({ guest }) => {
  const { status, headers } = await guest.get('/me', {
    headers: { origin: 'http://localhost:8099' },
  });

  expect([status, headers['access-control-allow-origin']]).toEqual([401, '*']);
});
