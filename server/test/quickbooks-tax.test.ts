import { describe, expect } from 'vitest';

import { ourLine, sendInvoice, setUp, test } from './quickbooks-fixtures.ts';

const TAXED = { taxPct: 10, tax: 1_800 };

const codeOf = (company) => {
  const { TaxCodeRef } = company.rows('Invoice')[0].Line[0].SalesItemLineDetail;
  return company.rows('TaxCode').find(({ Id }) => Id === TaxCodeRef.value).Name;
};

describe('a US company', () => {
  test('with automated tax takes our amount in place of its own', async ({ books }) => {
    expect(await sendInvoice(books, TAXED)).toMatchObject({ tax: 1_800, total: 19_800 });
  });

  test('with automated tax adds none to an untaxed invoice', async ({ books }) => {
    expect(await sendInvoice(books)).toMatchObject({ tax: 0, total: 18_000 });
  });

  test('with manual tax takes our amount under the chosen code', async ({ books, company }) => {
    company.changeSettings({ salesTax: 'manual' });
    const mapping = await setUp(books, { taxCode: 'State sales tax' });
    expect(await sendInvoice(books, { mapping, ...TAXED })).toMatchObject({ total: 19_800 });
  });

  test.for([
    ['manual', 'Choose a tax code'],
    ['off', 'sales tax is off'],
  ])('is not sent tax that it would drop: %s', async ([salesTax, reason], { books, company }) => {
    company.changeSettings({ salesTax });
    expect((await sendInvoice(books, TAXED)).message).toContain(reason);
    expect(company.invoices()).toEqual([]);
  });

  test('with tax off takes an untaxed invoice', async ({ books, company }) => {
    company.changeSettings({ salesTax: 'off' });
    expect(await sendInvoice(books)).toMatchObject({ state: 'live', total: 18_000 });
  });

  test('takes a taxed discount though its discounts are off', async ({ books }) => {
    const invoice = await sendInvoice(books, { discount: 3_000, taxPct: 10, tax: 1_500 });
    expect(invoice).toMatchObject({ tax: 1_500, total: 16_500 });
  });
});

describe('a Canadian company', () => {
  test.override('currency', () => 'CAD');

  test('gets a 0% code on an untaxed invoice', async ({ books, company }) => {
    const mapping = await setUp(books, { taxCode: 'HST ON' });
    expect(await sendInvoice(books, { mapping })).toMatchObject({ tax: 0, total: 18_000 });
    expect(codeOf(company)).toBe('Exempt');
  });

  test('is told at set-up which 0% code that is', async ({ books }) => {
    expect((await books.readChoices()).warnings).toEqual([expect.stringContaining('“Exempt”')]);
  });

  test('gets the code that has the invoice’s rate', async ({ books, company }) => {
    const mapping = await setUp(books, { taxCode: 'HST ON' });
    await sendInvoice(books, { mapping, taxPct: 5, tax: 900 });
    expect(codeOf(company)).toBe('GST');
  });

  test('gets two taxes that add up to ours, whatever its own rounding', async ({ books }) => {
    const lines = [ourLine(5_833), ourLine(5_833), ourLine(5_833)];
    const invoice = await sendInvoice(books, { lines, taxPct: 14.975, tax: 2_620 });
    expect(invoice).toMatchObject({ tax: 2_620, total: 20_119 });
  });

  test('is not sent a rate for which it has no code', async ({ books }) => {
    const refusal = await sendInvoice(books, TAXED);
    expect(refusal).toMatchObject({ needs: 'person', message: expect.stringContaining('at 10%') });
  });
});
