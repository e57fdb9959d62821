import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { DateField } from '@/components/form/DateField';
import { FormBody } from '@/components/form/FormBody';
import { FormScreen } from '@/components/form/FormScreen';
import { MoneyField } from '@/components/form/MoneyField';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { Grid } from '@/components/layout/Grid';
import { TextButton } from '@/components/TextButton';
import { Totals } from '@/features/invoices/components/Totals';
import { useFormats } from '@/services/useFormats';

import { useBuilder } from '../hooks/useBuilder';
import type { Materials } from '../queries';
import { BilledCase } from './BilledCase';
import { EntryChecklist } from './EntryChecklist';
import { FlatFeeGroup } from './FlatFeeGroup';
import { UnpricedNotice } from './UnpricedNotice';

interface Props {
  title: string;
  materials: Materials;
  onChangeCase: () => void;
}

export function BuilderForm({ title, materials, onChangeCase }: Props): ReactNode {
  const { typed } = useFormats();
  const { control, selection, preview, saveDraft, saveAndFinalize } = useBuilder(materials);
  const { matter, draft } = materials;

  const footer = (
    <>
      <Totals sums={selection.sums} />
      <Grid minWidth={90}>
        <Button label="Save draft" variant="secondary" onPress={saveDraft} />
        <Button label="Finalize" onPress={saveAndFinalize} disabled={!selection.hasLines} />
      </Grid>
    </>
  );

  return (
    <FormScreen title={title} action={<TextButton label="Preview" onPress={preview} />}>
      <FormBody control={control} footer={footer}>
        <BilledCase control={control} matter={matter} onChange={draft ? undefined : onChangeCase} />
        <Grid minWidth={140}>
          <DateField control={control} name="periodStart" label="From" />
          <DateField control={control} name="periodEnd" label="To" />
        </Grid>
        {matter.billingType === 'flat' && <FlatFeeGroup control={control} matter={matter} />}
        <UnpricedNotice ticked={selection.ticked} />
        <EntryChecklist control={control} selection={selection} materials={materials} />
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
      </FormBody>
    </FormScreen>
  );
}
