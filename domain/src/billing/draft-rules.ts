import type { DraftFields } from '../api/invoices.ts';
import { LIMITS } from '../limits.ts';
import { invoiceTotals } from './amounts.ts';

type Terms = Pick<DraftFields, 'periodStart' | 'periodEnd' | 'discount' | 'taxPct'>;

interface DraftProblem {
  field: 'periodEnd' | 'discount';
  message: string;
}

export function draftProblem(terms: Terms, subtotal: number): DraftProblem | null {
  if (terms.periodEnd < terms.periodStart) {
    return { field: 'periodEnd', message: 'The period cannot end before it starts.' };
  }
  if (terms.discount > subtotal) {
    return { field: 'discount', message: 'The discount cannot be more than the subtotal.' };
  }
  if (invoiceTotals(subtotal, terms.discount, terms.taxPct).total > LIMITS.amount) {
    return { field: 'periodEnd', message: 'That is too much for one invoice. Shorten the period.' };
  }
  return null;
}
