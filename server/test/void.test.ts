import { draftInvoice, finalInvoice, pay } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { expect } from 'vitest';

import { test } from './fixtures.ts';

const voidInvoice = (admin, invoice) => admin.post(`/invoices/${invoice.id}/void`);

test('a void invoice keeps its number and is owed nothing', async ({ admin }) => {
  const voided = await accepted(voidInvoice(admin, await finalInvoice(admin)));

  expect(voided).toMatchObject({ status: 'void', number: 'INV-1', balance: 0 });
});

test('its entries can be billed again, under a new number', async ({ admin }) => {
  const { id, caseId, timeEntryIds } = await finalInvoice(admin);
  await voidInvoice(admin, { id });

  expect(await finalInvoice(admin, { caseId })).toMatchObject({ number: 'INV-2', timeEntryIds });
});

test('voiding again frees nothing that a later invoice bills', async ({ admin }) => {
  const { id, caseId } = await finalInvoice(admin);
  await voidInvoice(admin, { id });
  await finalInvoice(admin, { caseId });
  await accepted(voidInvoice(admin, { id }));

  expect((await accepted(admin.get(`/cases/${caseId}/unbilled`))).timeEntries).toEqual([]);
});

test('refuses to void a draft', async ({ admin }) => {
  expect((await voidInvoice(admin, await draftInvoice(admin))).status).toBe(409);
});

test('a paid invoice can be voided only once its payments are deleted', async ({ admin }) => {
  const invoice = await finalInvoice(admin);
  const payment = await pay(admin, invoice);
  expect((await voidInvoice(admin, invoice)).status).toBe(409);

  await admin.delete(`/payments/${payment.id}`);
  expect((await voidInvoice(admin, invoice)).status).toBe(200);
});

test('a void invoice cannot be finalized again', async ({ admin }) => {
  const invoice = await finalInvoice(admin);
  await voidInvoice(admin, invoice);

  expect((await admin.post(`/invoices/${invoice.id}/finalize`)).status).toBe(409);
});
