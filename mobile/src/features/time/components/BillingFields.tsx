import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import type { FormControl } from '@/components/form/field-props';
import { MoneyField } from '@/components/form/MoneyField';
import { SwitchField } from '@/components/form/SwitchField';
import { Group } from '@/components/layout/Group';
import { ListRow } from '@/components/layout/ListRow';
import type { ExpectedRate } from '@/features/entries/expected-rate';
import { CodeField } from '@/features/ledes/components/CodeField';
import { useHasLedes } from '@/features/ledes/hooks/useHasLedes';
import { useIsAdmin } from '@/services/session/useAccount';
import { useFormats } from '@/services/useFormats';

import type { TimeValues } from '../time-form';

interface Props {
  control: FormControl<TimeValues>;
  rate: ExpectedRate | null;
}

export function BillingFields({ control, rate }: Props): ReactNode {
  const formats = useFormats();
  const isAdmin = useIsAdmin();
  const hasLedes = useHasLedes();
  const hasOverride = useWatch({ control, name: 'rateOverride' }) !== '';
  const [isOverriding, setIsOverriding] = useState(hasOverride);
  const canStartOverride = isAdmin && !isOverriding;

  return (
    <>
      <Group>
        <SwitchField control={control} name="billable" label="Billable" />
        {rate && (
          <ListRow
            title="Rate"
            subtitle={rate.source}
            value={rate.rate === null ? null : formats.rate(rate.rate)}
            chevron={canStartOverride}
            onPress={canStartOverride ? () => setIsOverriding(true) : undefined}
          />
        )}
        {hasLedes && <CodeField control={control} name="taskCode" />}
        {hasLedes && <CodeField control={control} name="activityCode" />}
      </Group>
      {isOverriding && (
        <MoneyField
          control={control}
          name="rateOverride"
          label="Rate for this entry"
          hint="Leave it empty for the usual rate."
          autoFocus={!hasOverride}
          perHour
        />
      )}
    </>
  );
}
