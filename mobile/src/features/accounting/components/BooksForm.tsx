import { accountingSchema, type BooksSetup, type SetupForm } from '@feenote/domain/api/accounting';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { DateField } from '@/components/form/DateField';
import { FormBody } from '@/components/form/FormBody';
import { SelectField } from '@/components/form/SelectField';
import { useModalForm } from '@/components/form/useModalForm';
import { useOnlineChange } from '@/services/queries/useOnlineChange';
import { useFormats } from '@/services/useFormats';

import { booksFormSchema, booksFormValues, NO_TAX, optionOf } from '../books-form';
import { SETUP_URL } from '../queries';

interface Props {
  setup: SetupForm;
  isFirstTime: boolean;
}

export function BooksForm({ setup, isFirstTime }: Props): ReactNode {
  const { number } = useFormats();
  const change = useOnlineChange();
  const { control, submit, finish } = useModalForm(booksFormSchema, booksFormValues(setup));
  const income = setup.incomeAccounts.map(optionOf);
  const taxes = setup.taxCodes.map((tax) => ({
    ...optionOf(tax),
    note: `${number(tax.percent)}%`,
  }));

  async function save(fields: BooksSetup): Promise<void> {
    await change((api) => api.post(SETUP_URL, accountingSchema, fields));
    finish(isFirstTime ? 'Syncing has started' : 'Sync settings saved');
  }

  return (
    <FormBody
      control={control}
      footer={
        <Button label={isFirstTime ? 'Start syncing' : 'Save'} onPress={() => submit(save)} />
      }
    >
      {setup.warnings.map((warning) => (
        <Notice key={warning} tone="caution" message={warning} />
      ))}
      <SelectField control={control} name="feesAccountId" label="Fees go to" options={income} />
      <SelectField
        control={control}
        name="expensesAccountId"
        label="Billed expenses go to"
        options={income}
      />
      <SelectField
        control={control}
        name="depositAccountId"
        label="Payments go to"
        hint="Your operating account, never a trust account."
        options={setup.depositAccounts.map(optionOf)}
      />
      <SelectField
        control={control}
        name="taxCodeId"
        label="Tax code"
        options={[NO_TAX, ...taxes]}
      />
      <DateField
        control={control}
        name="syncFrom"
        label="Sync from"
        hint="Earlier invoices stay out. Start after the last one that was entered by hand."
      />
    </FormBody>
  );
}
