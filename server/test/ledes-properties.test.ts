import {
  addCase,
  addFlatCase,
  draftInvoice,
  newExpense,
  newTime,
} from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect } from 'vitest';

import { readLedes, setCodes, test } from './ledes-fixtures.ts';

const INVOICES = Number(process.env.LEDES_INVOICES ?? 10);

const characters = fc.oneof(
  fc.constantFrom('|', '[]', '\n', '’', '｜'),
  fc.string({ unit: 'grapheme', maxLength: 2 }),
);
const description = fc.string({ unit: characters }).map((text) => `Work ${text}`);
const times = fc.record({
  description,
  minutes: fc.integer({ min: 1, max: 1_440 }),
  rateOverride: fc.nat(200_000),
});
const expenses = fc.record({
  description,
  unitCost: fc.integer({ min: 1, max: 9_999_999 }).map((hundredths) => hundredths / 100),
  quantity: fc.integer({ min: 1, max: 999_999 }).map((thousandths) => thousandths / 1_000),
});
const plans = fc.record({
  times: fc.array(times, { maxLength: 8 }),
  expenses: fc.array(expenses, { minLength: 1, maxLength: 3 }),
  flatFee: fc.option(fc.nat(5_000_000), { freq: 2 }),
  showHours: fc.boolean(),
  discountPct: fc.nat(100),
  taxPct: fc.nat(30_000).map((thousandths) => thousandths / 1_000),
});

async function issue(admin, { times, expenses, flatFee, discountPct, ...terms }) {
  const { id: caseId } = await (flatFee === null
    ? addCase(admin)
    : addFlatCase(admin, { flatFee }));
  const changes = [
    ...times.map((fields) => newTime({ ...fields, caseId })),
    ...expenses.map((fields) => newExpense({ ...fields, caseId })),
  ];
  await accepted(admin.post('/sync', { changes }));
  const draft = await accepted(setCodes(admin, await draftInvoice(admin, { caseId, ...terms })));
  const discount = Math.floor((draft.subtotal * discountPct) / 100);
  await accepted(admin.patch(`/invoices/${draft.id}`, { discount }));
  return accepted(admin.post(`/invoices/${draft.id}/finalize`));
}

/** A number of the file in whole ten-thousandths, so that this shares no arithmetic with it. */
function read(text) {
  expect(text).toMatch(/^(-?\d{1,10}(\.\d{1,4})?)?$/);
  const [whole, fraction = ''] = text.split('.');
  return BigInt(whole + fraction.padEnd(4, '0'));
}

function expectRowToAddUp(row, decimals) {
  const exact = read(row.LINE_ITEM_NUMBER_OF_UNITS) * read(row.LINE_ITEM_UNIT_COST);
  const cent = 10n ** BigInt(8 - Math.max(decimals, 2));
  const product = (((exact + cent / 2n) / cent) * cent) / 10_000n;
  expect(product + read(row.LINE_ITEM_ADJUSTMENT_AMOUNT)).toBe(read(row.LINE_ITEM_TOTAL));
}

test.for([
  ['USD', 2],
  ['JPY', 0],
  ['KWD', 3],
])(
  'random invoices in %s add up on every row and in total',
  { timeout: 60_000 + INVOICES * 1_000 },
  async ([currency, decimals], { admin }) => {
    await accepted(admin.patch('/firm', { currency }));

    const addsUp = fc.asyncProperty(plans, async (plan) => {
      const invoice = await issue(admin, plan);
      const rows = await readLedes(admin, invoice);
      const total = invoice.total * 10 ** (4 - decimals);

      for (const row of rows) expectRowToAddUp(row, decimals);
      expect(sumBy(rows, (row) => Number(read(row.LINE_ITEM_TOTAL)))).toBe(total);
      expect(new Set(rows.map((row) => Number(read(row.INVOICE_TOTAL))))).toEqual(new Set([total]));
    });
    await fc.assert(addsUp, { seed: 19_980_107, numRuns: INVOICES });
  },
);
