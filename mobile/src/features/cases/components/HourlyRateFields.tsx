import { sortBy } from 'es-toolkit/array';
import { type ReactNode, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import type { FormControl } from '@/components/form/field-props';
import { MoneyField } from '@/components/form/MoneyField';
import { PickerSheet } from '@/components/form/PickerSheet';
import { IconButton } from '@/components/IconButton';
import { useAccount } from '@/services/session/useAccount';

import type { CaseValues } from '../case-form';

/** The case's hourly rate, and the people who have a rate of their own on it. */
export function HourlyRateFields({ control }: { control: FormControl<CaseValues> }): ReactNode {
  const team = useStore(useAccount().records.team.store);
  const { fields: rates, append, remove } = useFieldArray({ control, name: 'rates' });
  const [isPicking, setIsPicking] = useState(false);
  const candidates = [...team.values()]
    .filter(({ id, active }) => active && !rates.some((rate) => rate.userId === id))
    .map(({ id, name }) => ({ value: id, label: name }));

  return (
    <>
      <MoneyField
        control={control}
        name="hourlyRate"
        label="Hourly rate"
        hint="Leave it empty to bill each person’s default rate."
        perHour
      />
      {rates.map(({ id, userId }, index) => {
        const label = `Rate for ${team.get(userId)?.name ?? 'a colleague'}`;
        return (
          <MoneyField
            key={id}
            control={control}
            name={`rates.${index}.rate`}
            label={label}
            perHour
            trailing={
              <IconButton
                icon="remove-circle-outline"
                color="bad"
                label={`Remove: ${label}`}
                onPress={() => remove(index)}
              />
            }
          />
        );
      })}
      {candidates.length > 0 && (
        <Button
          label="Add a rate for one person"
          icon="add"
          variant="secondary"
          onPress={() => setIsPicking(true)}
        />
      )}
      {isPicking && (
        <PickerSheet
          title="Whose rate?"
          source={sortBy(candidates, ['label'])}
          onPick={(userId) => append({ userId, rate: '' })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
