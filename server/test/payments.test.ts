import { draftInvoice, finalInvoice, pay, paymentBody } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { v7 as newId } from 'uuid';
import { expect } from 'vitest';

import { test } from './fixtures.ts';

const reread = (admin, invoice) => accepted(admin.get(`/invoices/${invoice.id}`));

test('a part payment leaves the invoice partially paid', async ({ admin }) => {
  const invoice = await finalInvoice(admin, { total: 19_800 });
  await pay(admin, invoice, { amount: 10_000 });

  expect(await reread(admin, invoice)).toMatchObject({ status: 'partially_paid', balance: 9_800 });
});

test('payments that add up to the total make the invoice paid', async ({ admin }) => {
  const invoice = await finalInvoice(admin, { total: 9_989 });
  await pay(admin, invoice, { amount: 1_999 });
  await pay(admin, invoice, { amount: 7_990 });

  expect(await reread(admin, invoice)).toMatchObject({ status: 'paid', balance: 0 });
});

test('refuses a payment above the balance', async ({ admin }) => {
  const invoice = await finalInvoice(admin, { total: 9_800 });
  const reply = await admin.post(
    `/invoices/${invoice.id}/payments`,
    paymentBody({ amount: 9_801 }),
  );

  expect(reply.status).toBe(422);
  expect(reply.data.fields).toEqual({ amount: 'That is more than the balance of $98.00.' });
});

test.for([0, -100, 99.5])('refuses an amount of %d', async (amount, { admin }) => {
  const invoice = await finalInvoice(admin);
  const reply = await admin.post(`/invoices/${invoice.id}/payments`, paymentBody({ amount }));

  expect(reply.status).toBe(400);
});

test('a payment sent twice counts once', async ({ admin }) => {
  const invoice = await finalInvoice(admin, { total: 19_800 });
  const payment = { id: newId(), amount: 5_000 };
  await Promise.all([pay(admin, invoice, payment), pay(admin, invoice, payment)]);

  expect((await reread(admin, invoice)).paid).toBe(5_000);
});

test('repeating the payment that settled an invoice returns it', async ({ admin }) => {
  const invoice = await finalInvoice(admin);
  const first = await pay(admin, invoice);

  expect(await pay(admin, invoice, { id: first.id })).toEqual(first);
});

test('refuses a payment on a draft', async ({ admin }) => {
  const draft = await draftInvoice(admin);
  const reply = await admin.post(`/invoices/${draft.id}/payments`, paymentBody({ amount: 100 }));

  expect(reply.status).toBe(409);
});

test('refuses a payment on a void invoice', async ({ admin }) => {
  const invoice = await finalInvoice(admin);
  await admin.post(`/invoices/${invoice.id}/void`);
  const reply = await admin.post(`/invoices/${invoice.id}/payments`, paymentBody({ amount: 100 }));

  expect(reply.status).toBe(409);
});

test('deleting its only payment makes an invoice final again', async ({ admin }) => {
  const invoice = await finalInvoice(admin, { total: 19_800 });
  const payment = await pay(admin, invoice);
  await admin.delete(`/payments/${payment.id}`);

  expect(await reread(admin, invoice)).toMatchObject({ status: 'final', balance: 19_800 });
});

test('flags money that was paid on a void invoice', async ({ admin }) => {
  const invoice = await finalInvoice(admin, { total: 19_800 });
  await pay(admin, invoice, { amount: 10_000 });
  await admin.post(`/invoices/${invoice.id}/void`);

  expect(await accepted(admin.get('/receivables'))).toMatchObject({
    outstanding: 0,
    excess: 10_000,
  });
});

test('deleting the payment on a void invoice clears its flag', async ({ admin }) => {
  const invoice = await finalInvoice(admin, { total: 19_800 });
  const payment = await pay(admin, invoice, { amount: 10_000 });
  await admin.post(`/invoices/${invoice.id}/void`);
  await admin.delete(`/payments/${payment.id}`);

  expect(await reread(admin, invoice)).toMatchObject({ status: 'void', excess: 0 });
});

test('lists payments with the latest date first', async ({ admin }) => {
  const invoice = await finalInvoice(admin);
  await pay(admin, invoice, { amount: 100, date: '2027-01-05' });
  await pay(admin, invoice, { amount: 100, date: '2027-01-02' });

  const { items } = await accepted(admin.get('/payments'));
  expect(items.map((payment) => payment.date)).toEqual(['2027-01-05', '2027-01-02']);
});
