import { firmChoicesSchema } from '@feenote/domain/api/firm';
import type { ReactNode } from 'react';

import type { FormControl } from '@/components/form/field-props';
import type { Option } from '@/components/form/options';
import { SelectField } from '@/components/form/SelectField';
import { useOnlineRecord } from '@/services/queries/useOnlineRecord';

import type { BillingValues } from '../billing-form';

export function RegionFields({ control }: { control: FormControl<BillingValues> }): ReactNode {
  const { currencies = [], timeZones = [] } =
    useOnlineRecord('/firm/choices', firmChoicesSchema).data ?? {};
  return (
    <>
      <SelectField
        control={control}
        name="currency"
        label="Currency"
        hint="It can change until the first invoice is final."
        options={currencies.map(({ code, name }) => ({ value: code, label: `${name} (${code})` }))}
      />
      <SelectField
        control={control}
        name="timeZone"
        label="Time zone"
        hint="It dates invoices, and decides when they are overdue."
        options={timeZones.map(toZoneOption)}
      />
    </>
  );
}

/** `America/New_York` reads as `New York, America`. */
function toZoneOption(zone: string): Option {
  return { value: zone, label: zone.replaceAll('_', ' ').split('/').reverse().join(', ') };
}
