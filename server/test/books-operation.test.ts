import { setTimeout as sleep } from 'node:timers/promises';

import { addClient, finalInvoice, pay } from '@feenote/dev/testing/builders';
import { range } from 'es-toolkit';
import { expect, test as plainTest, vi } from 'vitest';

import { booksTest, PATH, statusOf, withEachProvider, wrapBooks } from './books-fixtures.ts';
import { waitMinutes } from './stripe-fixtures.ts';
import { offeredProviders } from '../src/accounting/providers/offered-providers.ts';

const addClients = (admin, count) =>
  Promise.all(range(count).map((index) => addClient(admin, { name: `Client ${index}` })));

async function callsOf(standIn, work) {
  const { length } = standIn.calls;
  await work();
  return standIn.calls.slice(length);
}

plainTest('only a provider with app credentials is offered', () => {
  const settings = { XERO_CLIENT_ID: 'id', XERO_CLIENT_SECRET: 'secret' };

  expect(Object.keys(offeredProviders(settings))).toEqual(['xero']);
});

const xeroTest = booksTest('xero');

// The wait is the server's own, so one provider is enough.
xeroTest(
  'Sync now answers while a call hangs',
  async ({ server, admin, provider, company, sync }) => {
    let release;
    wrapBooks(
      server,
      provider,
      'findInvoices',
      () => new Promise((resolve) => (release = resolve)),
    );
    await finalInvoice(admin);
    await sync();

    expect([(await statusOf(admin)).waitingCount, company.invoices()]).toEqual([2, []]);
    release([]);
  },
);

withEachProvider((test) => {
  const ticking = test.extend('serverOptions', () => ({ startsJobs: true }));

  ticking('an invoice reaches the books with nobody tapping', async ({ admin, company }) => {
    await finalInvoice(admin);

    await expect.poll(company.invoices, { timeout: 15_000 }).toHaveLength(1);
  });

  test('an invoice of a known client takes two calls', async ({
    server,
    standIn,
    admin,
    invoice,
  }) => {
    await finalInvoice(admin, { clientId: invoice.clientId });

    expect(await callsOf(standIn, server.runJobs)).toHaveLength(2);
  });

  test('no call is made while nothing is due', async ({ server, standIn, admin, invoice }) => {
    await admin.patch(`/clients/${invoice.clientId}`, { name: invoice.clientName });

    expect(await callsOf(standIn, () => waitMinutes(server, 4))).toEqual([]);
  });

  test('invoices and payments go in batches', async ({
    server,
    standIn,
    admin,
    company,
    invoice,
  }) => {
    const bill = async () => pay(admin, await finalInvoice(admin, { clientId: invoice.clientId }));
    await Promise.all(range(55).map(bill));

    expect(await callsOf(standIn, server.runJobs)).toHaveLength(6);
    expect(company.payments()).toHaveLength(55);
  });

  test('a long queue stays within the provider’s limits', async ({
    server,
    standIn,
    admin,
    provider,
    company,
  }) => {
    // Enough to pass QuickBooks' limit for a second, and Xero's for a minute.
    const { length } = await addClients(admin, provider === 'xero' ? 30 : 8);
    standIn.fate = () => 'pass';
    for (let minute = 0; minute < 3; minute++) await waitMinutes(server, 1);

    expect(company.customers()).toHaveLength(length);
    expect(standIn.calls.filter(({ status }) => status === 429)).toEqual([]);
  });

  test('a long queue leaves an admin the calls to disconnect', async ({
    server,
    admin,
    company,
  }) => {
    await addClients(admin, 30);
    await server.runJobs();
    await admin.delete(PATH);

    expect(company.isConnected()).toBe(false);
  });

  test('stopping the server does not wait for the queue', async ({
    server,
    admin,
    provider,
    company,
  }) => {
    const slowSearch = vi.fn(() => sleep(200, []));
    wrapBooks(server, provider, 'findCustomers', slowSearch);
    await addClients(admin, 20);
    const jobs = server.runJobs();
    await expect.poll(() => slowSearch, { timeout: 15_000 }).toHaveBeenCalled();
    await Promise.all([jobs, server.stopParts()]);

    expect(company.customers().length).toBeLessThan(20);
  });
});
