import { type Day, plusDays } from '@feenote/domain/days';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import { Chip } from '@/components/form/Chip';
import type { FormControl } from '@/components/form/field-props';
import { PickerButton } from '@/components/form/PickerButton';
import { Row } from '@/components/layout/Row';
import { useDevice } from '@/device/useDevice';
import { useFormats } from '@/services/useFormats';
import { useToday } from '@/services/useNow';

import type { TaskValues } from '../task-form';

export function DueDateField({ control }: { control: FormControl<TaskValues> }): ReactNode {
  const { DatePicker } = useDevice();
  const formats = useFormats();
  const today = useToday();
  const { field, fieldState } = useController({ control, name: 'dueDate' });
  const [isPicking, setIsPicking] = useState(false);

  function pick(day: Day | null): void {
    setIsPicking(false);
    field.onChange(day);
  }

  return (
    <>
      <PickerButton
        label="Due date"
        error={fieldState.error?.message}
        chosen={field.value === null ? undefined : { label: formats.day(field.value) }}
        placeholder="No due date"
        icon="calendar-outline"
        onPress={() => setIsPicking(true)}
      />
      <Row wrap>
        <Chip label="Today" onPress={() => pick(today)} />
        <Chip label="Tomorrow" onPress={() => pick(plusDays(today, 1))} />
        <Chip label="No date" onPress={() => pick(null)} />
      </Row>
      {isPicking && (
        <DatePicker day={field.value ?? today} onPick={pick} onCancel={() => setIsPicking(false)} />
      )}
    </>
  );
}
