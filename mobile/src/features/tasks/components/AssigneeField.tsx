import { sortBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FormControl } from '@/components/form/field-props';
import type { Option } from '@/components/form/options';
import { PickerField } from '@/components/form/PickerField';
import { useAccount, useMe } from '@/services/session/useAccount';

import type { TaskValues } from '../task-form';

export function AssigneeField({ control }: { control: FormControl<TaskValues> }): ReactNode {
  const me = useMe();
  const team = useStore(useAccount().records.team.store);
  const colleagues = [...team.values()].filter(({ id, active }) => active && id !== me.id);

  function optionOf(id: string): Option {
    const person = id === me.id ? me : team.get(id);
    return { value: id, label: person?.name ?? 'A colleague' };
  }

  return (
    <PickerField
      control={control}
      name="assigneeId"
      label="Assigned to"
      optionOf={optionOf}
      source={[me, ...sortBy(colleagues, ['name'])].map(({ id }) => optionOf(id))}
    />
  );
}
