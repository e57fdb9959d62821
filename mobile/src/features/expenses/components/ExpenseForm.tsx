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
import { ReceiptField } from '@/features/receipts/components/ReceiptField';
import { useReceiptDraft } from '@/features/receipts/hooks/useReceiptDraft';
import { useFormats } from '@/services/useFormats';
import { useToday } from '@/services/useNow';
import { type LocalRecord, shownFields } from '@/storage/local-record';

import {
  BLANK_EXPENSE,
  EXPENSE_CATEGORIES,
  expenseFormSchema,
  toExpenseValues,
} from '../expense-form';
import { ExpenseSaveBar } from './ExpenseSaveBar';

interface Props {
  opened: LocalRecord<'expense'>;
  likelyCaseId: string;
}

const CATEGORY_OPTIONS = EXPENSE_CATEGORIES.map((name) => ({ value: name, label: name }));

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

  return (
    <FormBody
      control={control}
      footer={<ExpenseSaveBar control={control} onSave={save} disabled={receipt.isPicking} />}
    >
      <CaseField control={control} name="caseId" label="Case" />
      <Grid minWidth={140}>
        <DateField control={control} name="date" label="Date" />
        <SelectField
          control={control}
          name="category"
          label="Category"
          options={CATEGORY_OPTIONS}
        />
      </Grid>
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
      </Group>
      {existing && <Button label="Delete expense" variant="danger" onPress={remove} />}
    </FormBody>
  );
}
