import { connectBooks } from '@feenote/dev/testing/accounting';
import {
  addCase,
  addExpense,
  addFlatCase,
  draftInvoice,
  finalInvoice,
  logTime,
  pay,
  today,
} from '@feenote/dev/testing/builders';
import { range } from 'es-toolkit';
import { expect } from 'vitest';

import {
  inBooks,
  problemsOf,
  reread,
  saying,
  statusOf,
  withEachProvider,
} from './books-fixtures.ts';

function enterByHand(company, total) {
  const customerId = company.addCustomer({ name: 'Someone else' });
  return company.addInvoice({ customerId, number: 'INV-1', total });
}

withEachProvider((test) => {
  test('a final invoice is in the books, under its accountingRef', async ({
    admin,
    company,
    invoice,
  }) => {
    const { accountingRef, number, issueDate } = await reread(admin, invoice);

    expect(company.invoices()).toMatchObject([
      { id: accountingRef, number, date: issueDate, total: 19_800 },
    ]);
  });

  test('shows as synced, with its client', async ({ admin, provider, invoice }) => {
    expect(await inBooks(admin, invoice)).toEqual({ provider, state: 'synced', problems: [] });
    expect(await statusOf(admin)).toMatchObject({ syncedCount: 2, waitingCount: 0 });
  });

  test('a draft stays out', async ({ admin, company, sync }) => {
    const draft = await draftInvoice(admin);
    await sync();

    expect([company.invoices(), (await inBooks(admin, draft)).state]).toEqual([[], 'left']);
  });

  test('tax that is rounded once stays to the cent', async ({ admin, company, sync }) => {
    const { id: caseId } = await addCase(admin, { hourlyRate: 35_000 });
    await Promise.all(range(3).map(() => logTime(admin, { caseId, minutes: 10 })));
    await pay(admin, await finalInvoice(admin, { caseId, taxPct: 8.25 }));
    await sync();

    expect(company.invoices()).toMatchObject([{ tax: 1_444, total: 18_943, balance: 0 }]);
  });

  test('an untaxed invoice goes to a company outside the US', async ({
    standIn,
    admin,
    provider,
    sync,
  }) => {
    await admin.patch('/firm', { currency: 'CAD' });
    const company = standIn.addCompany({ currency: 'CAD' });
    standIn.nextConsent = [company];
    await connectBooks(admin, provider, { taxCodeId: null });
    await finalInvoice(admin);
    await sync();

    expect(company.invoices()).toMatchObject([{ tax: 0, total: 19_800 }]);
  });

  test('a discount comes off before tax', async ({ admin, company, sync }) => {
    await finalInvoice(admin, { total: 20_000, discount: 2_000, taxPct: 10 });
    await sync();

    expect(company.invoices()).toMatchObject([{ tax: 1_800, total: 19_800 }]);
  });

  test.for([
    [37, 65.5, 2_424],
    [128.35, 1_450, 186_108],
    [0.125, 800, 100],
  ])(
    '%s at %s keeps its amount',
    async ([quantity, unitCost, total], { admin, company, caseId, sync }) => {
      await addExpense(admin, { caseId, quantity, unitCost });
      await finalInvoice(admin, { caseId });
      await sync();

      expect(company.invoices()).toMatchObject([{ total }]);
    },
  );

  test.for([true, false])(
    'a flat fee is sent, with showHours %s',
    async (showHours, { admin, company, sync }) => {
      const { id: caseId } = await addFlatCase(admin);
      await logTime(admin, { caseId, minutes: 50 });
      await finalInvoice(admin, { caseId, showHours });
      await sync();

      expect(company.invoices()).toMatchObject([{ total: 150_000 }]);
    },
  );

  test('one with a total of zero is sent too', async ({ admin, company, sync }) => {
    await finalInvoice(admin, { discount: 19_800 });
    await sync();

    expect(company.invoices()).toMatchObject([{ total: 0, isVoid: false }]);
  });

  test('a void follows it', async ({ admin, company, invoice, sync }) => {
    await admin.post(`/invoices/${invoice.id}/void`);
    await sync();

    expect(company.invoices()).toMatchObject([{ isVoid: true }]);
  });

  test('one that is voided before it is sent keeps its number in the books', async ({
    admin,
    company,
    sync,
  }) => {
    const { id, number } = await finalInvoice(admin);
    await admin.post(`/invoices/${id}/void`);
    await sync();

    expect(company.invoices()).toMatchObject([{ number, isVoid: true }]);
  });

  test('someone else’s invoice of the same number is untouched', async ({
    admin,
    company,
    sync,
  }) => {
    const id = enterByHand(company, 7_700);
    await finalInvoice(admin);
    await sync();

    expect(company.invoices()).toMatchObject([{ id, total: 7_700 }]);
    expect(await problemsOf(admin)).toMatchObject([{ reason: saying('has this number') }]);
  });

  test('one of the same number and total is linked only on an admin’s word', async ({
    admin,
    company,
    sync,
    answer,
  }) => {
    const id = enterByHand(company, 19_800);
    const invoice = await finalInvoice(admin);
    await sync();
    const before = await reread(admin, invoice);
    await answer('same');

    expect([before.accountingRef, (await reread(admin, invoice)).accountingRef]).toEqual([
      null,
      id,
    ]);
  });

  test('one entered by hand under another customer gets its payments', async ({
    admin,
    company,
    sync,
    answer,
  }) => {
    enterByHand(company, 19_800);
    await pay(admin, await finalInvoice(admin));
    await sync();

    await answer('same');

    expect(company.invoices()).toMatchObject([{ balance: 0 }]);
  });

  test('voiding an invoice that the books refuse ends its problem', async ({
    admin,
    company,
    sync,
  }) => {
    enterByHand(company, 7_700);
    const { id } = await finalInvoice(admin);
    await sync();
    await admin.post(`/invoices/${id}/void`);
    await sync();

    expect(await problemsOf(admin)).toEqual([]);
  });

  test('one that is refused holds up no other', async ({ admin, company, sync }) => {
    enterByHand(company, 7_700);
    const { clientId } = await finalInvoice(admin);
    const next = await finalInvoice(admin, { clientId });
    await sync();

    expect((await inBooks(admin, next)).state).toBe('synced');
  });

  const inClosedPeriod = test.extend('held', async ({ admin, company, sync }) => {
    company.closeThrough(today());
    const invoice = await finalInvoice(admin);
    await sync();
    return invoice;
  });

  inClosedPeriod('one in a closed period is held, with the reason', async ({ admin, held }) => {
    expect(await problemsOf(admin)).toMatchObject([
      { kind: 'failed', invoiceId: held.id, reason: saying('closed'), remedies: ['retry'] },
    ]);
  });

  inClosedPeriod('a retry sends it under its own date', async ({ company, held, answer }) => {
    company.closeThrough(null);
    await answer('retry');

    expect(company.invoices()).toMatchObject([{ date: held.issueDate }]);
  });

  inClosedPeriod('a remedy that is not offered is refused', async ({ admin, held, answer }) => {
    await expect(answer('done')).rejects.toThrow('answered 422');
    expect((await inBooks(admin, held)).state).toBe('failed');
  });
});
