import {
  addClient,
  addExpense,
  draftInvoice,
  finalInvoice,
  logTime,
  pay,
} from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { expect } from 'vitest';

import { test } from './fixtures.ts';
import { exportAs, readText } from './read-pdf.ts';

test('downloads under the invoice’s number', async ({ admin }) => {
  await admin.patch('/firm', { invoicePrefix: '2027/' });
  const { headers } = await exportAs('pdf', admin, await finalInvoice(admin));

  expect(headers).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': 'attachment; filename="2027-1.pdf"',
  });
});

test('prints time that multiplies to its amount', async ({ admin, caseId }) => {
  await logTime(admin, { caseId, minutes: 50, rateOverride: 10_000 });

  expect(await readText(admin, await finalInvoice(admin, { caseId }))).toContain(
    '0:50 $100.00 $83.33',
  );
});

test('prints a unit cost with all of its decimals', async ({ admin, caseId }) => {
  await addExpense(admin, { caseId, unitCost: 72.5, quantity: 37 });

  expect(await readText(admin, await finalInvoice(admin, { caseId }))).toContain(
    '37 $0.725 $26.83',
  );
});

test('prints the way from the subtotal to the balance', async ({ admin }) => {
  const invoice = await finalInvoice(admin, { total: 20_000, discount: 2_000, taxPct: 10 });
  await pay(admin, invoice, { amount: 10_000, date: '2027-01-05' });

  expect(await readText(admin, invoice)).toContain(
    'Subtotal $200.00 Discount −$20.00 Tax 10% $18.00 Total $198.00 ' +
      'Check, Jan 5, 2027 −$100.00 Balance due $98.00',
  );
});

test('prints names and signs from beyond English', async ({ admin }) => {
  const client = await addClient(admin, {
    name: 'Nguyễn & Łukasz <LLP>',
    address: 'Pier 4\nGdańsk\n§ € ₹ Иванов',
  });
  const invoice = await finalInvoice(admin, { clientId: client.id });

  expect(await readText(admin, invoice)).toContain(
    'Nguyễn & Łukasz <LLP> Pier 4 Gdańsk § € ₹ Иванов',
  );
});

test.for(['Παπαδόπουλος ΑΕ', '北京华夏律师事务所', '株式会社さくら・カンパニー 髙橋'])(
  'prints %s wherever it is typed',
  async (name, { admin, matter, caseId }) => {
    await accepted(admin.patch('/firm', { name }));
    await accepted(admin.patch('/me', { name }));
    await accepted(admin.patch(`/clients/${matter.clientId}`, { name, address: name }));
    await logTime(admin, { caseId, description: name });
    const text = await readText(admin, await finalInvoice(admin, { caseId, notes: name }));

    const unspaced = (words) => words.replaceAll(' ', '');
    expect(unspaced(text).match(new RegExp(unspaced(name), 'g'))).toHaveLength(7);
  },
);

test('says so when it cannot print a character', async ({ admin }) => {
  const text = await readText(admin, await finalInvoice(admin, { notes: 'For כהן' }));

  expect(text).toContain('For ??? About this copy Characters that this PDF cannot print');
});

test('prints a tab as a space, and a direction mark as nothing', async ({ admin }) => {
  const text = await readText(admin, await finalInvoice(admin, { notes: 'Net\t30\u202c days' }));

  expect(text).toContain('Net 30 days');
  expect(text).not.toContain('cannot print');
});

test('prints the notes and how to pay', async ({ admin }) => {
  await admin.patch('/firm', { paymentInstructions: 'Account 4471' });
  const invoice = await finalInvoice(admin, { notes: 'Thank you' });

  expect(await readText(admin, invoice)).toContain('Notes Thank you How to pay Account 4471');
});

test('marks a draft', async ({ admin }) => {
  expect(await readText(admin, await draftInvoice(admin))).toContain('DRAFT');
});

test('marks a void invoice', async ({ admin }) => {
  const invoice = await finalInvoice(admin);
  await admin.post(`/invoices/${invoice.id}/void`);

  expect(await readText(admin, invoice)).toContain('VOID');
});

test('a void invoice’s figures add up to its balance', async ({ admin }) => {
  const invoice = await finalInvoice(admin);
  await pay(admin, invoice, { amount: 5_000, date: '2027-01-05' });
  await admin.post(`/invoices/${invoice.id}/void`);
  expect(await readText(admin, invoice)).toContain(
    'Total $198.00 Voided −$198.00 Check, Jan 5, 2027 −$50.00 Owed to you $50.00 Balance due $0.00',
  );
});

test('a paid invoice does not say how to pay', async ({ admin }) => {
  await admin.patch('/firm', { paymentInstructions: 'Account 4471' });
  const invoice = await finalInvoice(admin);
  await pay(admin, invoice);
  expect(await readText(admin, invoice)).not.toContain('Account 4471');
});

test('later edits change nothing that a final invoice prints', async ({ admin }) => {
  const invoice = await finalInvoice(admin);
  const before = await readText(admin, invoice);
  await accepted(admin.patch('/firm', { name: 'New', address: 'New', paymentInstructions: 'New' }));
  await accepted(admin.patch('/me', { name: 'New' }));
  await accepted(admin.patch(`/clients/${invoice.clientId}`, { name: 'New', address: 'New' }));
  await accepted(admin.patch(`/cases/${invoice.caseId}`, { title: 'New', matterNo: 'New' }));

  expect(await readText(admin, invoice)).toBe(before);
});
