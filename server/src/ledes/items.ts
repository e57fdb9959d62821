import type { InvoiceLine } from '@feenote/domain/api/invoices';
import { totalAmount } from '@feenote/domain/billing/amounts';
import type { Day } from '@feenote/domain/days';
import type { CodeName } from '@feenote/domain/ledes/utbms';

import { type Figures, lumpFigures, timeFigures, unitFigures, writeMoney } from './figures.ts';
import type { LedesSource } from './source.ts';
import { inSteps } from '../jobs/in-steps.ts';

/** What differs from row to row of a LEDES file. */
export interface Item
  extends Figures, Partial<Pick<InvoiceLine, CodeName | 'userId' | 'timekeeper'>> {
  /** A fee, an expense, or an invoice-level adjustment to either. */
  type: 'F' | 'E' | 'IF' | 'IE';
  date: Day;
  description: string;
}

const OTHER_EXPENSE = 'E124';

export async function listItems(source: LedesSource): Promise<Item[]> {
  const { lines, discount, tax } = source.invoice;
  const fees = lines.filter((line) => line.kind !== 'expense');
  const offFees = Math.min(discount, totalAmount(fees));
  const offExpenses = discount - offFees;
  // Some receivers take only one IF row, so a flat fee's row carries the discount.
  const hasFlatFee = fees.some((line) => line.kind === 'flat');

  function toItem(line: InvoiceLine): Item {
    if (line.kind === 'flat') return flatFeeItem(source, line, offFees);
    return line.kind === 'time' ? timeItem(source, line) : expenseItem(source, line);
  }

  const items = (await inSteps(lines, (part) => part.map(toItem))).flat();
  if (offFees > 0 && !hasFlatFee) items.push(discountItem(source, 'IF', offFees));
  if (offExpenses > 0) items.push(discountItem(source, 'IE', offExpenses));
  if (tax > 0) items.push(taxItem(source));
  return items;
}

function timeItem({ firm }: LedesSource, line: InvoiceLine): Item {
  return { type: 'F', ...line, ...timeFigures(line, firm.currency) };
}

function expenseItem({ firm }: LedesSource, line: InvoiceLine): Item {
  const { date, description, expenseCode, quantity } = line;
  const figures = unitFigures(String(quantity), line, firm.currency);
  return { type: 'E', date, description, expenseCode, ...figures };
}

function flatFeeItem({ firm }: LedesSource, line: InvoiceLine, discount: number): Item {
  const note = discount > 0 ? `, less a discount of ${writeMoney(discount, firm.currency)}` : '';
  return {
    type: 'IF',
    date: line.date,
    description: line.description + note,
    taskCode: line.taskCode,
    ...lumpFigures(line.amount - discount, firm.currency),
  };
}

function discountItem({ invoice, firm }: LedesSource, type: 'IF' | 'IE', amount: number): Item {
  return {
    type,
    date: invoice.periodEnd,
    description: 'Discount',
    expenseCode: type === 'IE' ? OTHER_EXPENSE : null,
    ...lumpFigures(-amount, firm.currency),
  };
}

/** 1998B has no field for tax, so it goes as an expense. */
function taxItem({ invoice, firm }: LedesSource): Item {
  return {
    type: 'E',
    date: invoice.periodEnd,
    description: `Tax at ${invoice.taxPct}%`,
    expenseCode: OTHER_EXPENSE,
    ...unitFigures('1', { rate: invoice.tax, amount: invoice.tax }, firm.currency),
  };
}
