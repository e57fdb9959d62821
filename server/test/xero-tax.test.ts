import { invoiceTotals } from '@feenote/domain/billing/amounts';
import { sum } from 'es-toolkit';
import fc from 'fast-check';
import { expect } from 'vitest';

import { ourInvoice, test } from './xero-fixtures.ts';
import { spreadTax } from '../src/accounting/providers/xero/spread-tax.ts';

const bills = fc
  .array(fc.oneof(fc.nat(5), fc.nat(5_000_000)), { minLength: 1, maxLength: 40, size: 'max' })
  .chain((amounts) =>
    fc.record({
      amounts: fc.constant(amounts),
      discount: fc.oneof(fc.constant(0), fc.nat(sum(amounts))),
      taxPct: fc.nat(100_000).map((thousandths) => thousandths / 1_000),
    }),
  );

function forEverySpread(check) {
  const property = fc.property(bills, (bill) => {
    const lines = [...bill.amounts, -bill.discount];
    check({ ...bill, lines, taxes: spreadTax(lines, bill.taxPct) });
  });
  fc.assert(property, { seed: 825, numRuns: 500 });
}

async function linesInXero(api, invoice, field) {
  const { data } = await api.get(`/Invoices/${invoice.id}`);
  return data.Invoices[0].LineItems.map((line) => line[field]);
}

test('the cent that rounding each line would lose goes on the first', async ({ send, api }) => {
  const invoice = await send({ amounts: [5_833, 5_833, 5_833], taxPct: 8.25 });
  expect(invoice).toMatchObject({ tax: 1_444, total: 18_943 });
  expect(await linesInXero(api, invoice, 'TaxAmount')).toEqual([4.82, 4.81, 4.81]);
});

test('a discount is a negative line with negative tax', async ({ send, api }) => {
  const invoice = await send({ amounts: [10_000, 10_000], discount: 2_000, taxPct: 10 });
  expect(invoice).toMatchObject({ tax: 1_800, total: 19_800 });
  expect(await linesInXero(api, invoice, 'TaxAmount')).toEqual([10, 10, -2]);
});

test("an invoice without tax does not get its account's default tax", async ({ send }) => {
  expect(await send({ amounts: [19_800] })).toMatchObject({ tax: 0, total: 19_800 });
});

test.for([
  [8.25, 'OUTPUT'],
  [10, 'TAX001'],
  [6, 'OUTPUT'],
])('tax of %s percent goes under the rate %s', async ([taxPct, taxType], { send, api }) => {
  expect(await linesInXero(api, await send({ taxPct }), 'TaxType')).toEqual([taxType]);
});

test.for([null, 'NONE'])(
  'with the tax code %s, only a taxed invoice is held',
  async (taxCodeId, { books, setup, customerId }) => {
    const mapping = await books.prepare({ ...setup, taxCodeId });
    const invoices = [7, 0].map((taxPct) => ourInvoice({ customerId, taxPct }));
    const [taxed, untaxed] = await books.createInvoices(invoices, mapping, 'request');
    expect(taxed.message).toContain('Choose a tax code');
    expect(untaxed.number).toBe(invoices[1].number);
  },
);

test('the tax on the lines always adds up to ours', () => {
  forEverySpread(({ amounts, discount, taxPct, taxes }) => {
    expect(sum(taxes)).toBe(invoiceTotals(sum(amounts), discount, taxPct).tax);
  });
});

test("a line's tax is always within a cent of its exact share", () => {
  forEverySpread(({ lines, taxPct, taxes }) => {
    const errors = lines.map((amount, index) => Math.abs(taxes[index] - (amount * taxPct) / 100));
    expect(Math.max(...errors)).toBeLessThanOrEqual(1);
  });
});

test('Xero accepts any invoice, and arrives at our tax and total', async ({ send }) => {
  const property = fc.asyncProperty(bills, async (bill) => {
    const { tax, total } = ourInvoice(bill);
    expect(await send(bill)).toMatchObject({ tax, total });
  });
  await fc.assert(property, { seed: 825, numRuns: 50 });
});
