import {
  addCase,
  addClient,
  addExpense,
  addFlatCase,
  draftInvoice,
  logTime,
} from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { expect } from 'vitest';

import { test } from './fixtures.ts';

test('a flat case needs its fee', async ({ admin, caseId }) => {
  const reply = await admin.patch(`/cases/${caseId}`, { billingType: 'flat' });

  expect(reply.data.fields).toEqual({ flatFee: 'Enter the flat fee.' });
});

test('refuses a matter number that the client already has', async ({ admin, matter }) => {
  await addCase(admin, { clientId: matter.clientId, matterNo: 'M-1' });
  const reply = await admin.patch(`/cases/${matter.id}`, { matterNo: 'm-1' });

  expect(reply.data.fields).toHaveProperty('matterNo');
});

test('refuses two rates for one person', async ({ admin, caseId }) => {
  const rate = { userId: admin.id, rate: 100 };
  const reply = await admin.patch(`/cases/${caseId}`, { rates: [rate, rate] });

  expect(reply.data.fields).toEqual({ rates: 'Give each person one rate.' });
});

test('a repeated create returns the first case', async ({ admin, matter }) => {
  expect(await addCase(admin, { id: matter.id, title: 'Another' })).toEqual(matter);
});

test('an edit keeps the fields that it leaves out', async ({ admin }) => {
  const matter = await addCase(admin, { rates: [{ userId: admin.id, rate: 100 }] });
  const edited = await accepted(admin.patch(`/cases/${matter.id}`, { title: 'Appeal' }));

  expect(edited).toEqual({ ...matter, title: 'Appeal' });
});

test('a case with invoices stays with its client', async ({ admin }) => {
  const { caseId, clientId } = await draftInvoice(admin);
  const reply = await admin.patch(`/cases/${caseId}`, { clientId: (await addClient(admin)).id });

  expect(reply.status).toBe(422);
  expect(await accepted(admin.get(`/cases/${caseId}`))).toMatchObject({ clientId });
});

test('deletes an empty case', async ({ admin, caseId }) => {
  await admin.delete(`/cases/${caseId}`);

  expect((await admin.get(`/cases/${caseId}`)).status).toBe(404);
});

test('refuses to delete a case with entries', async ({ admin, caseId }) => {
  await addExpense(admin, { caseId });

  expect((await admin.delete(`/cases/${caseId}`)).data.code).toBe('has_entries');
});

test('refuses to delete a case with invoices', async ({ admin, caseId }) => {
  await draftInvoice(admin, { caseId });

  expect((await admin.delete(`/cases/${caseId}`)).data.code).toBe('has_invoices');
});

test('adds up the unbilled work that is billable', async ({ admin, caseId }) => {
  await logTime(admin, { caseId, minutes: 90 });
  await logTime(admin, { caseId, billable: false });
  await addExpense(admin, { caseId });

  const { unbilled } = await accepted(admin.get(`/cases/${caseId}`));
  expect(unbilled).toMatchObject({ minutes: 90, expenseAmount: 4_500, total: 34_500 });
});

test('a flat case counts its fee as unbilled, and no charge for time', async ({ admin }) => {
  const { id } = await addFlatCase(admin, { hourlyRate: 20_000 });
  await logTime(admin, { caseId: id });

  expect((await accepted(admin.get(`/cases/${id}`))).unbilled.total).toBe(150_000);
});

test('a period of unbilled work includes both ends', async ({ admin, caseId }) => {
  for (const date of ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01']) {
    await logTime(admin, { caseId, date });
  }

  const { timeEntries } = await accepted(
    admin.get(`/cases/${caseId}/unbilled?from=2027-01-01&to=2027-01-31`),
  );
  expect(timeEntries.map((entry) => entry.date)).toEqual(['2027-01-01', '2027-01-31']);
});

test('lists the cases that have work to invoice', async ({ admin, caseId }) => {
  await logTime(admin, { caseId });
  await addFlatCase(admin, { title: 'Will' });
  await addCase(admin, { title: 'Idle' });

  const { items } = await accepted(admin.get('/cases?unbilled=true'));
  expect(items.map((matter) => matter.title)).toEqual(['Lease dispute', 'Will']);
});

test.for(['status', 'clientId'])('filters the list by %s', async (field, { admin, matter }) => {
  await addCase(admin, { status: 'closed' });

  expect((await accepted(admin.get(`/cases?${field}=${matter[field]}`))).items).toEqual([matter]);
});
