import {
  addExpense,
  addFlatCase,
  draftInvoice,
  finalInvoice,
  logTime,
} from '@feenote/dev/testing/builders';
import { expect } from 'vitest';

import { test as serverTest } from './fixtures.ts';
import { pulledCopy } from './pulls.ts';

const test = serverTest.extend('caseId', async ({ admin }) => (await addFlatCase(admin)).id);

test('the first invoice has one flat line', async ({ admin, caseId }) => {
  await logTime(admin, { caseId });

  const { lines } = await draftInvoice(admin, { caseId });
  expect(lines).toMatchObject([{ kind: 'flat', amount: 150_000 }]);
});

test('a later invoice bills expenses, and no second fee', async ({ admin, caseId }) => {
  await finalInvoice(admin, { caseId });
  await addExpense(admin, { caseId });

  expect((await draftInvoice(admin, { caseId })).lines).toMatchObject([{ kind: 'expense' }]);
});

test('“show hours” lists time at no charge', async ({ admin, caseId }) => {
  await logTime(admin, { caseId, rateOverride: 20_000 });

  const { lines } = await draftInvoice(admin, { caseId, showHours: true });
  expect(lines).toMatchObject([{ kind: 'flat' }, { minutes: 30, rate: 0, amount: 0 }]);
});

test('time that is not shown is still marked as billed', async ({ admin, caseId }) => {
  const entry = await logTime(admin, { caseId });
  const invoice = await finalInvoice(admin, { caseId });

  expect((await pulledCopy(admin, entry)).invoiceId).toBe(invoice.id);
});

test('two drafts cannot both bill one flat fee', async ({ admin, caseId }) => {
  const drafts = [await draftInvoice(admin, { caseId }), await draftInvoice(admin, { caseId })];
  const replies = await Promise.all(drafts.map(({ id }) => admin.post(`/invoices/${id}/finalize`)));

  expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409]);
});

test('refuses to finalize a fee that has changed since', async ({ admin, caseId }) => {
  const draft = await draftInvoice(admin, { caseId });
  await admin.patch(`/cases/${caseId}`, { flatFee: 200_000 });

  expect((await admin.post(`/invoices/${draft.id}/finalize`)).data.code).toBe('draft_changed');
});

test('a void frees the fee', async ({ admin, caseId }) => {
  await admin.post(`/invoices/${(await finalInvoice(admin, { caseId })).id}/void`);

  expect((await finalInvoice(admin, { caseId })).total).toBe(150_000);
});
