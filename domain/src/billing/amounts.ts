import Big from 'big.js';

export interface InvoiceTotals {
  subtotal: number;
  tax: number;
  total: number;
}

export function timeAmount(time: { minutes: number; rate: number; billable: boolean }): number {
  if (!time.billable) return 0;
  return roundHalfUp(Big(time.rate).times(time.minutes).div(60));
}

export function expenseCost(expense: { unitCost: number; quantity: number }): number {
  return roundHalfUp(Big(expense.unitCost).times(expense.quantity));
}

export function expenseAmount(expense: {
  unitCost: number;
  quantity: number;
  billable: boolean;
}): number {
  return expense.billable ? expenseCost(expense) : 0;
}

export function totalAmount(items: readonly { amount: number }[]): number {
  return items.reduce((total, item) => total + item.amount, 0);
}

export function invoiceTotals(subtotal: number, discount: number, taxPct: number): InvoiceTotals {
  const taxable = subtotal - discount;
  const tax = roundHalfUp(Big(taxable).times(taxPct).div(100));
  return { subtotal, tax, total: taxable + tax };
}

function roundHalfUp(exact: Big): number {
  return exact.round(0, Big.roundHalfUp).toNumber();
}
