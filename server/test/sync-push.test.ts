import {
  addCase,
  changeOf,
  editEntry,
  finalInvoice,
  logTime,
  newExpense,
  newTime,
  push,
} from '@feenote/dev/testing/builders';
import { expect } from 'vitest';

import { test } from './fixtures.ts';

const outcomesOf = (reply) => reply.data.results.map((result) => result.outcome);

test('a change whose reply was lost gets the same answer', async ({ admin, caseId }) => {
  const change = newExpense({ caseId });
  const first = await push(admin, change);

  expect(await push(admin, change)).toEqual({ ...first, outcome: 'saved' });
});

test('a repeat keeps its first stamp and undoes no later edit', async ({ admin, caseId }) => {
  const change = newTime({ caseId });
  const { record, updatedAt } = await push(admin, change);
  await editEntry(admin, record, { minutes: 45 });

  expect(await push(admin, change)).toMatchObject({ updatedAt, record: { minutes: 45 } });
});

test('a refused change is tried afresh only under a new id', async ({ admin }) => {
  const matter = await addCase(admin, { status: 'closed' });
  const change = newTime({ caseId: matter.id });
  await push(admin, change);
  await admin.patch(`/cases/${matter.id}`, { status: 'open' });

  expect((await push(admin, change)).outcome).toBe('refused');
  expect((await push(admin, { ...change, changeId: 'retry' })).outcome).toBe('saved');
});

test('a refused change holds up no other', async ({ admin, caseId }) => {
  const closed = await addCase(admin, { status: 'closed' });
  const changes = [newTime({ caseId }), newTime({ caseId: closed.id }), newTime({ caseId })];
  const reply = await admin.post('/sync', { changes });

  expect(reply.status).toBe(200);
  expect(outcomesOf(reply)).toEqual(['saved', 'refused', 'saved']);
});

test.for([
  ['edit', { minutes: 60 }],
  ['delete', null],
])('a stale %s conflicts, and gets the server’s record', async ([, fields], { admin, caseId }) => {
  const entry = await logTime(admin, { caseId });
  const record = await editEntry(admin, entry, { minutes: 45 });

  expect(await push(admin, changeOf(entry, fields))).toMatchObject({ outcome: 'conflict', record });
});

test('a conflict answers 409, and the other changes are saved', async ({ admin, caseId }) => {
  const entry = await logTime(admin, { caseId });
  await editEntry(admin, entry, { minutes: 45 });
  const reply = await admin.post('/sync', {
    changes: [changeOf(entry, null), newTime({ caseId })],
  });

  expect(reply.status).toBe(409);
  expect(outcomesOf(reply)).toEqual(['conflict', 'saved']);
});

test('“keep mine” brings back an entry that was deleted elsewhere', async ({ admin, caseId }) => {
  const entry = await logTime(admin, { caseId });
  await editEntry(admin, entry, null);
  const { outcome, updatedAt } = await push(admin, changeOf(entry, { minutes: 60 }));

  expect(outcome).toBe('conflict');
  expect((await editEntry(admin, { ...entry, updatedAt }, { minutes: 60 })).minutes).toBe(60);
});

test('a stale edit that matches the server’s record is saved', async ({ admin, caseId }) => {
  const entry = await logTime(admin, { caseId });
  const first = await editEntry(admin, entry, { minutes: 45 });

  expect(await editEntry(admin, entry, { minutes: 45 })).toEqual(first);
});

test('an identical record is saved even once invoiced', async ({ admin, caseId }) => {
  const entry = await logTime(admin, { caseId });
  await finalInvoice(admin, { caseId });

  expect((await push(admin, changeOf(entry, {}))).outcome).toBe('saved');
});

test('an edit that is both stale and invalid is refused', async ({ admin, caseId }) => {
  const entry = await logTime(admin, { caseId });
  await editEntry(admin, entry, { minutes: 45 });

  expect((await push(admin, changeOf(entry, { minutes: 0 }))).outcome).toBe('refused');
});

test('a repricing is no conflict', async ({ admin, caseId }) => {
  const entry = await logTime(admin, { caseId });
  await admin.patch(`/cases/${caseId}`, { hourlyRate: 30_000, repriceUnbilled: true });

  expect((await editEntry(admin, entry, { minutes: 60 })).amount).toBe(30_000);
});

test('a void is no conflict', async ({ admin, caseId }) => {
  const entry = await logTime(admin, { caseId });
  await admin.post(`/invoices/${(await finalInvoice(admin, { caseId })).id}/void`);

  expect((await push(admin, changeOf(entry, { minutes: 60 }))).outcome).toBe('saved');
});

test('deleting a record that never arrived is saved', async ({ admin }) => {
  expect((await push(admin, { ...newTime(), record: null })).outcome).toBe('saved');
});

test('refuses a push from another epoch', async ({ admin, caseId }) => {
  const reply = await admin.post('/sync', { changes: [newTime({ caseId })], epoch: 'earlier' });

  expect(reply).toMatchObject({ status: 409, data: { code: 'epoch_changed' } });
});

test('refuses more than 500 changes at once', async ({ admin }) => {
  const reply = await admin.post('/sync', {
    changes: Array.from({ length: 501 }, () => newTime()),
  });

  expect(reply.data.message).toBe('Send at most 500 changes at once.');
});
