import { type ExpenseFields, expenseFieldsSchema } from '@feenote/domain/api/entries';
import type { TypedNumbers } from '@feenote/domain/typing/typed-numbers';
import { z } from 'zod';

export interface ExpenseValues extends Omit<ExpenseFields, 'unitCost' | 'quantity'> {
  unitCost: string;
  quantity: string;
  /** Makes the form ask before it drops a photo, which is itself held outside the form. */
  isReceiptEdited: boolean;
}

export const BLANK_EXPENSE: Omit<ExpenseValues, 'caseId' | 'date'> = {
  category: '',
  description: '',
  unitCost: '',
  quantity: '1',
  billable: true,
  expenseCode: null,
  isReceiptEdited: false,
};

export function expenseFormSchema(typed: TypedNumbers): z.ZodType<ExpenseFields, object> {
  const numbersRead: z.ZodType<unknown, object> = z.looseObject({
    unitCost: typed.unitCost,
    quantity: typed.number,
  });
  return numbersRead.pipe(expenseFieldsSchema);
}

export function toExpenseValues(fields: ExpenseFields, typed: TypedNumbers): ExpenseValues {
  return {
    ...fields,
    unitCost: typed.unitCost.encode(fields.unitCost),
    quantity: typed.number.encode(fields.quantity),
    isReceiptEdited: false,
  };
}
