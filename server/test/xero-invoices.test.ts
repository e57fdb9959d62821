import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';

import { DAY, ourInvoice, ourLine, ourPayment, test } from './xero-fixtures.ts';
import { newId } from '../src/database/ids.ts';

async function linesInXero(api, invoice) {
  return (await api.get(`/Invoices/${invoice.id}`)).data.Invoices[0].LineItems;
}

test('fees and expenses go to their own accounts, with their dates', async ({ send, api }) => {
  const time = ourLine(30_000, { quantity: 1.5, unitPrice: 20_000 });
  const expense = ourLine(4_500, { kind: 'expense', description: 'Filing fee' });
  expect(await linesInXero(api, await send({ lines: [time, expense] }))).toMatchObject([
    { Description: `${DAY} Draft brief`, Quantity: 1.5, UnitAmount: 200, AccountCode: '400' },
    { Description: `${DAY} Filing fee`, LineAmount: 45, AccountCode: '410' },
  ]);
});

test('a description too long for Xero is cut between characters', async ({ send, api }) => {
  const invoice = await send({ lines: [ourLine(100, { description: `a${'📎'.repeat(2_400)}` })] });
  expect((await linesInXero(api, invoice))[0].Description).toMatch(/📎…$/u);
});

test("someone else's invoice of our number is untouched", async ({ send, company, customerId }) => {
  const id = company.addInvoice({ customerId, number: 'INV-0007', total: 5_000 });
  expect(await send({ number: 'INV-0007' })).toMatchObject({ details: { isTaken: true } });
  expect(company.invoices()).toMatchObject([{ id, total: 5_000 }]);
});

test.for(['INV-7', 'A&B+7', 'Lee, "Bob" 7'])(
  'the invoice %s is found by number',
  async (number, { books, send }) => {
    const marker = newId();
    await send({ number, marker });
    expect(await books.findInvoices([number])).toMatchObject([{ number, marker }]);
  },
);

test("a supplier's bill of our number is no clash", async ({ books, api }) => {
  const bill = { Type: 'ACCPAY', Contact: { Name: 'Printer' }, InvoiceNumber: 'INV-7' };
  const { status } = await api.put('/Invoices', { ...bill, LineItems: [{ Description: 'Ink' }] });
  expect(status).toBe(200);
  expect(await books.findInvoices(['INV-7'])).toEqual([]);
});

test('one refusal in a batch spares the rest', async ({ books, mapping, company, customerId }) => {
  company.closeThrough('2026-12-31');
  const invoices = [DAY, '2026-12-31', DAY].map((issueDate) =>
    ourInvoice({ customerId, issueDate }),
  );
  expect(await books.createInvoices(invoices, mapping, 'request')).toMatchObject([
    { number: invoices[0].number },
    { needs: 'person', message: expect.stringContaining('lock date') },
    { number: invoices[2].number },
  ]);
});

test('an archived contact is named as the cause', async ({ send, api, customerId }) => {
  await api.post(`/Contacts/${customerId}`, { ContactStatus: 'ARCHIVED' });
  expect((await send()).message).toContain('Restore the contact');
});

test('an archived account points to the set-up', async ({ send, mapping }) => {
  mapping.accountCodes.fee = '420';
  expect((await send()).message).toContain('set-up');
});

test('an invoice that Xero does not have reads as deleted', async ({ books, send }) => {
  const invoices = await books.readInvoices([newId(), (await send()).id]);
  expect(invoices.map(({ state }) => state)).toEqual(['deleted', 'live']);
});

test('a void is refused while a payment is applied', async ({ books, mapping, send }) => {
  const invoice = await send();
  await books.createPayments([ourPayment(invoice, { amount: 100 })], mapping, 'request');
  await expect(books.voidInvoice(invoice.id)).rejects.toThrow('payment or credit applied');
});

test('changes are listed past the first page', async ({ books, company, customerId, clock }) => {
  const since = clock.now();
  for (const each of range(1_001)) company.addInvoice({ customerId, number: `${each}`, total: 1 });
  expect((await books.listChanges(since, clock.now())).invoiceIds).toHaveLength(1_001);
});

describe('in yen', () => {
  test.override('currency', () => 'JPY');

  test('amounts are not divided by a hundred', async ({ send, api }) => {
    const invoice = await send({ amounts: [5_833], taxPct: 10 });
    expect(invoice.total).toBe(6_416);
    expect(await linesInXero(api, invoice)).toMatchObject([{ UnitAmount: 5_833, TaxAmount: 583 }]);
  });
});
