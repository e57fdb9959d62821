import {
  addCase,
  addExpense,
  draftBody,
  draftInvoice,
  finalInvoice,
  logTime,
} from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { expect } from 'vitest';

import { test } from './fixtures.ts';

const tryDraft = async (admin, fields) => admin.post('/invoices', await draftBody(admin, fields));

test('takes the discount off before tax', async ({ admin }) => {
  const draft = await draftInvoice(admin, { total: 20_000, discount: 2_000, taxPct: 10 });

  expect(draft).toMatchObject({ subtotal: 20_000, tax: 1_800, total: 19_800 });
});

test('rounds each line, not their sum', async ({ admin, caseId }) => {
  await logTime(admin, { caseId, minutes: 15, rateOverride: 2_750 });
  await logTime(admin, { caseId, minutes: 15, rateOverride: 2_750 });

  expect((await accepted(admin.get(`/cases/${caseId}`))).unbilled.total).toBe(1_376);
  expect((await draftInvoice(admin, { caseId })).total).toBe(1_376);
});

test('bills only the entries that were ticked', async ({ admin, caseId }) => {
  await logTime(admin, { caseId });
  await addExpense(admin, { caseId });

  const { lines } = await draftInvoice(admin, { caseId, timeEntryIds: [] });
  expect(lines).toMatchObject([{ kind: 'expense', amount: 4_500 }]);
});

test('bills an entry that is listed twice once', async ({ admin, caseId }) => {
  const { id } = await logTime(admin, { caseId });

  expect((await draftInvoice(admin, { caseId, timeEntryIds: [id, id] })).total).toBe(10_000);
});

test('starts from the firm’s default tax', async ({ admin }) => {
  await admin.patch('/firm', { defaultTaxPct: 8.875 });

  expect((await draftInvoice(admin, { total: 10_000 })).tax).toBe(888);
});

test.for([
  [{ discount: 19_801 }, 422],
  [{ discount: -1 }, 400],
  [{ taxPct: 100.5 }, 400],
  [{ taxPct: 8.8755 }, 400],
  [{ periodEnd: '2000-01-01' }, 422],
])('refuses %j', async ([fields, status], { admin }) => {
  const draft = await draftInvoice(admin, { total: 19_800 });
  const reply = await admin.patch(`/invoices/${draft.id}`, fields);

  expect(reply.status).toBe(status);
  expect(Object.keys(reply.data.fields)).toEqual(Object.keys(fields));
});

test.for([{ billable: false }, { date: '2000-01-01' }])(
  'refuses an entry with %j',
  async (fields, { admin, caseId }) => {
    const { id } = await logTime(admin, { caseId, ...fields });

    expect((await tryDraft(admin, { caseId, timeEntryIds: [id] })).status).toBe(422);
  },
);

test('refuses another case’s entry', async ({ admin, caseId }) => {
  const { id } = await logTime(admin, { caseId: (await addCase(admin)).id });

  expect((await tryDraft(admin, { caseId, timeEntryIds: [id] })).status).toBe(422);
});

test('refuses an entry that is already invoiced', async ({ admin }) => {
  const { caseId, timeEntryIds } = await finalInvoice(admin);

  expect((await tryDraft(admin, { caseId, timeEntryIds })).status).toBe(409);
});

test('a repeated create returns the first draft', async ({ admin }) => {
  const first = await draftInvoice(admin);

  expect(await draftInvoice(admin, { id: first.id, caseId: first.caseId })).toEqual(first);
});

test('an edit keeps the entries and recounts the total', async ({ admin }) => {
  const { id, timeEntryIds } = await draftInvoice(admin, { total: 20_000 });
  const edited = await accepted(admin.patch(`/invoices/${id}`, { discount: 5_000 }));

  expect(edited).toMatchObject({ timeEntryIds, total: 15_000 });
});

test('marks the entries that a draft holds', async ({ admin }) => {
  const draft = await draftInvoice(admin);

  const { timeEntries } = await accepted(admin.get(`/cases/${draft.caseId}/unbilled`));
  expect(timeEntries).toMatchObject([{ draftIds: [draft.id] }]);
});

test('deleting a draft leaves its entries unbilled', async ({ admin }) => {
  const draft = await draftInvoice(admin);
  await admin.delete(`/invoices/${draft.id}`);

  const { timeEntries } = await accepted(admin.get(`/cases/${draft.caseId}/unbilled`));
  expect(timeEntries).toMatchObject([{ draftIds: [] }]);
});

test.for(['patch', 'delete'])('refuses to %s a final invoice', async (method, { admin }) => {
  const invoice = await finalInvoice(admin);

  expect((await admin[method](`/invoices/${invoice.id}`, {})).status).toBe(409);
});
