import type { Firm, FirmChanges } from '@feenote/domain/api/firm';
import { BILLING_INCREMENTS } from '@feenote/domain/billing/duration';
import { formatCount } from '@feenote/domain/formats';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { FormBody } from '@/components/form/FormBody';
import { NumberField } from '@/components/form/NumberField';
import { SegmentField } from '@/components/form/SegmentField';
import { useModalForm } from '@/components/form/useModalForm';
import { Grid } from '@/components/layout/Grid';
import { IdField } from '@/features/ledes/components/IdField';
import { useFormats } from '@/services/useFormats';

import { billingFormSchema, toBillingValues } from '../billing-form';
import { useSaveFirm } from '../queries';
import { NumberingFields } from './NumberingFields';
import { RegionFields } from './RegionFields';

const INCREMENTS = BILLING_INCREMENTS.map((value) => ({
  value,
  label: formatCount(value, 'minute'),
}));

export function BillingForm({ firm }: { firm: Firm }): ReactNode {
  const { typed } = useFormats();
  const saveFirm = useSaveFirm(firm);
  const { control, submit, finish } = useModalForm(
    billingFormSchema(typed),
    toBillingValues(firm, typed),
  );

  async function save(fields: FirmChanges): Promise<void> {
    await saveFirm(fields);
    finish('Billing settings saved');
  }

  return (
    <FormBody control={control} footer={<Button label="Save" onPress={() => submit(save)} />}>
      <RegionFields control={control} />
      <NumberingFields control={control} />
      <Grid>
        <NumberField
          control={control}
          name="termsDays"
          label="Payment terms"
          typed={typed.number}
          inputMode="numeric"
          unit="days"
        />
        <NumberField
          control={control}
          name="defaultTaxPct"
          label="Default tax"
          typed={typed.percent}
          unit="%"
        />
      </Grid>
      <SegmentField
        control={control}
        name="billingIncrement"
        label="Round new time up to"
        segments={INCREMENTS}
      />
      <IdField
        control={control}
        name="ledesFirmId"
        label="LEDES firm ID"
        hint="Only for clients who take electronic bills."
      />
    </FormBody>
  );
}
