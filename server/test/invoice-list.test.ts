import { draftInvoice, finalInvoice, pay, today } from '@feenote/dev/testing/builders';
import { accepted, signIn } from '@feenote/dev/testing/people';
import { plusDays } from '@feenote/domain/days';
import { expect } from 'vitest';

import { test } from './fixtures.ts';

const list = async (admin, params) => (await accepted(admin.get('/invoices', { params }))).items;

test.for([
  ['draft', ['draft']],
  ['paid', ['paid']],
  ['unpaid', ['partially_paid', 'final']],
  ['excess', []],
])('the %s filter lists %j', async ([status, statuses], { admin }) => {
  await draftInvoice(admin);
  await finalInvoice(admin);
  await pay(admin, await finalInvoice(admin), { amount: 100 });
  await pay(admin, await finalInvoice(admin));

  expect((await list(admin, { status })).map((invoice) => invoice.status)).toEqual(statuses);
});

test.for(['clientId', 'caseId'])('filters by %s', async (field, { admin }) => {
  const invoice = await finalInvoice(admin);
  await finalInvoice(admin);

  expect(await list(admin, { [field]: invoice[field] })).toMatchObject([{ id: invoice.id }]);
});

test('counts the days that an invoice is overdue', async ({ server, admin }) => {
  await finalInvoice(admin, { dueDate: today() });
  server.clock.advanceDays(3);

  expect(await list(await signIn(server.url, admin))).toMatchObject([{ daysOverdue: 3 }]);
});

test('what is due today is outstanding, and not yet overdue', async ({ server, admin }) => {
  await finalInvoice(admin, { total: 10_000, dueDate: plusDays(today(), 1) });
  await finalInvoice(admin, { total: 5_000, dueDate: today() });
  server.clock.advanceDays(1);
  const nextDay = await signIn(server.url, admin);

  expect(await accepted(nextDay.get('/receivables'))).toMatchObject({
    outstanding: 15_000,
    overdue: 5_000,
  });
});
