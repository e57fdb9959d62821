import type { ReactNode } from 'react';
import { type FieldValues, type Path, useController } from 'react-hook-form';

import { Field } from './Field';
import type { FieldProps } from './field-props';
import { Input, type InputProps } from './Input';

export type TextFieldProps<Values extends FieldValues> = FieldProps<Values, string> &
  InputProps & {
    /** Rewrites the text when the field is left. */
    tidy?: (text: string) => string;
    /** For a field too narrow for its error, which the form then shows across the row. */
    hidesError?: boolean;
    /** Another field whose error a change here may mend. */
    alsoChecks?: Path<Values>;
  };

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  const { control, name, label, hint, tidy, hidesError, alsoChecks, onBlur, ...inputProps } = props;
  const { field, fieldState } = useController({ control, name, rules: { deps: alsoChecks } });
  const { ref, value, onChange } = field;
  const error = fieldState.error?.message;

  return (
    <Field label={label} hint={hint} error={hidesError ? undefined : error}>
      <Input
        ref={ref}
        aria-label={label}
        accessibilityHint={error}
        value={value}
        onChangeText={onChange}
        onBlur={() => {
          if (tidy) onChange(tidy(value));
          onBlur?.();
        }}
        isInvalid={fieldState.invalid}
        {...inputProps}
      />
    </Field>
  );
}
