import { expect, test } from 'vitest';

import { draftProblem } from '../src/billing/draft-rules.ts';
import {
  balanceOf,
  canVoid,
  excessOf,
  isOverdue,
  issuedStatus,
} from '../src/billing/invoice-state.ts';
import { LIMITS } from '../src/limits.ts';

test.for([
  [100, 0, 'final'],
  [100, 1, 'partially_paid'],
  [100, 100, 'paid'],
  [100, 120, 'paid'],
  [0, 0, 'paid'],
])('a total of %d with %d paid is %s', ([total, paid, status]) => {
  expect(issuedStatus(total, paid)).toBe(status);
});

test.for([
  ['draft', 0, false],
  ['final', 0, true],
  ['partially_paid', 50, true],
  ['paid', 100, false],
  ['paid', 0, true],
  ['void', 0, false],
])('whether a %s invoice with %d paid can be voided is %s', ([status, paid, allowed]) => {
  expect(canVoid({ status, total: 100, paid })).toBe(allowed);
});

test('an invoice is overdue only after its due date', () => {
  const invoice = { status: 'final', dueDate: '2027-01-31' };
  expect(isOverdue(invoice, '2027-01-31')).toBe(false);
  expect(isOverdue(invoice, '2027-02-01')).toBe(true);
});

test.for(['draft', 'paid', 'void'])('a %s invoice is never overdue', (status) => {
  expect(isOverdue({ status, dueDate: '2027-01-31' }, '2027-06-01')).toBe(false);
});

test('money above the total is excess, never a negative balance', () => {
  const invoice = { status: 'paid', total: 100, paid: 120 };
  expect([balanceOf(invoice), excessOf(invoice)]).toEqual([0, 20]);
});

test('refuses a draft that tax takes over the largest amount', () => {
  const terms = { periodStart: '2027-01-01', periodEnd: '2027-01-31', discount: 0, taxPct: 1 };
  expect(draftProblem(terms, LIMITS.amount).message).toMatch('too much for one invoice');
});
