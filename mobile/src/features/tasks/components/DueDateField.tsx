import { plusDays } from '@feenote/domain/days';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Chip } from '@/components/form/Chip';
import { DateButton } from '@/components/form/DateButton';
import type { FormControl } from '@/components/form/field-props';
import { Row } from '@/components/layout/Row';
import { useToday } from '@/services/useNow';

import type { TaskValues } from '../task-form';

export function DueDateField({ control }: { control: FormControl<TaskValues> }): ReactNode {
  const today = useToday();
  const { field, fieldState } = useController({ control, name: 'dueDate' });
  return (
    <>
      <DateButton
        label="Due date"
        error={fieldState.error?.message}
        placeholder="No due date"
        day={field.value}
        onPick={field.onChange}
      />
      <Row wrap>
        <Chip label="Today" onPress={() => field.onChange(today)} />
        <Chip label="Tomorrow" onPress={() => field.onChange(plusDays(today, 1))} />
        <Chip label="No date" onPress={() => field.onChange(null)} />
      </Row>
    </>
  );
}
