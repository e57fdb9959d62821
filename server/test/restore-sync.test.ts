import { changeOf, editEntry, logTime, push } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { isStampLost } from '@feenote/domain/api/sync';
import { expect } from 'vitest';

import { recoveryOf, signInAgain, test as restoreTest } from './restore-fixtures.ts';

/** `kept` is an entry as the backup has it, and `lost` is its next version. */
const test = restoreTest
  .extend('kept', ({ admin, caseId }) => logTime(admin, { caseId }))
  .extend('backup', ({ server, kept: _kept }) => server.backUp())
  .extend('lost', ({ admin, kept, backup: _backup }) => editEntry(admin, kept, { minutes: 45 }));

test('a restore starts a new epoch', async ({ admin, backup, restore }) => {
  const { epoch } = await accepted(admin.get('/sync'));
  const restored = await restore(backup);

  expect((await restored.get(`/sync?epoch=${epoch}`)).data.code).toBe('epoch_changed');
});

test('later stamps exceed those of a clock that ran ahead', async ({
  server,
  admin,
  caseId,
  backup,
  restore,
}) => {
  server.clock.advanceDays(5);
  const earlier = await logTime(await signInAgain(server, admin), { caseId });
  server.clock.moveTo(new Date());
  const later = await logTime(await restore(backup), { caseId });

  expect(later.updatedAt).toBeGreaterThan(earlier.updatedAt);
});

test('only the stamps between backup and restore are lost', async ({
  kept,
  lost,
  backup,
  restore,
}) => {
  const admin = await restore(backup);
  const later = await editEntry(admin, kept, { minutes: 5 });
  const { gaps } = await accepted(admin.get('/sync/epoch'));

  expect([kept, lost, later].filter(({ updatedAt }) => isStampLost(updatedAt, gaps))).toEqual([
    lost,
  ]);
});

test('an edit based on a lost version is saved', async ({ lost, backup, restore }) => {
  const admin = await restore(backup);

  expect((await push(admin, changeOf(lost, { minutes: 60 }))).outcome).toBe('saved');
});

test('a lost version conflicts with an edit since the restore', async ({
  kept,
  lost,
  backup,
  restore,
}) => {
  const admin = await restore(backup);
  await editEntry(admin, kept, { minutes: 5 });

  expect((await push(admin, recoveryOf(lost))).outcome).toBe('conflict');
});

test('a lost version that is back already does not conflict with an edit of it', async ({
  lost,
  backup,
  restore,
}) => {
  const admin = await restore(backup);
  const { record } = await push(admin, recoveryOf(lost));
  const edited = await editEntry(admin, record, { minutes: 5 });

  expect(await push(admin, recoveryOf(lost))).toMatchObject({ outcome: 'saved', record: edited });
});

test('an edit of a lost version conflicts with an edit since its return', async ({
  lost,
  backup,
  restore,
}) => {
  const admin = await restore(backup);
  await editEntry(admin, (await push(admin, recoveryOf(lost))).record, { minutes: 5 });

  expect((await push(admin, changeOf(lost, { minutes: 60 }))).outcome).toBe('conflict');
});

test('an edit of the backup’s version conflicts with a recovered one', async ({
  kept,
  lost,
  backup,
  restore,
}) => {
  const admin = await restore(backup);
  await push(admin, recoveryOf(lost));

  expect((await push(admin, changeOf(kept, { minutes: 5 }))).outcome).toBe('conflict');
});

test('a lost version that undid another is not overwritten by it', async ({
  admin,
  kept,
  lost,
  backup,
  restore,
}) => {
  const undone = await editEntry(admin, lost, { minutes: kept.minutes });
  const restored = await restore(backup);
  await push(restored, recoveryOf(undone));

  expect((await push(restored, recoveryOf(lost))).record.minutes).toBe(kept.minutes);
});

test('versions that two different restores lost conflict', async ({
  kept,
  lost,
  backup,
  restore,
}) => {
  const lostLater = await editEntry(await restore(backup), kept, { minutes: 5 });
  const admin = await restore(backup);
  await push(admin, recoveryOf(lost));

  expect((await push(admin, recoveryOf(lostLater, 'second'))).outcome).toBe('conflict');
});

test('a timekeeper cannot bring back an entry as a colleague’s', async ({
  server,
  admin,
  timekeeper,
  caseId,
  backup,
}) => {
  const entry = await logTime(admin, { caseId });
  await server.restore(backup);

  expect((await push(await signInAgain(server, timekeeper), recoveryOf(entry))).outcome).toBe(
    'refused',
  );
});
