import { expenseCost } from '@feenote/domain/billing/amounts';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { FormControl } from '@/components/form/field-props';
import type { Action } from '@/components/useAction';
import { SaveBar } from '@/features/entries/components/SaveBar';
import { useFormats } from '@/services/useFormats';

import type { ExpenseValues } from '../expense-form';

interface Props {
  control: FormControl<ExpenseValues>;
  onSave: Action;
  disabled: boolean;
}

export function ExpenseSaveBar({ control, onSave, disabled }: Props): ReactNode {
  const { money, number, typed } = useFormats();
  const [costText, quantityText, billable] = useWatch({
    control,
    name: ['unitCost', 'quantity', 'billable'],
  });
  const unitCost = typed.unitCost.safeDecode(costText).data ?? 0;
  const quantity = typed.number.safeDecode(quantityText).data ?? 0;
  return (
    <SaveBar
      working={billable ? `${number(quantity)} × ${money(unitCost)}` : 'Non-billable'}
      value={money(expenseCost({ unitCost, quantity }))}
      onSave={onSave}
      disabled={disabled}
    />
  );
}
