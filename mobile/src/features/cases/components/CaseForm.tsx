import type { Case } from '@feenote/domain/api/cases';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { FormBody } from '@/components/form/FormBody';
import { MoneyField } from '@/components/form/MoneyField';
import { SegmentField } from '@/components/form/SegmentField';
import { TextField } from '@/components/form/TextField';
import { TitleField } from '@/components/form/TitleField';
import { ClientField } from '@/features/clients/components/ClientField';
import { IdField } from '@/features/ledes/components/IdField';
import { useHasLedes } from '@/features/ledes/hooks/useHasLedes';

import { CASE_STATUSES } from '../case-form';
import { HourlyRateFields } from './HourlyRateFields';
import { useCaseForm } from '../hooks/useCaseForm';

const BILLING_TYPES = [
  { value: 'hourly', label: 'Hourly' },
  { value: 'flat', label: 'Flat fee' },
] as const;

export function CaseForm({ matter, clientId }: { matter?: Case; clientId: string }): ReactNode {
  const { control, save, remove } = useCaseForm(matter, clientId);
  const billingType = useWatch({ control, name: 'billingType' });
  const hasLedes = useHasLedes();
  return (
    <FormBody control={control} footer={<Button label="Save" onPress={save} />}>
      <ClientField control={control} name="clientId" label="Client" />
      <TitleField control={control} name="title" label="Title" />
      <TextField
        control={control}
        name="matterNo"
        label="Matter number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {hasLedes && (
        <IdField
          control={control}
          name="clientMatterId"
          label="Client’s matter ID"
          hint="For LEDES, if the client has issued one."
        />
      )}
      {matter && (
        <SegmentField
          control={control}
          name="status"
          label="Status"
          hint="A closed case takes no new work, but can still be invoiced."
          segments={CASE_STATUSES}
        />
      )}
      <SegmentField control={control} name="billingType" label="Billing" segments={BILLING_TYPES} />
      {billingType === 'hourly' && <HourlyRateFields control={control} />}
      {billingType === 'flat' && (
        <MoneyField
          control={control}
          name="flatFee"
          label="Fee"
          hint="Charged on the first invoice. Expenses come on top."
        />
      )}
      {matter && <Button label="Delete case" variant="danger" onPress={() => remove(matter)} />}
    </FormBody>
  );
}
