import type { Day } from '@feenote/domain/days';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { DateButton } from './DateButton';
import type { FieldProps } from './field-props';

export function DateField<Values extends FieldValues>(props: FieldProps<Values, Day>): ReactNode {
  const { control, name, label, hint } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <DateButton
      ref={ref}
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      day={value}
      onPick={onChange}
    />
  );
}
