import { pay, today } from '@feenote/dev/testing/builders';
import { plusDays } from '@feenote/domain/days';
import { expect } from 'vitest';

import {
  amountsPaidIn,
  enterCheck,
  onNextWrite,
  problemsOf,
  reread,
  saying,
  withEachProvider,
} from './books-fixtures.ts';

async function payThenDeleteThere({ admin, company, invoice, sync }) {
  await pay(admin, invoice, { reference: '1042' });
  await sync();
  company.deletePayment(company.payments()[0].id);
  await sync();
}

withEachProvider((test) => {
  test('a payment is applied to its invoice', async ({ server, admin, company, invoice }) => {
    await pay(admin, invoice, { amount: 5_000, reference: '1042' });
    await server.runJobs();

    expect(company.payments()).toMatchObject([
      {
        date: today(),
        reference: saying('1042'),
        applied: [{ invoiceId: invoice.accountingRef, amount: 5_000 }],
      },
    ]);
  });
});

withEachProvider((test) => {
  test('our own payment is never imported back', async ({ admin, invoice, sync }) => {
    const { id } = await pay(admin, invoice, { amount: 5_000 });
    await sync();
    await sync();

    expect((await reread(admin, invoice)).payments).toMatchObject([{ id }]);
  });

  test('a deleted payment makes room for the next', async ({ admin, company, invoice, sync }) => {
    const { id } = await pay(admin, invoice);
    await sync();
    await admin.delete(`/payments/${id}`);
    await pay(admin, invoice, { amount: 19_000 });
    await sync();

    expect(amountsPaidIn(company)).toEqual([19_000]);
  });

  test('an invoice is voided after its payment is deleted', async ({
    admin,
    company,
    invoice,
    sync,
  }) => {
    const { id } = await pay(admin, invoice);
    await sync();
    await admin.delete(`/payments/${id}`);
    await admin.post(`/invoices/${invoice.id}/void`);
    await sync();

    expect([company.invoices()[0].isVoid, company.payments()]).toEqual([true, []]);
  });

  test('one that is deleted after its reply was lost leaves the books too', async ({
    standIn,
    admin,
    company,
    invoice,
    sync,
  }) => {
    const { id } = await pay(admin, invoice);
    onNextWrite(standIn, 'payment', 'loseReply');
    await sync();
    await admin.delete(`/payments/${id}`);
    await sync();

    expect([company.payments(), (await reread(admin, invoice)).payments]).toEqual([[], []]);
  });

  test('one in a closed period is held, with the reason', async ({
    admin,
    company,
    invoice,
    sync,
  }) => {
    company.closeThrough(today());
    await pay(admin, invoice);
    await sync();

    expect(await problemsOf(admin)).toMatchObject([{ amount: 19_800, reason: saying('closed') }]);
  });

  test('a deletion that the books refuse is flagged', async ({ admin, company, invoice, sync }) => {
    const { id } = await pay(admin, invoice);
    await sync();
    company.closeThrough(today());
    await admin.delete(`/payments/${id}`);
    await sync();

    expect(await problemsOf(admin)).toMatchObject([{ reason: saying('could not be deleted') }]);
  });

  test.for([19_800, 5_000])(
    'one check of %d, entered on both sides, counts once',
    async (amount, { admin, company, invoice, sync }) => {
      enterCheck(company, invoice, { amount, reference: 'No. 7' });
      await pay(admin, invoice, { amount, reference: 'no. 7' });
      await sync();

      expect([amountsPaidIn(company), (await reread(admin, invoice)).paid]).toEqual([
        [amount],
        amount,
      ]);
      expect(await problemsOf(admin)).toEqual([]);
    },
  );

  test('deleting our copy of a check leaves the bookkeeper’s', async ({
    admin,
    company,
    invoice,
    sync,
  }) => {
    enterCheck(company, invoice);
    const { id } = await pay(admin, invoice, { reference: '1042' });
    await sync();
    await admin.delete(`/payments/${id}`);
    await sync();

    expect((await reread(admin, invoice)).payments).toMatchObject([{ origin: 'books' }]);
  });

  const inDoubt = test.extend('doubted', async ({ admin, company, invoice, sync }) => {
    enterCheck(company, invoice, { amount: 5_000, date: plusDays(today(), 1) });
    await pay(admin, invoice, { amount: 5_000 });
    await sync();
    return invoice;
  });

  inDoubt(
    'a doubtful match is asked about, and neither side is copied',
    async ({ admin, company, doubted }) => {
      expect(await problemsOf(admin)).toMatchObject([{ remedies: ['same', 'different'] }]);
      expect([amountsPaidIn(company), (await reread(admin, doubted)).paid]).toEqual([
        [5_000],
        5_000,
      ]);
    },
  );

  inDoubt.for([
    ['same', 14_800],
    ['different', 9_800],
  ])(
    'after the answer “%s”, both sides are owed %d',
    async ([remedy, balance], { admin, company, doubted, answer }) => {
      await answer(remedy);

      expect([...company.invoices(), await reread(admin, doubted)]).toMatchObject([
        { balance },
        { balance },
      ]);
      expect(await problemsOf(admin)).toEqual([]);
    },
  );

  test('one deleted in the books is flagged, and not sent again unasked', async ({
    admin,
    company,
    invoice,
    sync,
  }) => {
    await payThenDeleteThere({ admin, company, invoice, sync });

    expect(await problemsOf(admin)).toMatchObject([{ remedies: ['sendAgain', 'done'] }]);
    expect(company.payments()).toEqual([]);
  });

  test('sending it again makes a new payment', async ({
    admin,
    company,
    invoice,
    sync,
    answer,
  }) => {
    await payThenDeleteThere({ admin, company, invoice, sync });
    await answer('sendAgain');

    expect([amountsPaidIn(company), await problemsOf(admin)]).toEqual([[19_800], []]);
  });

  test('one that the bookkeeper enters anew counts once', async ({
    admin,
    company,
    invoice,
    sync,
  }) => {
    await payThenDeleteThere({ admin, company, invoice, sync });
    enterCheck(company, invoice);
    await sync();

    expect([(await reread(admin, invoice)).paid, await problemsOf(admin)]).toEqual([19_800, []]);
  });
});
