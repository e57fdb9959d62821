import { finalInvoice, pay } from '@feenote/dev/testing/builders';
import { connectStripe, payOnline } from '@feenote/dev/testing/online-payments';
import { signIn } from '@feenote/dev/testing/people';
import { range } from 'es-toolkit';
import { expect } from 'vitest';

import {
  amountsPaidIn,
  inBooks,
  integrationOf,
  onNextWrite,
  PATH,
  problemsOf,
  statusOf,
  withEachProvider,
  wrapBooks,
} from './books-fixtures.ts';
import { waitMinutes } from './stripe-fixtures.ts';
import { temporaryDataFolder } from './temporary-folder.ts';
import { BooksError } from '../src/accounting/providers/books-error.ts';

withEachProvider((test) => {
  const onDisk = test.extend('serverOptions', () => ({ dataFolder: temporaryDataFolder() }));

  onDisk(
    'a lost reply, a restart, two days and two taps make one invoice',
    async ({ server, serverOptions, standIn, admin, provider, company, sync }) => {
      const invoice = await finalInvoice(admin);
      onNextWrite(standIn, 'invoice', 'loseReply');
      await sync();
      await server.restart(serverOptions);
      server.clock.advanceDays(2);
      const signedIn = await signIn(server.url, admin);
      await Promise.all(range(2).map(() => signedIn.post(`${PATH}/sync`)));

      expect(server.books[provider].companies()[0].invoices()).toEqual(company.invoices());
      expect((await inBooks(signedIn, invoice)).state).toBe('synced');
    },
  );

  test.for(['loseReply', 'fail', 'throttle'])(
    'a payment that meets “%s” arrives once',
    async (fate, { server, standIn, admin, company, invoice }) => {
      await pay(admin, invoice, { amount: 5_000 });
      onNextWrite(standIn, 'payment', fate);
      await server.runJobs();
      await waitMinutes(server, 10);

      expect(amountsPaidIn(company)).toEqual([5_000]);
      expect(await integrationOf(admin)).toMatchObject({ status: 'connected', lastError: null });
    },
  );

  test('a retry repeats its request under the same id, whatever was queued since', async ({
    standIn,
    server,
    admin,
    provider,
    company,
    sync,
  }) => {
    const requestIds = [];
    wrapBooks(server, provider, 'createInvoices', (create, invoices, mapping, requestId) => {
      requestIds.push(requestId);
      return create(invoices, mapping, requestId);
    });
    onNextWrite(standIn, 'invoice', 'fail');
    for (let round = 0; round < 2; round++) {
      await finalInvoice(admin);
      await sync();
    }

    expect(requestIds.map((id) => requestIds.indexOf(id))).toEqual([0, 0, 2]);
    expect(company.invoices()).toHaveLength(2);
  });

  test('a payment made while its invoice is being sent follows it', async ({
    server,
    admin,
    provider,
    company,
  }) => {
    const invoice = await finalInvoice(admin);
    await pay(admin, invoice, { amount: 100 });
    wrapBooks(server, provider, 'createPayments', async (create, payments, ...rest) => {
      if (payments[0].amount === 100) await pay(admin, invoice, { amount: 200 });
      return create(payments, ...rest);
    });
    await server.runJobs();

    expect(amountsPaidIn(company)).toEqual([100, 200]);
  });

  test('a portal payment waits out a 429, with its next attempt shown', async ({
    server,
    standIn,
    admin,
    company,
    invoice,
  }) => {
    onNextWrite(standIn, 'payment', 'throttle');
    await connectStripe(admin);
    await payOnline(admin, invoice);
    await server.runJobs();
    const { nextAttemptAt, failedCount } = await statusOf(admin);
    expect([(await inBooks(admin, invoice)).state, failedCount]).toEqual(['waiting', 0]);
    server.clock.moveTo(new Date(nextAttemptAt));
    await server.runJobs();

    expect(amountsPaidIn(company)).toEqual([19_800]);
  });

  test('Sync now does not cut short a pause that was asked for', async ({
    standIn,
    admin,
    invoice,
    sync,
  }) => {
    await pay(admin, invoice);
    onNextWrite(standIn, 'payment', 'throttle');
    await sync();
    await sync();

    expect(standIn.calls.at(-1).status).toBe(429);
  });

  test('an outage shows as the last error, and fails no record', async ({
    standIn,
    admin,
    invoice,
    sync,
  }) => {
    await pay(admin, invoice);
    standIn.fate = () => 'fail';

    expect((await sync()).lastError).toContain('having trouble');
    expect(await statusOf(admin)).toMatchObject({
      step: 'syncing',
      waitingCount: 1,
      failedCount: 0,
      nextAttemptAt: expect.any(String),
    });
  });

  test('an outage is asked less and less often', async ({ server, standIn, admin, invoice }) => {
    await pay(admin, invoice);
    standIn.fate = () => 'fail';
    for (let tick = 0; tick < 120; tick++) await waitMinutes(server, 1 / 60);

    expect(standIn.calls.filter(({ status }) => status >= 500).length).toBeLessThan(10);
  });

  test.for(['later', 'person'])(
    'an invoice that fails its whole call (%s) holds up no other',
    async (needs, { server, admin, provider, company }) => {
      wrapBooks(server, provider, 'createInvoices', (create, invoices, ...rest) => {
        if (invoices.some(({ number }) => number === 'INV-1')) throw new BooksError(needs, 'Bad.');
        return create(invoices, ...rest);
      });
      const { clientId } = await finalInvoice(admin);
      await finalInvoice(admin, { clientId });
      for (let tick = 0; tick < 60; tick++) await waitMinutes(server, 1 / 60);

      expect(company.invoices()).toMatchObject([{ number: 'INV-2' }]);
      expect((await problemsOf(admin))[0]?.reason ?? (await integrationOf(admin)).lastError).toBe(
        'Bad.',
      );
    },
  );
});
