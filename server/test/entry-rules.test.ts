import {
  addExpense,
  changeOf,
  finalInvoice,
  logTime,
  newExpense,
  newTime,
  push,
} from '@feenote/dev/testing/builders';
import { expect } from 'vitest';

import { test } from './fixtures.ts';

test.for([
  [{ minutes: 0 }, 'Enter at least 1 minute.'],
  [{ minutes: 1_441 }, 'An entry cannot be over 24 hours.'],
  [{ minutes: 1.5 }, 'Enter the time in whole minutes.'],
  [{ description: ' ' }, 'Describe the work, as the client will read it.'],
  [{ date: '2027-02-30' }, 'Choose a date.'],
  [{ date: 'today' }, 'Choose a date.'],
  [{ caseId: null }, 'Choose a case.'],
])('refuses time with %j', async ([fields, message], { admin, caseId }) => {
  expect(await push(admin, newTime({ caseId, ...fields }))).toMatchObject({
    outcome: 'refused',
    message,
  });
});

test.for([{ minutes: 1 }, { minutes: 1_440 }, { billable: false, description: '' }])(
  'takes time with %j',
  async (fields, { admin, caseId }) => {
    expect(await logTime(admin, { caseId, ...fields })).toMatchObject(fields);
  },
);

test.for([
  [{ unitCost: 0 }, 'Enter an amount above zero.'],
  [{ unitCost: 72.555 }, 'Use fewer decimals.'],
  [{ quantity: -1 }, 'Enter a quantity above zero.'],
  [{ unitCost: 1e11, quantity: 100 }, 'That amount is too large.'],
  [{ category: '' }, 'Choose a category.'],
])('refuses an expense with %j', async ([fields, message], { admin, caseId }) => {
  expect(await push(admin, newExpense({ caseId, ...fields }))).toMatchObject({
    outcome: 'refused',
    message,
  });
});

test('prices mileage at a fraction of a cent', async ({ admin, caseId }) => {
  expect((await addExpense(admin, { caseId, unitCost: 72.5, quantity: 37 })).amount).toBe(2_683);
});

test('a closed case takes no new entry', async ({ admin, caseId }) => {
  await admin.patch(`/cases/${caseId}`, { status: 'closed' });

  expect((await push(admin, newExpense({ caseId }))).message).toMatch('This case is closed');
});

test.for([
  ['an edit to invoiced time', logTime, { minutes: 5 }],
  ['deleting invoiced time', logTime, null],
  ['an edit to an invoiced expense', addExpense, { quantity: 2 }],
  ['deleting an invoiced expense', addExpense, null],
])('refuses %s', async ([, add, fields], { admin, caseId }) => {
  const entry = await add(admin, { caseId });
  const invoice = await finalInvoice(admin, { caseId });

  expect(await push(admin, changeOf(entry, fields))).toMatchObject({
    outcome: 'refused',
    record: { invoiceId: invoice.id, amount: entry.amount },
  });
});
