import { ClientRequest } from 'node:http';
import { createServer } from 'node:net';

import { listenOnLoopback } from '@feenote/dev/server/stand-ins/loopback';
import { finalInvoice, pay } from '@feenote/dev/testing/builders';
import { completeCheckout } from '@feenote/dev/testing/online-payments';
import { accepted } from '@feenote/dev/testing/people';
import { createMailer } from '@feenote/server/mail/mailer';
import { describe, expect, vi } from 'vitest';

import { amountsPaidIn, integrationOf as booksOf, withEachProvider } from './books-fixtures.ts';
import { test as serverTest } from './fixtures.ts';
import { integrationOf as stripeOf, test as stripeTest, waitMinutes } from './stripe-fixtures.ts';

describe('an invoice that met a dead mail server', () => {
  const test = serverTest.extend('sendings', async ({ server, admin }) => {
    const { id } = await finalInvoice(admin);
    await accepted(admin.post(`/invoices/${id}/send`, { to: 'ap@norvik.example' }));
    await runJobsWithDeadMail(server);
    return async () => (await accepted(admin.get(`/invoices/${id}`))).sendings;
  });

  test('says why it waits', async ({ sendings }) => {
    const reason = expect.stringContaining('The mail server has not taken it');

    expect(await sendings()).toMatchObject([{ status: 'waiting', reason }]);
  });

  test('goes out by itself later', async ({ server, sendings }) => {
    await waitMinutes(server, 1);

    expect(await sendings()).toMatchObject([{ status: 'sent' }]);
  });
});

describe('a check that Stripe left hanging', () => {
  const test = stripeTest;

  test.beforeEach(async ({ server, stripe, checkoutUrl }) => {
    await stripe.webhooks.setMode('drop');
    await completeCheckout(checkoutUrl);
    stripe.faults.cause('hang');
    const timeOuts = shortenRequestTimeOuts();
    await waitMinutes(server, 1).finally(() => timeOuts.mockRestore());
    stripe.faults.mend();
  });

  test('shows the cause', async ({ admin }) => {
    expect((await stripeOf(admin)).lastError).toContain('Stripe did not answer');
  });

  test('finds the payment by itself later', async ({ server, reread }) => {
    await waitMinutes(server, 15);

    expect((await reread()).status).toBe('paid');
  });
});

withEachProvider((test) => {
  describe('a payment that the books left hanging', () => {
    test.beforeEach(async ({ server, standIn, admin, invoice }) => {
      const usualFate = standIn.fate;
      await pay(admin, invoice, { amount: 5_000 });
      standIn.fate = () => 'hang';
      const timeOuts = shortenFetchTimeOuts();
      await waitMinutes(server, 1).finally(() => timeOuts.mockRestore());
      standIn.fate = usualFate;
    });

    test('shows the cause', async ({ admin }) => {
      expect((await booksOf(admin)).lastError).toContain('did not answer');
    });

    test('arrives by itself later, once', async ({ server, company }) => {
      await waitMinutes(server, 15);

      expect(amountsPaidIn(company)).toEqual([5_000]);
    });
  });
});

async function runJobsWithDeadMail({ parts, runJobs }) {
  const dead = createServer((socket) => socket.resetAndDestroy());
  const address = await listenOnLoopback(dead);
  const { mailer } = parts;
  parts.mailer = createMailer(`smtp://${address}`, 'mail@billing.example');
  await runJobs();
  parts.mailer = mailer;
  dead.close();
}

// These shorten only a time-out that is set, so a call without one would still hang the test.

function shortenRequestTimeOuts() {
  const { setTimeout } = ClientRequest.prototype;
  return vi
    .spyOn(ClientRequest.prototype, 'setTimeout')
    .mockImplementation(function (_wait, callback) {
      return setTimeout.call(this, 100, callback);
    });
}

function shortenFetchTimeOuts() {
  const timeout = AbortSignal.timeout.bind(AbortSignal);
  return vi.spyOn(AbortSignal, 'timeout').mockImplementation(() => timeout(100));
}
