import {
  addFlatCase,
  editEntry,
  finalInvoice,
  logTime,
  newTime,
  today,
} from '@feenote/dev/testing/builders';
import { accepted, signIn } from '@feenote/dev/testing/people';
import { plusDays } from '@feenote/domain/days';
import { expect } from 'vitest';

import { test } from './fixtures.ts';
import { pull, pulledCopy } from './pulls.ts';

test('a first pull brings all that the phone holds', async ({ timekeeper, caseId }) => {
  await logTime(timekeeper, { caseId });

  const kinds = (await pull(timekeeper)).changes.map((change) => change.kind);
  expect(kinds).toEqual(['firm', 'user', 'user', 'client', 'case', 'timeEntry']);
});

test('a later pull brings only what changed', async ({ admin, caseId }) => {
  const { since } = await pull(admin);
  const record = await logTime(admin, { caseId });

  expect((await pull(admin, since)).changes).toMatchObject([{ record }]);
});

test('a pull with nothing new keeps its place', async ({ admin }) => {
  const { since } = await pull(admin);

  expect(await pull(admin, since)).toMatchObject({ changes: [], since, hasMore: false });
});

test('a delete is pulled as a null record', async ({ admin, caseId }) => {
  const entry = await logTime(admin, { caseId });
  await editEntry(admin, entry, null);

  expect((await pull(admin, entry.updatedAt)).changes).toMatchObject([
    { id: entry.id, record: null },
  ]);
});

test('pages hold every record once', async ({ admin, caseId }) => {
  const { since } = await pull(admin);
  for (const length of [500, 500, 1]) {
    await admin.post('/sync', { changes: Array.from({ length }, () => newTime({ caseId })) });
  }
  const first = await pull(admin, since);
  const second = await pull(admin, first.since);

  expect([first.changes.length, first.hasMore]).toEqual([1_000, true]);
  expect([second.changes.length, second.hasMore]).toEqual([1, false]);
});

test('a pull leaves out what was old or gone by `deletesSince`', async ({ admin, caseId }) => {
  const { since } = await pull(admin);
  const record = await logTime(admin, { caseId });
  await logTime(admin, { caseId, date: plusDays(today(), -91) });
  await editEntry(admin, await logTime(admin, { caseId }), null);
  const { latestStamp } = await pull(admin);

  const page = await accepted(admin.get('/sync', { params: { since, deletesSince: latestStamp } }));

  expect(page).toMatchObject({ changes: [{ record }], since: latestStamp, hasMore: false });
});

test('a delete after `deletesSince` is pulled', async ({ admin, caseId }) => {
  const entry = await logTime(admin, { caseId });
  await editEntry(admin, entry, null);

  const { changes } = await accepted(admin.get(`/sync?deletesSince=${entry.updatedAt}`));

  expect(changes.at(-1)).toMatchObject({ id: entry.id, record: null });
});

test('`latestStamp` tells nothing of a colleague’s work', async ({ admin, timekeeper, caseId }) => {
  const { latestStamp } = await pull(timekeeper);
  await logTime(admin, { caseId });

  expect(await pull(timekeeper)).toMatchObject({ latestStamp });
});

test('stamps rise when the server’s clock is set back', async ({ server, admin, caseId }) => {
  const earlier = await logTime(admin, { caseId });
  server.clock.advanceDays(-1);

  expect((await logTime(admin, { caseId })).updatedAt).toBeGreaterThan(earlier.updatedAt);
});

test('rows that change together get a stamp each', async ({ admin, caseId }) => {
  await Promise.all([logTime(admin, { caseId }), logTime(admin, { caseId })]);
  const { since } = await pull(admin);
  await finalInvoice(admin, { caseId });

  const [first, second] = (await pull(admin, since)).changes;
  expect(second.updatedAt).toBeGreaterThan(first.updatedAt);
});

test('the phone’s copy reaches back 90 days', async ({ admin, caseId }) => {
  const kept = await logTime(admin, { caseId, date: plusDays(today(), -90) });
  const older = await logTime(admin, { caseId, date: plusDays(today(), -91) });

  expect(await pulledCopy(admin, kept)).toEqual(kept);
  expect(await pulledCopy(admin, older)).toBeNull();
});

test('a case that closed long ago is pulled as a delete', async ({ server, admin, matter }) => {
  await admin.patch(`/cases/${matter.id}`, { status: 'closed' });
  server.clock.advanceDays(92);

  expect(await pulledCopy(await signIn(server.url, admin), matter)).toBeNull();
});

test('a renamed client’s cases are pulled again', async ({ admin, matter }) => {
  const { since } = await pull(admin);
  await admin.patch(`/clients/${matter.clientId}`, { name: 'Norvik AS' });

  const { changes } = await pull(admin, since);
  expect(changes.at(-1).record).toMatchObject({ id: matter.id, clientName: 'Norvik AS' });
});

test('an entry’s owner learns that it was invoiced', async ({ admin, timekeeper, caseId }) => {
  const entry = await logTime(timekeeper, { caseId });
  const invoice = await finalInvoice(admin, { caseId });

  const { changes } = await pull(timekeeper, entry.updatedAt);
  expect(changes).toMatchObject([{ record: { invoiceId: invoice.id } }]);
});

test('even an admin’s pull holds no fee or balance', async ({ admin }) => {
  await addFlatCase(admin);

  expect(JSON.stringify(await pull(admin))).not.toMatch(/flatFee|balance|nextInvoiceNo/);
});

test('even an admin’s pull holds no colleague’s entry', async ({ admin, timekeeper, caseId }) => {
  expect(await pulledCopy(admin, await logTime(timekeeper, { caseId }))).toBeUndefined();
});

test('a pull is answered only in its own epoch', async ({ admin }) => {
  const { epoch } = await pull(admin);

  expect((await admin.get(`/sync?epoch=${epoch}`)).status).toBe(200);
  expect((await admin.get('/sync?epoch=earlier')).data.code).toBe('epoch_changed');
});
