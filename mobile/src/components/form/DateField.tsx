import type { Day } from '@feenote/domain/days';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { useDevice } from '@/device/useDevice';
import { useFormats } from '@/services/useFormats';

import type { FieldProps } from './field-props';
import { PickerButton } from './PickerButton';

export function DateField<Values extends FieldValues>(props: FieldProps<Values, Day>): ReactNode {
  const { control, name, label, hint } = props;
  const { DatePicker } = useDevice();
  const formats = useFormats();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  function pick(day: Day): void {
    setIsOpen(false);
    field.onChange(day);
  }

  return (
    <>
      <PickerButton
        label={label}
        hint={hint}
        error={fieldState.error?.message}
        chosen={{ label: formats.day(field.value) }}
        icon="calendar-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DatePicker day={field.value} onPick={pick} onCancel={() => setIsOpen(false)} />}
    </>
  );
}
