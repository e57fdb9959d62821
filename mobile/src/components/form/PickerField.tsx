import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import type { FieldProps } from './field-props';
import type { Option, OptionSource } from './options';
import { PickerButton } from './PickerButton';
import { PickerSheet } from './PickerSheet';

interface Props<Values extends FieldValues> extends FieldProps<Values, string> {
  placeholder?: string;
  optionOf: (value: string) => Option | undefined;
  source: OptionSource;
  emptyMessage?: string;
  /** Runs while the form still holds the earlier value. */
  beforePick?: (value: string) => void;
}

/** Picks one of many records, which the caller looks up and searches. */
export function PickerField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { control, name, label, hint, placeholder, optionOf, source, emptyMessage } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerButton
        ref={ref}
        label={label}
        hint={hint}
        error={fieldState.error?.message}
        chosen={optionOf(value)}
        placeholder={placeholder}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={label}
          source={source}
          chosenValue={value}
          emptyMessage={emptyMessage}
          onPick={(picked) => {
            props.beforePick?.(picked);
            onChange(picked);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
