import { range } from 'es-toolkit';
import { expect } from 'vitest';

import { ourInvoice, ourPayment, test as baseTest } from './xero-fixtures.ts';
import { newId } from '../src/database/ids.ts';

const test = baseTest
  .extend('invoice', ({ send }) => send())
  .extend('pay', ({ books, mapping, invoice }) => async (fields) => {
    return (await books.createPayments([ourPayment(invoice, fields)], mapping, newId()))[0];
  });

async function paymentsOn(books, invoices) {
  return books.readPayments(await books.readInvoices(invoices.map(({ id }) => id)));
}

test('a payment reads back as it was sent', async ({ books, invoice, pay }) => {
  const payment = ourPayment(invoice, { amount: 1_005, reference: 'Check "12" & cash' });
  await pay(payment);
  expect(await paymentsOn(books, [invoice])).toMatchObject([payment]);
});

test('more than is owed is refused with a plain reason', async ({ invoice, pay }) => {
  expect((await pay({ amount: invoice.total + 1 })).message).toContain('more than is owed');
});

test('a deleted payment is not read as cash', async ({ books, invoice, pay }) => {
  const kept = await pay({ amount: 100 });
  await books.deletePayment((await pay({ amount: 200 })).id);
  expect(await paymentsOn(books, [invoice])).toEqual([kept]);
});

test('a payment that is already gone counts as deleted', async ({ books, company, pay }) => {
  const { id } = await pay();
  company.deletePayment(id);
  await expect(books.deletePayment(id)).resolves.toBeUndefined();
  await expect(books.deletePayment(newId())).resolves.toBeUndefined();
});

test('only what changed since is listed', async ({ books, company, clock, invoice, pay }) => {
  const [{ id }] = [await pay({ amount: 100 }), await pay({ amount: 200 })];
  clock.advanceDays(0.01);
  const since = clock.now();
  company.deletePayment(id);
  const changes = await books.listChanges(since, clock.now());
  expect(changes).toEqual({ invoiceIds: [invoice.id], paymentIds: [id] });
});

test('many records are read in short queries', async ({ books, mapping, customerId, xero }) => {
  const ours = range(120).map(() => ourInvoice({ customerId }));
  const invoices = await books.createInvoices(ours, mapping, newId());
  const payments = invoices.map((invoice) => ourPayment(invoice));
  await books.createPayments(payments, mapping, newId());

  expect(await paymentsOn(books, invoices)).toHaveLength(120);
  const lengths = xero.calls.map(({ path }) => new URL(path, xero.url).search.length);
  expect(Math.max(...lengths)).toBeLessThan(2_000);
});
