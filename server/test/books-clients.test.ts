import { addClient, finalInvoice } from '@feenote/dev/testing/builders';
import { expect } from 'vitest';

import {
  inBooks,
  namesIn,
  onNextWrite,
  problemsOf,
  statusOf,
  withEachProvider,
} from './books-fixtures.ts';

const ACME = { name: 'Acme LLC', code: 'ACME', email: 'ap@acme.example' };
const PUNCTUATED = [`O'Brien & Sons`, 'O’Neil', 'Robert "Bob" Lee', 'A+ Legal', 'In re: Smith'];

withEachProvider((test) => {
  test('a new client becomes a customer', async ({ server, admin, company }) => {
    await addClient(admin, ACME);
    await server.runJobs();

    expect(company.customers()).toMatchObject([{ name: ACME.name, email: ACME.email }]);
  });

  test('signs in an address reach the books as they are', async ({ server, admin, company }) => {
    const email = "o'neil&jones+ap@acme.example";
    await addClient(admin, { email });
    await server.runJobs();

    expect(company.customers()).toMatchObject([{ email }]);
  });

  test('a renamed client stays the same customer', async ({ admin, company, invoice, sync }) => {
    await admin.patch(`/clients/${invoice.clientId}`, { name: 'Norvik Shipping' });
    await sync();

    expect(namesIn(company)).toEqual(['Norvik Shipping']);
  });

  test('a client that is deleted before it is sent holds nothing up', async ({
    admin,
    company,
    sync,
  }) => {
    await admin.delete(`/clients/${(await addClient(admin)).id}`);
    await sync();

    expect([company.customers(), (await statusOf(admin)).waitingCount]).toEqual([[], 0]);
  });

  test.for(PUNCTUATED)(
    '%s syncs once, though a reply is lost',
    async (name, { server, standIn, admin, company, sync }) => {
      await addClient(admin, { name });
      onNextWrite(standIn, 'customer', 'loseReply');
      await server.runJobs();
      await sync();

      expect(namesIn(company)).toEqual([expect.toBeOneOf([name, name.replace(':', ' -')])]);
      expect(await statusOf(admin)).toMatchObject({ syncedCount: 1, failedCount: 0 });
    },
  );

  test('a client renamed after a lost reply is still recognized', async ({
    standIn,
    admin,
    company,
    sync,
  }) => {
    const { id } = await addClient(admin);
    onNextWrite(standIn, 'customer', 'loseReply');
    await sync();
    await admin.patch(`/clients/${id}`, { name: 'Renamed' });
    await sync();

    expect(namesIn(company)).toEqual(['Renamed']);
  });

  test('links a customer of the same name and e-mail address', async ({ admin, company, sync }) => {
    const customerId = company.addCustomer({ name: 'ACME llc', email: 'AP@acme.example' });
    await finalInvoice(admin, { clientId: (await addClient(admin, ACME)).id });
    await sync();

    expect(company.invoices()).toMatchObject([{ customerId }]);
  });

  test('adds the client’s code where a vendor has its name', async ({ admin, company, sync }) => {
    company.addVendor(ACME.name);
    await addClient(admin, ACME);
    await sync();

    expect(namesIn(company)).toEqual(['Acme LLC (ACME)']);
  });

  test('two clients never share a customer', async ({ admin, company, sync }) => {
    await addClient(admin, ACME);
    await addClient(admin, { ...ACME, code: 'ACME2' });
    await sync();

    expect(namesIn(company)).toEqual(['Acme LLC', 'Acme LLC (ACME2)']);
  });

  test('adds the client’s code where a new name is taken', async ({
    admin,
    company,
    invoice,
    sync,
  }) => {
    company.addCustomer(ACME);
    await admin.patch(`/clients/${invoice.clientId}`, ACME);
    await sync();

    expect(namesIn(company)).toEqual(['Acme LLC (ACME)', 'Acme LLC']);
  });

  const withNamesake = test.extend('held', async ({ admin, company, sync }) => {
    company.addCustomer({ name: ACME.name, email: 'other@acme.example' });
    const invoice = await finalInvoice(admin, { clientId: (await addClient(admin, ACME)).id });
    await sync();
    return invoice;
  });

  withNamesake('asks about a namesake with another e-mail address', async ({ admin, held }) => {
    expect(await inBooks(admin, held)).toMatchObject({
      state: 'failed',
      problems: [{ title: 'Client Acme LLC', remedies: ['same', 'different'] }],
    });
    expect(await statusOf(admin)).toMatchObject({ waitingCount: 1, failedCount: 1 });
  });

  withNamesake.for([
    ['same', ['Acme LLC']],
    ['different', ['Acme LLC', 'Acme LLC (ACME)']],
  ])(
    'the answer “%s” lets the namesake’s invoice go',
    async ([remedy, names], { admin, company, held, answer }) => {
      await answer(remedy);

      expect(namesIn(company)).toEqual(names);
      expect(company.invoices()).toMatchObject([
        { number: held.number, customerId: company.customers().at(-1).id },
      ]);
      expect(await problemsOf(admin)).toEqual([]);
    },
  );
});
