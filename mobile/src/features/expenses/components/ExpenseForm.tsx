import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Button } from '@/components/Button';
import { DateField } from '@/components/form/DateField';
import { FormBody } from '@/components/form/FormBody';
import { MoneyField } from '@/components/form/MoneyField';
import { NumberField } from '@/components/form/NumberField';
import { SelectField } from '@/components/form/SelectField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { useModalForm } from '@/components/form/useModalForm';
import { Grid } from '@/components/layout/Grid';
import { Group } from '@/components/layout/Group';
import { CaseField } from '@/features/cases/components/CaseField';
import { useEntryActions } from '@/features/entries/hooks/useEntryActions';
import { CodeField } from '@/features/ledes/components/CodeField';
import { useHasLedes } from '@/features/ledes/hooks/useHasLedes';
import { ReceiptField } from '@/features/receipts/components/ReceiptField';
import { useReceiptDraft } from '@/features/receipts/hooks/useReceiptDraft';
import { useFormats } from '@/services/useFormats';
import { useToday } from '@/services/useNow';
import { type LocalRecord, shownFields } from '@/storage/local-record';

import { CATEGORY_OPTIONS } from '../categories';
import { BLANK_EXPENSE, expenseFormSchema, toExpenseValues } from '../expense-form';
import { ExpenseSaveBar } from './ExpenseSaveBar';
import { useSuggestCode } from '../hooks/useSuggestCode';

interface Props {
  opened: LocalRecord<'expense'>;
  likelyCaseId: string;
}

export function ExpenseForm({ opened, likelyCaseId }: Props): ReactNode {
  const { typed } = useFormats();
  const today = useToday();
  const existing = shownFields(opened);
  const form = useModalForm(
    expenseFormSchema(typed),
    existing
      ? toExpenseValues(existing, typed)
      : { ...BLANK_EXPENSE, caseId: likelyCaseId, date: today },
  );
  const { control } = form;
  const { field: receiptEdited } = useController({ control, name: 'isReceiptEdited' });
  const receipt = useReceiptDraft(opened, () => receiptEdited.onChange(true));
  const { save, remove } = useEntryActions(opened, form, receipt.save);
  const hasLedes = useHasLedes();
  const suggestCode = useSuggestCode(form);

  return (
    <FormBody
      control={control}
      footer={<ExpenseSaveBar control={control} onSave={save} disabled={receipt.isPicking} />}
    >
      <CaseField
        control={control}
        name="caseId"
        label="Case"
        beforePick={(caseId) => suggestCode({ caseId })}
      />
      <DateField control={control} name="date" label="Date" />
      <SelectField
        control={control}
        name="category"
        label="Category"
        options={CATEGORY_OPTIONS}
        beforePick={(category) => suggestCode({ category })}
      />
      <Grid minWidth={140}>
        <MoneyField control={control} name="unitCost" label="Amount" typed={typed.unitCost} />
        <NumberField control={control} name="quantity" label="Quantity" typed={typed.number} />
      </Grid>
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder="What was it for?"
        multiline
      />
      <ReceiptField opened={opened} draft={receipt} />
      <Group>
        <SwitchField control={control} name="billable" label="Billable" />
        {hasLedes && <CodeField control={control} name="expenseCode" />}
      </Group>
      {existing && <Button label="Delete expense" variant="danger" onPress={remove} />}
    </FormBody>
  );
}
