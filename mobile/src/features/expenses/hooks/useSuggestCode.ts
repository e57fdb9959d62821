import type { SchemaForm } from '@/components/form/useSchemaForm';
import { findLastEntry } from '@/features/entries/find-last-entry';
import { useHasLedes } from '@/features/ledes/hooks/useHasLedes';
import { useAccount } from '@/services/session/useAccount';

import { CODE_BY_CATEGORY } from '../categories';
import type { ExpenseValues } from '../expense-form';

type Form = Pick<SchemaForm<ExpenseValues, unknown>, 'getValues' | 'setValue'>;
type Choices = Pick<ExpenseValues, 'caseId' | 'category'>;

/** Makes the code follow a new case or category, unless the person has chosen another code. */
export function useSuggestCode({ getValues, setValue }: Form): (change: Partial<Choices>) => void {
  const hasLedes = useHasLedes();
  const { store } = useAccount().records.editable.expense;

  function codeFor({ caseId, category }: Choices): string | null {
    const last = findLastEntry(
      store.getState(),
      (expense) => expense.caseId === caseId && expense.category === category,
    );
    return last?.expenseCode ?? CODE_BY_CATEGORY.get(category) ?? null;
  }

  return (change) => {
    if (!hasLedes) return;
    const values = getValues();
    const isChosen = values.expenseCode !== null && values.expenseCode !== codeFor(values);
    if (!isChosen) setValue('expenseCode', codeFor({ ...values, ...change }));
  };
}
