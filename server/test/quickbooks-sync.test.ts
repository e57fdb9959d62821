import { connectBooks, consent } from '@feenote/dev/testing/accounting';
import { addClient, finalInvoice, pay } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { describe, expect } from 'vitest';

import { booksTest, PATH } from './books-fixtures.ts';

/** `company` is not connected yet, so that a test can change its settings first. */
const test = booksTest('quickbooks').extend('company', ({ standIn }) => {
  standIn.nextConsent = [standIn.addCompany()];
  return standIn.nextConsent[0];
});

async function sync(server, admin) {
  await accepted(admin.post(`${PATH}/sync`));
  await server.runJobs();
}

const standingOf = (admin, invoice) => accepted(admin.get(`/invoices/${invoice.id}/accounting`));

test('tax that QuickBooks drops flags the invoice and holds its payment', async ({
  server,
  admin,
  company,
}) => {
  await connectBooks(admin, 'quickbooks');
  company.changeSettings({ salesTax: 'off' });
  const invoice = await finalInvoice(admin, { total: 18_000, taxPct: 10 });
  await pay(admin, invoice, { amount: 5_000 });
  await sync(server, admin);
  expect(await standingOf(admin, invoice)).toMatchObject({ state: 'failed' });
  expect(company.invoices()).toMatchObject([{ total: 18_000, balance: 18_000 }]);
});

test('a taxed invoice goes through once tax is on and the set-up is saved again', async ({
  server,
  admin,
  company,
}) => {
  company.changeSettings({ salesTax: 'off' });
  await connectBooks(admin, 'quickbooks');
  const invoice = await finalInvoice(admin, { total: 18_000, taxPct: 10 });
  await sync(server, admin);
  const [problem] = (await standingOf(admin, invoice)).problems;

  company.changeSettings({ salesTax: 'automated' });
  await admin.post(`${PATH}/setup`, (await accepted(admin.get(`${PATH}/setup`))).values);
  await admin.post(`${PATH}/problems/${problem.id}`, { remedy: 'retry' });
  await sync(server, admin);
  expect(company.invoices()).toMatchObject([{ total: 19_800 }]);
});

describe('a company that applies credits by itself', () => {
  test('is warned of at set-up', async ({ admin, company }) => {
    company.changeSettings({ autoApplyCredit: true });
    await consent(admin, 'quickbooks');
    const { warnings } = await accepted(admin.get(`${PATH}/setup`));
    expect(warnings).toEqual([expect.stringContaining('Automatically apply credits')]);
  });

  test('has its credit listed, and never counted as cash', async ({ server, admin, company }) => {
    company.changeSettings({ autoApplyCredit: true });
    await connectBooks(admin, 'quickbooks');
    const { clientId } = await finalInvoice(admin);
    await sync(server, admin);
    company.addCreditMemo({ customerId: company.customers()[0].id, total: 5_000 });

    const invoice = await finalInvoice(admin, { clientId });
    await server.runJobs();
    await sync(server, admin);
    expect((await standingOf(admin, invoice)).problems).toMatchObject([{ amount: 5_000 }]);
    expect(await accepted(admin.get(`/invoices/${invoice.id}`))).toMatchObject({ balance: 19_800 });
  });
});

test('a new client is looked for by name, not in the whole list', async ({
  server,
  standIn,
  admin,
}) => {
  await connectBooks(admin, 'quickbooks');
  await addClient(admin, { name: 'Acme LLC' });

  await sync(server, admin);

  const reads = standIn.calls.filter(({ subject, isWrite }) => subject === 'customer' && !isWrite);
  expect(reads).toMatchObject([{ path: expect.stringContaining('Acme') }]);
});

test('an inactive item fails the invoice, and not its client', async ({
  server,
  admin,
  company,
}) => {
  await connectBooks(admin, 'quickbooks');
  for (const item of company.rows('Item')) item.Active = false;
  const invoice = await finalInvoice(admin);

  await sync(server, admin);

  expect((await standingOf(admin, invoice)).problems).toMatchObject([{ invoiceId: invoice.id }]);
});

test('a client with a vendor’s name gets its code added', async ({ server, admin, company }) => {
  company.addVendor('In re - Smith');
  await connectBooks(admin, 'quickbooks');
  const client = await addClient(admin, { name: 'In re: Smith', code: 'SMI' });
  await finalInvoice(admin, { clientId: client.id });
  await sync(server, admin);
  expect(company.customers()).toMatchObject([{ name: 'In re - Smith (SMI)' }]);
});

test('a taken number is noticed though the company allows duplicates', async ({
  server,
  admin,
  company,
}) => {
  company.changeSettings({ refusesDuplicateNumbers: false });
  const { number } = await finalInvoice(admin);
  company.addInvoice({ customerId: company.addCustomer({ name: 'Acme' }), number, total: 100 });
  await connectBooks(admin, 'quickbooks');
  await sync(server, admin);
  expect(company.invoices()).toMatchObject([{ total: 100 }]);
});

test('a lapsed subscription pauses the sync until it is renewed', async ({
  server,
  admin,
  company,
}) => {
  await connectBooks(admin, 'quickbooks');
  company.changeSettings({ isSubscribed: false });
  const invoice = await finalInvoice(admin);
  await server.runJobs();
  expect(await standingOf(admin, invoice)).toMatchObject({ state: 'waiting' });

  company.changeSettings({ isSubscribed: true });
  server.clock.advanceDays(1);
  await server.runJobs();
  expect(company.invoices()).toHaveLength(1);
});
