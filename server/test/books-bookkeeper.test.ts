import { failRefund, setDispute } from '@feenote/dev/server/stand-ins/stripe/charges';
import { pay } from '@feenote/dev/testing/builders';
import { connectStripe, payOnline } from '@feenote/dev/testing/online-payments';
import { expect } from 'vitest';

import {
  amountsPaidIn,
  enterCheck,
  problemsOf,
  saying,
  statusOf,
  withEachProvider,
} from './books-fixtures.ts';
import { refund, syncNow as syncStripe } from './stripe-fixtures.ts';

const listed = (title, amount) => ({ kind: 'bookkeeper', title: saying(title), amount });

withEachProvider((booksTest) => {
  const test = booksTest
    .extend('cardPayment', async ({ admin, invoice }) => {
      await connectStripe(admin);
      return payOnline(admin, invoice);
    })
    .extend('checkId', async ({ admin, company, invoice, sync }) => {
      const checkId = enterCheck(company, invoice, { amount: 5_000 });
      await pay(admin, invoice);
      await sync();
      return checkId;
    });

  test('a refund is listed with its amount, and the receipt stays', async ({
    admin,
    company,
    cardPayment,
    sync,
  }) => {
    await refund(admin, cardPayment, { amount: 5_000 });
    await sync();

    expect(await problemsOf(admin)).toMatchObject([listed('Refund', 5_000)]);
    expect([amountsPaidIn(company), (await statusOf(admin)).failedCount]).toEqual([[19_800], 0]);
  });

  test('what is ticked off does not come back', async ({ admin, cardPayment, sync, answer }) => {
    await refund(admin, cardPayment);
    await sync();
    await answer('done');

    expect(await problemsOf(admin)).toEqual([]);
  });

  test('a test payment leaves the books when the server goes live', async ({
    server,
    company,
    cardPayment,
  }) => {
    await server.runJobs();
    const inTestMode = amountsPaidIn(company);

    server.parts.stripe.testMode = false;
    await server.runJobs();

    expect([inTestMode, amountsPaidIn(company)]).toEqual([[cardPayment.amount], []]);
  });

  test('a lost dispute is listed', async ({ server, admin, cardPayment, sync }) => {
    setDispute(server.stripe, cardPayment.providerId, 'lost');
    await syncStripe(admin);
    await sync();

    expect(await problemsOf(admin)).toMatchObject([listed('Chargeback', 19_800)]);
  });

  test('a refund that fails after it was ticked off is listed again', async ({
    server,
    admin,
    cardPayment,
    sync,
    answer,
  }) => {
    await refund(admin, cardPayment, { amount: 5_000 });
    await sync();
    await answer('done');
    failRefund(server.stripe, server.stripe.state.refunds[0]);
    await syncStripe(admin);
    await sync();

    expect(await problemsOf(admin)).toMatchObject([listed('Money returned', 5_000)]);
  });

  test('only what fits is sent, and the excess is listed', async ({ admin, company, checkId }) => {
    expect(company.payments()).toMatchObject([{ id: checkId }, { applied: [{ amount: 14_800 }] }]);
    expect(await problemsOf(admin)).toMatchObject([listed('Excess', 5_000)]);
  });

  test('the rest is sent once there is room', async ({ admin, company, checkId, sync }) => {
    company.deletePayment(checkId);
    await sync();

    expect([amountsPaidIn(company), await problemsOf(admin)]).toEqual([[14_800, 5_000], []]);
  });

  test('an excess that was ticked off is never sent', async ({
    company,
    checkId,
    sync,
    answer,
  }) => {
    await answer('done');
    company.deletePayment(checkId);
    await sync();

    expect(amountsPaidIn(company)).toEqual([14_800]);
  });
});
