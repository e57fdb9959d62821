import { addEvent, addTask } from '@feenote/dev/testing/agenda';
import { editEntry, push } from '@feenote/dev/testing/builders';
import { expect } from 'vitest';

import { eraseNow } from './erasure-fixtures.ts';
import { pulledCopy } from './pulls.ts';
import { recoveryOf, signInAgain, test as restoreTest } from './restore-fixtures.ts';

const test = restoreTest.extend('backup', ({ server, caseId: _caseId }) => server.backUp());

test('a timekeeper’s phone brings back a colleague’s event', async ({
  server,
  admin,
  timekeeper,
  caseId,
  backup,
  restore,
}) => {
  const event = await addEvent(admin, { caseId });
  await restore(backup);
  const result = await push(await signInAgain(server, timekeeper), recoveryOf(event));

  expect(result).toMatchObject({ outcome: 'saved', record: { userId: admin.id } });
});

test('an admin cannot bring back a colleague’s private event', async ({
  timekeeper,
  backup,
  restore,
}) => {
  const event = await addEvent(timekeeper);

  expect((await push(await restore(backup), recoveryOf(event))).outcome).toBe('refused');
});

test('an old copy of what has since gone private is dropped', async ({
  server,
  timekeeper,
  caseId,
  backup,
  restore,
}) => {
  const shared = await addEvent(timekeeper, { caseId });
  const hidden = await editEntry(timekeeper, shared, { caseId: null });
  const admin = await restore(backup);
  await push(await signInAgain(server, timekeeper), recoveryOf(hidden));

  expect(await push(admin, recoveryOf(shared))).toMatchObject({ outcome: 'saved', record: null });
  expect(await pulledCopy(admin, shared)).toBeUndefined();
});

test('no phone brings back an erased user’s private task', async ({
  admin,
  timekeeper,
  backup,
  restore,
}) => {
  const task = await addTask(timekeeper, { assigneeId: admin.id });
  await eraseNow(timekeeper);

  expect((await push(await restore(backup), recoveryOf(task))).message).toContain('was erased');
});

test('a restore passes an erased user’s tasks on again', async ({
  server,
  timekeeper,
  caseId,
  restore,
}) => {
  const task = await addTask(timekeeper, { caseId });
  const backup = await server.backUp();
  await eraseNow(timekeeper);
  const admin = await restore(backup);

  expect((await pulledCopy(admin, task)).assigneeId).toBe(admin.id);
});
