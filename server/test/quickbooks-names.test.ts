import { range } from 'es-toolkit';
import { v7 as newId } from 'uuid';
import { expect } from 'vitest';

import { ourCustomer, ourLine, sendInvoice, setUp, test } from './quickbooks-fixtures.ts';

const create = (books, fields) => books.createCustomer(ourCustomer(fields), newId());

test.for([
  ["O'Brien & Sons", "O'Brien & Sons"],
  ['O’Neil – 100% Trust', 'O’Neil – 100% Trust'],
  ['In re: Smith', 'In re - Smith'],
])('%s is found again as %s', async ([name, spelling], { books }) => {
  await create(books, { name });
  expect(await books.findCustomers(ourCustomer({ name }))).toMatchObject([{ name: spelling }]);
});

test('a customer is found by its marker, also past the first page', async ({ books, company }) => {
  for (const number of range(1_000)) company.addCustomer({ name: `Other ${number}` });
  const { id, marker } = await create(books);
  expect(await books.findMarkedCustomer(marker)).toMatchObject({ id });
});

test('a name that only a wildcard fits is no match', async ({ books, company }) => {
  company.addCustomer({ name: 'Möller' });

  expect(await books.findCustomers(ourCustomer({ name: 'Müller' }))).toEqual([]);
});

test('a vendor’s name is reported as taken', async ({ books, company }) => {
  company.addVendor('ACME LLC');
  const refusal = { needs: 'person', details: { isTaken: true } };
  await expect(create(books, { name: 'Acme LLC' })).rejects.toMatchObject(refusal);
});

test('a long name keeps the code at its end', async ({ books }) => {
  const { name } = await create(books, { name: `${'Long '.repeat(39)}(NOR)` });
  expect(name).toMatch(/^Long .+….+\(NOR\)$/);
});

test('a phone number that is too long is left out', async ({ books, company }) => {
  await create(books, { phone: '+1 (212) 555-0100 extension 4411' });
  expect(company.rows('Customer')[0]).not.toHaveProperty('PrimaryPhone');
});

test('an update keeps what only the bookkeeper filled in', async ({ books, company }) => {
  const id = company.addCustomer({ name: 'Acme', email: 'ap@acme.example' });
  await books.updateCustomer(id, ourCustomer({ name: 'Acme LLC' }));
  expect(company.customers()).toEqual([{ id, name: 'Acme LLC', email: 'ap@acme.example' }]);
});

test('an invoice for an inactive customer says so', async ({ books, company }) => {
  const customerId = company.addCustomer({ name: 'Acme' });
  company.archiveCustomer(customerId);
  expect((await sendInvoice(books, { customerId })).message).toContain('inactive');
});

test.for(["O'B-0001", 'W\\H+0001', 'W’H–0001'])(
  'the invoice number %s is found again',
  async (number, { books }) => {
    await sendInvoice(books, { number });
    expect(await books.findInvoices([number, 'INV-0002'])).toMatchObject([{ number }]);
  },
);

test('the longest description is shortened to fit', async ({ books }) => {
  const lines = [ourLine(100, { description: 'a'.repeat(5_000) })];
  expect(await sendInvoice(books, { lines })).toMatchObject({ state: 'live' });
});

test('repeating the set-up makes no more items', async ({ books }) => {
  expect(await setUp(books)).toEqual(await setUp(books));
});

test('another fees account gets an item of its own', async ({ books, company }) => {
  const { id } = (await books.readChoices()).incomeAccounts[2];
  await setUp(books);
  await setUp(books, { feesAccountId: id });
  expect(company.rows('Item')).toMatchObject([{}, {}, { IncomeAccountRef: { value: id } }]);
});
