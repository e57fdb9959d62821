import {
  addClient,
  addExpense,
  draftInvoice,
  finalInvoice,
  logTime,
} from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { expect } from 'vitest';

import { eraseNow, tablesHolding } from './erasure-fixtures.ts';
import { exportLedes, readLedes, setCodes, test } from './ledes-fixtures.ts';

test('one 422 lists every gap', async ({ admin, timekeeper, caseId }) => {
  await admin.patch('/firm', { ledesFirmId: null });
  await logTime(timekeeper, { caseId, taskCode: 'L110' });
  await addExpense(admin, { caseId });
  const invoice = await finalInvoice(admin, { caseId });
  const { status, data } = await exportLedes(admin, invoice);

  expect(status).toBe(422);
  expect(data).toMatchObject({
    code: 'ledes_incomplete',
    missing: [invoice.lines[1].id],
    gaps: [
      { field: 'ledesFirmId', id: admin.firmId },
      { field: 'timekeeperId', message: 'Toni Tate needs a timekeeper ID.' },
      { field: 'timekeeperTitle', id: timekeeper.id },
    ],
  });
});

test('a client code that LEDES cannot hold is repaired after finalizing', async ({ admin }) => {
  const { id: clientId } = await addClient(admin, { code: 'A|B' });
  const invoice = await accepted(setCodes(admin, await finalInvoice(admin, { clientId })));
  expect((await exportLedes(admin, invoice)).data.gaps).toMatchObject([{ field: 'code' }]);
  await admin.patch(`/clients/${clientId}`, { code: 'AB' });

  expect(await readLedes(admin, invoice)).toMatchObject([{ CLIENT_ID: 'AB' }]);
});

test('what was printed stays as issued, and LEDES’s own ids are today’s', async ({ admin }) => {
  const invoice = await accepted(setCodes(admin, await finalInvoice(admin)));
  const [issued] = await readLedes(admin, invoice);
  await admin.patch(`/users/${admin.id}`, { name: 'New Name', timekeeperId: 'TK2' });
  await admin.patch(`/cases/${invoice.caseId}`, {
    title: 'New',
    matterNo: '2',
    clientMatterId: 'C2',
  });

  expect(await readLedes(admin, invoice)).toEqual([
    { ...issued, TIMEKEEPER_ID: 'TK2', CLIENT_MATTER_ID: 'C2' },
  ]);
});

test('a draft has no file', async ({ admin }) => {
  const draft = await accepted(setCodes(admin, await draftInvoice(admin)));

  expect(await exportLedes(admin, draft)).toMatchObject({ status: 409, data: { code: 'draft' } });
});

test('a void invoice has no file', async ({ admin }) => {
  const invoice = await finalInvoice(admin);
  await admin.post(`/invoices/${invoice.id}/void`);

  expect(await exportLedes(admin, invoice)).toMatchObject({ status: 409, data: { code: 'void' } });
});

test('an erased person’s ID is gone, and their invoice still exports', async ({
  server,
  admin,
  timekeeper,
  caseId,
}) => {
  await accepted(
    admin.patch(`/users/${timekeeper.id}`, {
      timekeeperId: 'TONI-77',
      timekeeperTitle: 'PARALG',
    }),
  );
  await logTime(timekeeper, { caseId, taskCode: 'L110' });
  const invoice = await finalInvoice(admin, { caseId });
  await eraseNow(timekeeper);

  expect(['TONI-77', 'PARALG'].flatMap((text) => tablesHolding(server, text))).toEqual([]);
  expect(await readLedes(admin, invoice)).toMatchObject([
    { TIMEKEEPER_ID: expect.stringMatching(/^X\w{7}$/), TIMEKEEPER_NAME: 'Tate, Toni' },
  ]);
});

test('an invitation keeps its timekeeper ID and title', async ({ admin }) => {
  const person = { name: 'Kim', email: 'kim@example.com', role: 'timekeeper', defaultRate: 0 };
  const reply = await admin.post('/users', {
    ...person,
    timekeeperId: ' K–1 ',
    timekeeperTitle: 'assoc',
  });

  expect(reply.data).toMatchObject({ timekeeperId: 'K-1', timekeeperTitle: 'ASSOC' });
});

test.for([
  ['tk1', 'already has this ID'],
  ['A|B', 'does not allow |'],
  ['MÜ1', 'unaccented'],
  ['A'.repeat(21), 'at most 20'],
])('the timekeeper ID %s is refused', async ([timekeeperId, reason], { admin, timekeeper }) => {
  const { data } = await admin.patch(`/users/${timekeeper.id}`, { timekeeperId });

  expect(data.fields.timekeeperId).toContain(reason);
});
