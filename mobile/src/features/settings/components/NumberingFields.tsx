import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { FormControl } from '@/components/form/field-props';
import { FieldNote } from '@/components/form/FieldNote';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { Column } from '@/components/layout/Column';
import { Grid } from '@/components/layout/Grid';
import { useFormats } from '@/services/useFormats';

import type { BillingValues } from '../billing-form';

export function NumberingFields({ control }: { control: FormControl<BillingValues> }): ReactNode {
  const { typed } = useFormats();
  const [prefix, nextNumber] = useWatch({ control, name: ['invoicePrefix', 'nextInvoiceNo'] });
  const example = `${prefix.trim()}${typed.number.safeDecode(nextNumber).data ?? '…'}`;

  return (
    <Column gap="tiny">
      <Grid>
        <TextField
          control={control}
          name="invoicePrefix"
          label="Invoice prefix"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <NumberField
          control={control}
          name="nextInvoiceNo"
          label="Next number"
          typed={typed.number}
          inputMode="numeric"
        />
      </Grid>
      <FieldNote hint={`Next is ${example}. It can only go up.`} />
    </Column>
  );
}
