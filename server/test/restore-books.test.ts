import { addClient, draftInvoice, finalInvoice, pay } from '@feenote/dev/testing/builders';
import { connectStripe, payOnline } from '@feenote/dev/testing/online-payments';
import { accepted } from '@feenote/dev/testing/people';
import { mailTo } from '@feenote/dev/testing/portal';
import { expect } from 'vitest';

import {
  amountsPaidIn,
  consentTo,
  paceStandIn,
  PATH,
  problemsOf,
  reread,
  statusOf,
  withEachProvider,
} from './books-fixtures.ts';
import { restorableServer, signInAgain } from './restore-fixtures.ts';

/** The stand-ins restart with the server, so this returns all that a test needs afresh. */
async function restoreWithBooks(server, { provider, admin: before, backup, nextInvoiceNo = 10 }) {
  const now = server.clock.now();
  await server.restore(backup);
  server.clock.moveTo(now);
  const standIn = paceStandIn(server, provider);
  const admin = await signInAgain(server, before);
  await accepted(admin.post('/firm/numbering', { nextInvoiceNo }));

  const sync = (kind = 'accounting') => accepted(admin.post(`/integrations/${kind}/sync`));
  async function answer(remedy) {
    await sync();
    const [{ id }] = await problemsOf(admin);
    await accepted(admin.post(`${PATH}/problems/${id}`, { remedy }));
    await sync();
  }
  return { admin, standIn, provider, company: standIn.companies()[0], sync, answer };
}

withEachProvider((booksTest) => {
  const test = booksTest
    .extend('server', restorableServer)
    // Backs up, lets the work reach the books, and restores the backup.
    .extend(
      'lose',
      ({ server, provider, admin, company: _connected, sync }) =>
        async (work, options) => {
          const backup = await server.backUp();
          await work();
          await sync();
          return restoreWithBooks(server, { provider, admin, backup, ...options });
        },
    );

  test('what was waiting in the backup is not sent again', async ({ admin, lose }) => {
    const invoice = await finalInvoice(admin);
    await pay(admin, invoice, { amount: 5_000 });
    const after = await lose(() =>
      admin.patch(`/clients/${invoice.clientId}`, { name: 'Renamed' }),
    );

    await after.sync();

    expect(after.company.customers()).toHaveLength(1);
    expect(after.company.invoices()).toMatchObject([{ balance: 14_800 }]);
    expect((await reread(after.admin, invoice)).balance).toBe(14_800);
  });

  test('a lost check comes back from the books', async ({ admin, invoice, lose }) => {
    const after = await lose(() => pay(admin, invoice, { amount: 5_000 }));

    await after.sync();

    expect((await reread(after.admin, invoice)).paid).toBe(5_000);
  });

  test('typing a lost check again adds nothing', async ({ admin, invoice, lose }) => {
    const check = { amount: 5_000, reference: '1042' };
    const after = await lose(() => pay(admin, invoice, check));
    await after.sync();

    await pay(after.admin, invoice, check);
    await after.sync();

    expect((await reread(after.admin, invoice)).paid).toBe(5_000);
    expect(amountsPaidIn(after.company)).toEqual([5_000]);
  });

  test.for(['accounting', 'payments'])(
    'a lost card payment counts once, when %s is asked first',
    async (first, { admin, invoice, lose }) => {
      await connectStripe(admin);
      const after = await lose(() => payOnline(admin, invoice));

      for (const kind of [first, 'payments', 'accounting']) await after.sync(kind);

      expect((await reread(after.admin, invoice)).payments).toMatchObject([{ origin: 'stripe' }]);
      expect([amountsPaidIn(after.company), await problemsOf(after.admin)]).toEqual([[19_800], []]);
    },
  );

  test('admins are told once which invoices only the books have', async ({
    server,
    admin,
    invoice,
    lose,
  }) => {
    const after = await lose(() => finalInvoice(admin, { clientId: invoice.clientId }));

    await after.sync();
    await after.sync();

    const mail = await mailTo(server.url, admin.email);
    expect(mail.flatMap(({ text }) => text.match(/INV-.*/g) ?? [])).toEqual(['INV-2 for $198.00']);
  });

  test('a lost client and invoice, entered again, are linked and get their payment back', async ({
    admin,
    lose,
  }) => {
    const client = { name: 'Acme LLC', email: 'ap@acme.example' };
    const bill = async (biller) =>
      finalInvoice(biller, { clientId: (await addClient(biller, client)).id });
    const after = await lose(async () => pay(admin, await bill(admin)), { nextInvoiceNo: 1 });
    const invoice = await bill(after.admin);

    await after.answer('same');

    expect([after.company.customers().length, after.company.invoices().length]).toEqual([1, 1]);
    expect((await reread(after.admin, invoice)).status).toBe('paid');
  });

  test.for([
    ['same', ['INV-1']],
    ['different', ['INV-1', 'INV-10']],
  ])(
    'a draft finalized again under a new number, if “%s”, leaves %j',
    async ([remedy, numbers], { admin, lose }) => {
      const path = `/invoices/${(await draftInvoice(admin)).id}/finalize`;
      const after = await lose(() => accepted(admin.post(path)));
      await accepted(after.admin.post(path));

      await after.answer(remedy);

      expect(after.company.invoices().map(({ number }) => number)).toEqual(numbers);
    },
  );

  test('work billed again at another total waits until the lost invoice is void', async ({
    admin,
    lose,
  }) => {
    const { id: clientId } = await addClient(admin);
    const after = await lose(() => finalInvoice(admin, { clientId }));
    const balances = () => after.company.invoices().map(({ balance }) => balance);
    await finalInvoice(after.admin, { clientId, total: 25_000 });
    await after.sync();
    const whileItStands = balances();

    after.company.voidInvoice(after.company.invoices()[0].id);
    await after.sync();

    expect([whileItStands, balances()]).toEqual([[19_800], [0, 25_000]]);
  });

  test('tokens that have rotated since ask for a reconnect, which catches up', async ({
    server,
    provider,
    admin,
    invoice,
  }) => {
    const backup = await server.backUp();
    await pay(admin, invoice);
    server.clock.advanceDays(2);
    await server.runJobs();
    server.clock.advanceDays(2);
    const after = await restoreWithBooks(server, { provider, admin, backup });
    await after.sync();
    const { step } = await statusOf(after.admin);

    await consentTo(after, [after.company]);
    await after.sync();

    expect([step, (await reread(after.admin, invoice)).status]).toEqual(['reconnect', 'paid']);
  });
});
