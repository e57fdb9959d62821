import { connectBooks, consent } from '@feenote/dev/testing/accounting';
import { addCase, addClient, finalInvoice, pay, today } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { plusDays } from '@feenote/domain/days';
import { expect } from 'vitest';

import { inBooks, namesIn, PATH, problemsOf, withEachProvider } from './books-fixtures.ts';

const formOf = (admin) => accepted(admin.get(`${PATH}/setup`));
const nameOf = (choices, chosenId) => choices.find(({ id }) => id === chosenId).name;

async function changeSetup(admin, changes) {
  return admin.post(`${PATH}/setup`, { ...(await formOf(admin)).values, ...changes });
}

withEachProvider((test) => {
  test('is prefilled with the likely accounts', async ({ admin, provider }) => {
    await consent(admin, provider);
    const { values, incomeAccounts, depositAccounts } = await formOf(admin);

    expect(nameOf(incomeAccounts, values.feesAccountId)).toContain('Fee Income');
    expect(nameOf(incomeAccounts, values.expensesAccountId)).toContain('Expense');
    expect(nameOf(depositAccounts, values.depositAccountId)).toContain('Checking');
    expect(values).toMatchObject({ taxCodeId: null, syncFrom: today() });
  });

  test('is prefilled with the code of the firm’s usual tax', async ({ admin, provider }) => {
    await admin.patch('/firm', { defaultTaxPct: 10 });
    await consent(admin, provider);
    const { values, taxCodes } = await formOf(admin);

    expect(nameOf(taxCodes, values.taxCodeId)).toContain('City');
  });

  test('refuses an account that the books do not have', async ({ admin, provider }) => {
    await consent(admin, provider);
    const { data } = await changeSetup(admin, { depositAccountId: '999' });

    expect(Object.keys(data.fields)).toEqual(['depositAccountId']);
  });

  test('says so when the books cannot be reached', async ({ standIn, admin, provider }) => {
    await consent(admin, provider);
    standIn.fate = () => 'fail';

    expect((await admin.get(`${PATH}/setup`)).data.message).toContain('Try again');
  });

  test('nothing is sent before it is confirmed', async ({
    server,
    standIn,
    admin,
    provider,
    sync,
  }) => {
    await consent(admin, provider);
    await finalInvoice(admin);
    await sync();
    await server.runJobs();

    expect(standIn.calls.filter(({ isWrite }) => isWrite)).toMatchObject([{ subject: 'token' }]);
  });

  test('sends the invoices and payments from before it', async ({
    standIn,
    admin,
    provider,
    sync,
  }) => {
    await pay(admin, await finalInvoice(admin), { amount: 5_000 });
    await connectBooks(admin, provider, { syncFrom: today() });
    await sync();

    expect(standIn.companies()[0].invoices()).toMatchObject([{ balance: 14_800 }]);
  });

  test('sends current clients, and leaves former ones', async ({
    standIn,
    admin,
    provider,
    sync,
  }) => {
    await addClient(admin, { name: 'Current' });
    await admin.patch(`/cases/${(await addCase(admin)).id}`, { status: 'closed' });
    await connectBooks(admin, provider);
    await sync();

    expect(namesIn(standIn.companies()[0])).toEqual(['Current']);
  });

  test('leaves out an invoice from before the date, with its payments', async ({
    admin,
    company,
    sync,
  }) => {
    await changeSetup(admin, { syncFrom: plusDays(today(), 1) });
    const invoice = await finalInvoice(admin);
    await pay(admin, invoice);
    await sync();

    expect([company.invoices(), company.payments()]).toEqual([[], []]);
    expect((await inBooks(admin, invoice)).state).toBe('left');
  });

  test('a later date drops the problems of what it leaves out', async ({
    admin,
    company,
    sync,
  }) => {
    company.closeThrough(today());
    await finalInvoice(admin);
    await sync();
    await changeSetup(admin, { syncFrom: plusDays(today(), 1) });
    await sync();

    expect(await problemsOf(admin)).toEqual([]);
  });

  test('a later date keeps a sent invoice in step', async ({ admin, company, invoice, sync }) => {
    await changeSetup(admin, { syncFrom: plusDays(today(), 1) });
    await pay(admin, invoice);
    await sync();

    expect(company.invoices()).toMatchObject([{ balance: 0 }]);
  });
});
