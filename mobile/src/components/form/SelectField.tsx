import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { FieldProps } from './field-props';
import type { Option } from './options';
import { PickerField } from './PickerField';

interface Props<Values extends FieldValues> extends FieldProps<Values, string> {
  options: Option[];
  beforePick?: (value: string) => void;
}

/** Picks from a fixed list. A stored value that is not on the list shows as it is. */
export function SelectField<Values extends FieldValues>({
  options,
  ...props
}: Props<Values>): ReactNode {
  function optionOf(value: string): Option | undefined {
    if (value === '') return undefined;
    return options.find((option) => option.value === value) ?? { value, label: value };
  }
  return <PickerField optionOf={optionOf} source={options} {...props} />;
}
