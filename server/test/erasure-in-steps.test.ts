import { Readable } from 'node:stream';

import { newTime } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { ACCOUNT_ERASED } from '@feenote/domain/api/deletion';
import { expect } from 'vitest';

import {
  CONTACT,
  eraseNow,
  FIRM,
  statusOf,
  tablesHolding,
  test,
  waitDays,
} from './erasure-fixtures.ts';
import { test as restoreTest } from './restore-fixtures.ts';
import { firmArchive } from '../src/exports/firm-archive.ts';

/** More rows than one step of an erasure takes. */
function logMuchTime(admin, caseId) {
  const changes = Array.from({ length: 60 }, () => newTime({ caseId }));
  return accepted(admin.post('/sync', { changes }));
}

async function closeLargeFirm(admin, caseId) {
  await logMuchTime(admin, caseId);
  return eraseNow(admin, FIRM);
}

test('a large firm is emptied after the call', async ({ server, admin, caseId }) => {
  await closeLargeFirm(admin, caseId);
  expect(tablesHolding(server, admin.firmId)).toContain('time_entries');
  await server.runJobs();
  expect(tablesHolding(server, admin.firmId)).toEqual(['deletion_requests']);
});

test('its phones are told before it is empty', async ({ admin, caseId, guest }) => {
  await closeLargeFirm(admin, caseId);
  expect((await guest.post('/auth/refresh', admin.tokens)).data.code).toBe(ACCOUNT_ERASED);
});

test('nobody signs in while it is emptied', async ({ admin, caseId, guest }) => {
  await closeLargeFirm(admin, caseId);
  const { email, password } = admin;
  expect((await guest.post('/auth/login', { email, password })).status).toBe(401);
});

test('its clients’ addresses go at once', async ({ server, admin, matter }) => {
  await accepted(admin.patch(`/clients/${matter.clientId}`, CONTACT));
  await closeLargeFirm(admin, matter.id);
  expect(tablesHolding(server, CONTACT.email)).toEqual([]);
});

test('the scrub waits until it is empty', async ({ server, admin, caseId }) => {
  const { database } = server.parts;
  const request = await closeLargeFirm(admin, caseId);
  database.run(`CREATE TRIGGER fault BEFORE DELETE ON cases BEGIN SELECT raise(ABORT, 'No'); END`);
  await waitDays(server, 2);
  expect(statusOf(server, request)).toBe('erased');

  database.run('DROP TRIGGER fault');
  await server.runJobs();
  expect(statusOf(server, request)).toBe('done');
});

test('a download that it cuts short fails', async ({ server, admin }) => {
  const { files } = firmArchive({ ...server.parts, firmId: admin.firmId });
  await eraseNow(admin, FIRM);
  await expect(Readable.from(files).toArray()).rejects.toThrow('firm was not found');
});

restoreTest('a restore erases all of it again', async ({ server, admin, caseId }) => {
  await logMuchTime(admin, caseId);
  const backup = await server.backUp();
  await eraseNow(admin, FIRM);
  await server.restore(backup);
  expect(tablesHolding(server, admin.firmId)).toEqual(['deletion_requests']);
});

restoreTest('a restore finishes one that was half empty', async ({ server, admin, caseId }) => {
  await closeLargeFirm(admin, caseId);
  await server.restore(await server.backUp());
  expect(tablesHolding(server, admin.firmId)).toEqual(['deletion_requests']);
});
