import { finalInvoice, pay } from '@feenote/dev/testing/builders';
import { connectStripe, payOnline } from '@feenote/dev/testing/online-payments';
import { accepted, signIn } from '@feenote/dev/testing/people';
import { expect } from 'vitest';

import {
  amountsPaidIn,
  enterCheck,
  inBooks,
  problemsOf,
  reread,
  saying,
  withEachProvider,
  wrapBooks,
} from './books-fixtures.ts';
import { waitMinutes } from './stripe-fixtures.ts';

async function payTwoWithOneCheck({ admin, company, invoice, sync }) {
  const { id } = await finalInvoice(admin, { clientId: invoice.clientId, total: 10_200 });
  await sync();
  const invoices = [invoice, await reread(admin, { id })];
  const applied = invoices.map(({ accountingRef, total }) => ({
    invoiceId: accountingRef,
    amount: total,
  }));
  const checkId = enterCheck(company, invoice, { applied });
  await sync();
  return checkId;
}

async function statusesOf(admin) {
  return (await accepted(admin.get('/invoices'))).items.map(({ status }) => status);
}

/** Books that drop an invoice's tax without a word. */
function dropTax(create, invoices, ...rest) {
  const untaxed = invoices.map((invoice) => ({ ...invoice, taxPct: 0, tax: 0 }));
  return create(untaxed, ...rest);
}

withEachProvider((test) => {
  test('a check entered in the books arrives with nobody tapping', async ({
    server,
    admin,
    company,
    invoice,
  }) => {
    enterCheck(company, invoice);
    await waitMinutes(server, 15);

    expect(await reread(admin, invoice)).toMatchObject({
      status: 'paid',
      payments: [{ origin: 'books', amount: 19_800, reference: '1042' }],
    });
  });

  test('it is imported once, and cannot be deleted here', async ({
    admin,
    company,
    invoice,
    sync,
  }) => {
    enterCheck(company, invoice, { amount: 5_000 });
    await sync();
    const { payments } = await reread(admin, invoice);
    await sync();

    expect((await admin.delete(`/payments/${payments[0].id}`)).status).toBe(409);
    expect((await reread(admin, invoice)).payments).toEqual(payments);
  });

  test('it is found after weeks without a pull', async ({ server, admin, company, invoice }) => {
    enterCheck(company, invoice);
    await waitMinutes(server, 45 * 24 * 60);

    expect(await statusesOf(await signIn(server.url, admin))).toEqual(['paid']);
  });

  test('one check pays two invoices', async ({ admin, company, invoice, sync }) => {
    await payTwoWithOneCheck({ admin, company, invoice, sync });

    expect(await statusesOf(admin)).toEqual(['paid', 'paid']);
  });

  test('deleting that check reopens both', async ({ admin, company, invoice, sync }) => {
    company.deletePayment(await payTwoWithOneCheck({ admin, company, invoice, sync }));
    await sync();

    expect(await statusesOf(admin)).toEqual(['final', 'final']);
  });

  test('an invoice voided in the books is flagged, not paid', async ({
    admin,
    company,
    invoice,
    sync,
  }) => {
    company.voidInvoice(invoice.accountingRef);
    await sync();

    expect(await problemsOf(admin)).toMatchObject([{ reason: saying('was voided') }]);
    expect(await statusesOf(admin)).toEqual(['final']);
  });

  test('voiding it here too ends the flag', async ({ admin, company, invoice, sync }) => {
    company.voidInvoice(invoice.accountingRef);
    await sync();
    await admin.post(`/invoices/${invoice.id}/void`);
    await sync();

    expect(await problemsOf(admin)).toEqual([]);
  });

  test('a portal payment waits for an invoice that the books deleted', async ({
    admin,
    company,
    invoice,
    sync,
    answer,
  }) => {
    company.deleteInvoice(invoice.accountingRef);
    await connectStripe(admin);
    await payOnline(admin, invoice);
    await sync();
    expect([company.invoices(), await statusesOf(admin)]).toEqual([[], ['paid']]);
    await answer('sendAgain');

    expect(company.invoices()).toMatchObject([{ number: invoice.number, balance: 0 }]);
  });

  test('a credit is shown, and never counted as cash', async ({
    admin,
    company,
    invoice,
    sync,
  }) => {
    company.creditInvoice(invoice.accountingRef, 5_000);
    await sync();

    expect(await inBooks(admin, invoice)).toMatchObject({
      state: 'synced',
      problems: [{ kind: 'bookkeeper', title: saying('Credit'), amount: 5_000 }],
    });
    expect((await reread(admin, invoice)).paid).toBe(0);
  });

  test('a total that comes back different is flagged, and holds its payments', async ({
    server,
    admin,
    provider,
    company,
    sync,
  }) => {
    wrapBooks(server, provider, 'createInvoices', dropTax);
    await pay(admin, await finalInvoice(admin, { total: 18_000, taxPct: 10 }));
    await sync();
    await sync();

    expect(await problemsOf(admin)).toMatchObject([
      { kind: 'failed', reason: saying(/180.00.*198.00/) },
    ]);
    expect([company.invoices().length, company.payments()]).toEqual([1, []]);
  });

  const voidHerePaidThere = test.extend('checkId', async ({ admin, company, invoice, sync }) => {
    const checkId = enterCheck(company, invoice, { amount: 10_000 });
    await admin.post(`/invoices/${invoice.id}/void`);
    await sync();
    return checkId;
  });

  voidHerePaidThere(
    'a void deletes no receipt in the books',
    async ({ admin, company, checkId }) => {
      expect(await problemsOf(admin)).toMatchObject([
        { reason: saying('void here'), amount: 10_000 },
      ]);
      expect(company.payments()).toMatchObject([{ id: checkId }]);
      expect(amountsPaidIn(company)).toEqual([10_000]);
    },
  );

  voidHerePaidThere(
    'the void is finished once the money is moved',
    async ({ server, admin, company, checkId }) => {
      company.deletePayment(checkId);
      await waitMinutes(server, 15);

      expect([company.invoices()[0].isVoid, await problemsOf(admin)]).toEqual([true, []]);
    },
  );
});
