import {
  type BooksSetup,
  booksSetupSchema,
  type Choice,
  type SetupForm,
} from '@feenote/domain/api/accounting';

import type { Option } from '@/components/form/options';

export const NO_TAX: Option = { value: 'feenote-no-tax', label: 'We charge no tax' };

export const booksFormSchema = booksSetupSchema.extend({
  taxCodeId: booksSetupSchema.shape.taxCodeId.transform((id) => (id === NO_TAX.value ? null : id)),
});

export function booksFormValues({ values }: SetupForm): Record<keyof BooksSetup, string> {
  return {
    feesAccountId: values.feesAccountId ?? '',
    expensesAccountId: values.expensesAccountId ?? '',
    depositAccountId: values.depositAccountId ?? '',
    taxCodeId: values.taxCodeId ?? NO_TAX.value,
    syncFrom: values.syncFrom,
  };
}

export function optionOf({ id, name }: Choice): Option {
  return { value: id, label: name };
}
