import type { ReactNode } from 'react';

import { DateField } from '@/components/form/DateField';
import type { FormControl } from '@/components/form/field-props';
import { MoneyField } from '@/components/form/MoneyField';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { Grid } from '@/components/layout/Grid';
import { useFormats } from '@/services/useFormats';

import type { BuilderValues } from '../builder-form';

export function TermsFields({ control }: { control: FormControl<BuilderValues> }): ReactNode {
  const { typed } = useFormats();
  return (
    <>
      <Grid>
        <MoneyField control={control} name="discount" label="Discount" placeholder="0" />
        <NumberField
          control={control}
          name="taxPct"
          label="Tax"
          placeholder="0"
          typed={typed.percent}
          unit="%"
        />
      </Grid>
      <DateField control={control} name="dueDate" label="Due" />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Printed on the invoice"
        multiline
      />
    </>
  );
}
