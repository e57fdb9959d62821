import { expect, test } from 'vitest';

import { expenseAmount, invoiceTotals, timeAmount } from '../src/billing/amounts.ts';

test.for([
  [90, 20_000, 30_000],
  [50, 10_000, 8_333],
  [15, 2_750, 688],
  [69, 18_750, 21_563],
])('%d minutes at %d come to %d', ([minutes, rate, amount]) => {
  expect(timeAmount({ minutes, rate, billable: true })).toBe(amount);
});

test('non-billable time comes to nothing', () => {
  expect(timeAmount({ minutes: 60, rate: 20_000, billable: false })).toBe(0);
});

test('mileage rounds once, after multiplying', () => {
  expect(expenseAmount({ unitCost: 72.5, quantity: 37, billable: true })).toBe(2_683);
});

test('a non-billable expense comes to nothing', () => {
  expect(expenseAmount({ unitCost: 4_500, quantity: 1, billable: false })).toBe(0);
});

test('tax applies after the discount', () => {
  expect(invoiceTotals(20_000, 2_000, 10)).toEqual({ subtotal: 20_000, tax: 1_800, total: 19_800 });
});

test('half a cent of tax rounds up', () => {
  expect(invoiceTotals(10_000, 0, 8.875).tax).toBe(888);
});
