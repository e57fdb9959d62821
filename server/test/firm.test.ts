import { addCase, addExpense, finalInvoice, logTime } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { expect } from 'vitest';

import { test } from './fixtures.ts';

test('saves the settings', async ({ admin }) => {
  const letterhead = {
    name: 'Tate LLP',
    address: '1 Main St\nBoston',
    phone: '555 0100',
    email: 'billing@tate.example',
    taxId: '12-345',
  };
  const billing = {
    paymentInstructions: 'By check',
    termsDays: 14,
    billingIncrement: 6,
    ledesFirmId: 'T1',
  };
  await admin.patch('/firm', letterhead);
  await admin.patch('/firm', billing);

  expect(await accepted(admin.get('/firm'))).toMatchObject({ ...letterhead, ...billing });
});

test.for([
  { name: ' ' },
  { currency: 'ABC' },
  { timeZone: 'Mars/Olympus' },
  { billingIncrement: 10 },
  { termsDays: -1 },
  { defaultTaxPct: 101 },
  { nextInvoiceNo: 1.5 },
])('refuses %j', async (fields, { admin }) => {
  const reply = await admin.patch('/firm', fields);

  expect(Object.keys(reply.data.fields)).toEqual(Object.keys(fields));
});

test('a time zone is taken in any letter case', async ({ admin }) => {
  const { timeZone } = await accepted(admin.patch('/firm', { timeZone: 'europe/london' }));
  expect(timeZone).toBe('Europe/London');
});

test('the next number can only be raised', async ({ admin }) => {
  await admin.patch('/firm', { nextInvoiceNo: 100 });

  expect((await admin.patch('/firm', { nextInvoiceNo: 99 })).status).toBe(422);
});

test('figures keep their face value in a new currency', async ({ admin, caseId }) => {
  await accepted(admin.patch('/firm', { currency: 'eur' }));

  expect((await accepted(admin.get(`/cases/${caseId}`))).hourlyRate).toBe(20_000);
});

test('the currency is fixed once an invoice is final', async ({ admin }) => {
  await finalInvoice(admin);

  expect((await admin.patch('/firm', { currency: 'EUR' })).status).toBe(422);
});

test('a firm with no amounts can take other decimals', async ({ admin, otherFirm }) => {
  await finalInvoice(otherFirm.admin);

  expect((await accepted(admin.patch('/firm', { currency: 'JPY' }))).currency).toBe('JPY');
});

test.for([
  ['a default rate', (admin) => admin.patch('/me', { defaultRate: 100 })],
  ['a case’s rate', (admin) => addCase(admin)],
  ['an override', (admin, caseId) => logTime(admin, { caseId, rateOverride: 100 })],
  ['an expense', (admin, caseId) => addExpense(admin, { caseId })],
])('refuses other decimals once %s is stored', async ([, store], { admin }) => {
  await store(admin, (await addCase(admin, { hourlyRate: null })).id);

  expect((await admin.patch('/firm', { currency: 'JPY' })).status).toBe(422);
});

test('offers currencies and time zones to pick from', async ({ admin }) => {
  const { currencies, timeZones } = await accepted(admin.get('/firm/choices'));

  expect(currencies).toContainEqual({ code: 'EUR', name: 'Euro' });
  expect(timeZones).toContain('America/Chicago');
});
