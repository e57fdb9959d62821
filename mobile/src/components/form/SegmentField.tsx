import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Field } from './Field';
import type { FieldProps } from './field-props';
import { type Segment, Segments } from '../layout/Segments';

interface Props<Values extends FieldValues, Value> extends FieldProps<Values, Value> {
  segments: readonly Segment<Value>[];
}

export function SegmentField<Values extends FieldValues, Value>(
  props: Props<Values, Value>,
): ReactNode {
  const { control, name, label, hint, segments } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Segments<Value> segments={segments} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
