import { addClient, finalInvoice, pay } from '@feenote/dev/testing/builders';
import { expect } from 'vitest';

import { booksTest, inBooks, onNextWrite, problemsOf, withEachProvider } from './books-fixtures.ts';

function mergeIntoNew(company, name) {
  const survivorId = company.addCustomer({ name });
  company.mergeCustomer(company.customers()[0].id, survivorId);
  return survivorId;
}

withEachProvider((test) => {
  test('the next invoice follows a merge', async ({ admin, company, invoice, sync }) => {
    const customerId = mergeIntoNew(company, 'Norvik Group');
    await finalInvoice(admin, { clientId: invoice.clientId });

    await sync();

    expect(company.invoices()).toMatchObject([{ customerId }, { customerId }]);
    expect(company.customers()).toMatchObject([{}, { name: 'Norvik Group' }]);
  });

  test('a payment follows a merge', async ({ admin, company, invoice, sync }) => {
    mergeIntoNew(company, 'Norvik Group');
    await pay(admin, invoice);

    await sync();

    expect(company.invoices()).toMatchObject([{ balance: 0 }]);
  });

  test('a merge into another client’s customer is asked about', async ({
    admin,
    company,
    invoice,
    sync,
  }) => {
    await addClient(admin, { name: 'Norvik Group' });
    await sync();
    company.mergeCustomer(...company.customers().map(({ id }) => id));
    await finalInvoice(admin, { clientId: invoice.clientId });

    await sync();

    expect(await problemsOf(admin)).toMatchObject([{ remedies: ['retry', 'sendAgain'] }]);
  });

  test('editing an archived client is no problem', async ({ admin, company, invoice, sync }) => {
    company.archiveCustomer(company.customers()[0].id);
    await admin.patch(`/clients/${invoice.clientId}`, { name: 'Norvik (former)' });

    await sync();

    expect(await problemsOf(admin)).toEqual([]);
  });

  const archived = test.extend(
    'held',
    { auto: true },
    async ({ admin, company, invoice, sync }) => {
      company.archiveCustomer(company.customers()[0].id);
      const held = await finalInvoice(admin, { clientId: invoice.clientId });
      await sync();
      return held;
    },
  );

  archived('an archived customer is not replaced unasked', async ({ admin, company, held }) => {
    expect((await inBooks(admin, held)).problems).toMatchObject([
      { remedies: ['retry', 'sendAgain'] },
    ]);
    expect(company.customers()).toHaveLength(1);
  });

  archived('restoring it lets the invoice go', async ({ company, answer }) => {
    const customerId = company.customers()[0].id;
    company.restoreCustomer(customerId);

    await answer('retry');

    expect(company.invoices()).toMatchObject([{ customerId }, { customerId }]);
  });

  archived(
    'sending it again makes one new customer, though a reply is lost',
    async ({ standIn, company, sync, answer }) => {
      onNextWrite(standIn, 'customer', 'loseReply');

      await answer('sendAgain');
      await sync();

      expect(company.customers()).toHaveLength(2);
      expect(company.invoices()).toMatchObject([{}, { customerId: company.customers()[1].id }]);
    },
  );
});

const xeroTest = booksTest('xero');

xeroTest('a first invoice follows a merge in Xero', async ({ admin, company, sync }) => {
  const client = await addClient(admin);
  await sync();
  const customerId = mergeIntoNew(company, 'Norvik Group');
  await finalInvoice(admin, { clientId: client.id });

  await sync();

  expect(company.invoices()).toMatchObject([{ customerId }]);
});
