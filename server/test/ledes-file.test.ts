import {
  addCase,
  addClient,
  addExpense,
  addFlatCase,
  finalInvoice,
  logTime,
  today,
} from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { expect } from 'vitest';

import { exportLedes, readLedes, setCodes, test } from './ledes-fixtures.ts';
import { plainDescription, surnameFirst } from '../src/ledes/text.ts';

const MARCH = { periodStart: '2026-03-01', periodEnd: '2026-03-31' };

async function billedRows(admin, fields) {
  const invoice = await finalInvoice(admin, fields);
  await accepted(setCodes(admin, invoice));
  return readLedes(admin, invoice);
}

function sumOf(row) {
  const product = `${row.LINE_ITEM_NUMBER_OF_UNITS} × ${row.LINE_ITEM_UNIT_COST || 'none'}`;
  return `${row['EXP/FEE/INV_ADJ_TYPE']}: ${product} + ${row.LINE_ITEM_ADJUSTMENT_AMOUNT} = ${row.LINE_ITEM_TOTAL}`;
}

const billedSums = async (admin, fields) => (await billedRows(admin, fields)).map(sumOf);

test('a fee fills the 24 fields in their order', async ({ admin }) => {
  const { id: clientId } = await addClient(admin, { code: 'NOR' });
  const { id: caseId } = await addCase(admin, { clientId, matterNo: '14', clientMatterId: 'C-9' });
  await logTime(admin, { caseId, date: '2026-03-09', activityCode: 'a103' });
  const [row] = await billedRows(admin, { caseId, ...MARCH });

  expect(Object.values(row).join('|')).toBe(
    `${today().replaceAll('-', '')}|INV-1|NOR|14|100.00|20260301|20260331|Lease dispute|1|F|` +
      '0.50|0.00|100.00|20260309|L110||A103|TK1|Draft brief|12-3456789|200.00|Ashby, Avery|PARTNR|C-9',
  );
});

test.for([
  [7, 25_000, 'F: 0.12 × 250.00 + -0.83 = 29.17'],
  [69, 18_750, 'F: 1.15 × 187.50 + 0.00 = 215.63'],
  [30, 0, 'F: 0.50 × 1.00 + -0.50 = 0.00'],
])('%i minutes at %i is %s', async ([minutes, rateOverride, sum], { admin, caseId }) => {
  await logTime(admin, { caseId, minutes, rateOverride });

  expect(await billedSums(admin, { caseId })).toEqual([sum]);
});

test('an expense keeps its fine unit cost, and names no timekeeper', async ({ admin, caseId }) => {
  await addExpense(admin, { caseId, unitCost: 72.5, quantity: 35 });
  const [row] = await billedRows(admin, { caseId });

  expect(sumOf(row)).toBe('E: 35 × 0.725 + 0.00 = 25.38');
  expect(row).toMatchObject({ LINE_ITEM_TASK_CODE: '', TIMEKEEPER_ID: '', TIMEKEEPER_NAME: '' });
});

test('every row carries the invoice’s total', async ({ admin, caseId }) => {
  await logTime(admin, { caseId, minutes: 30 });
  await logTime(admin, { caseId, minutes: 15 });
  const rows = await billedRows(admin, { caseId });

  expect(rows.map((row) => row.INVOICE_TOTAL)).toEqual(['150.00', '150.00']);
});

test('a discount is one IF row on the period’s last day', async ({ admin, caseId }) => {
  await logTime(admin, { caseId, date: '2026-03-09' });
  const [, ...rest] = await billedRows(admin, { caseId, discount: 2_000, ...MARCH });

  expect(rest.map(sumOf)).toEqual(['IF: 1 × none + -20.00 = -20.00']);
  expect(rest[0].LINE_ITEM_DATE).toBe('20260331');
});

test('a discount beyond the fees comes off the expenses', async ({ admin, caseId }) => {
  await logTime(admin, { caseId });
  await addExpense(admin, { caseId });

  expect((await billedSums(admin, { caseId, discount: 11_000 })).slice(2)).toEqual([
    'IF: 1 × none + -100.00 = -100.00',
    'IE: 1 × none + -10.00 = -10.00',
  ]);
});

test('a flat fee and its discount share one row, without the hidden time', async ({
  admin,
  timekeeper,
}) => {
  const { id: caseId } = await addFlatCase(admin);
  await logTime(timekeeper, { caseId });

  expect(await billedSums(admin, { caseId, discount: 10_000 })).toEqual([
    'IF: 1 × none + 1400.00 = 1400.00',
  ]);
});

test('tax is an E124 expense', async ({ admin }) => {
  const [, tax] = await billedRows(admin, { total: 10_000, taxPct: 8.875 });

  expect(sumOf(tax)).toBe('E: 1 × 8.88 + 0.00 = 8.88');
  expect(tax.LINE_ITEM_EXPENSE_CODE).toBe('E124');
});

test('text cannot break a row', async ({ admin, caseId }) => {
  await logTime(admin, { caseId, description: 'Call A|B\n[sic] Müller’s file' });
  const [row] = await billedRows(admin, { caseId });

  expect(row.LINE_ITEM_DESCRIPTION).toBe("Call A/B (sic) Muller's file");
});

test('the file is named for the invoice', async ({ admin }) => {
  const invoice = await accepted(setCodes(admin, await finalInvoice(admin)));

  expect((await exportLedes(admin, invoice)).headers['content-disposition']).toContain('INV-1.txt');
});

test.for([
  ['§ 12 – “fair”', 'Sec. 12 - "fair"'],
  ['Иванов｜［1］', 'Ivanov/(1)'],
  ['a'.repeat(1_024), `${'a'.repeat(1_020)}...`],
])('description %# is made plain', ([text, plain]) => {
  expect(plainDescription(text)).toBe(plain);
});

test.for([
  ['Mary Ann Lee', 'Lee, Mary Ann'],
  ['Ana de la Cruz', 'de la Cruz, Ana'],
  ['John Smith, Jr.', 'Smith, John'],
  ['García Ruiz, Ana', 'Garcia Ruiz, Ana'],
  ['Sukarno', 'Sukarno'],
])('%s is written as %s', ([name, written]) => {
  expect(surnameFirst(name)).toBe(written);
});
