import type { TypedNumber } from '@feenote/domain/typing/typed-numbers';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Text } from '../Text';
import { TextField, type TextFieldProps } from './TextField';

type Props<Values extends FieldValues> = TextFieldProps<Values> & {
  typed: TypedNumber;
  unit?: string;
};

const LONGEST_NUMBER = 24;

/** When it is left, it shows the number that it understood: `1,500` becomes `1500.00`. */
export function NumberField<Values extends FieldValues>({
  typed,
  unit,
  trailing,
  ...props
}: Props<Values>): ReactNode {
  function tidy(text: string): string {
    const number = typed.safeDecode(text);
    return number.success ? typed.encode(number.data) : text;
  }

  const unitLabel = (
    <Text variant="caption" color="quiet">
      {unit}
    </Text>
  );
  return (
    <TextField<Values>
      inputMode="decimal"
      maxLength={LONGEST_NUMBER}
      selectTextOnFocus
      tidy={tidy}
      trailing={
        <>
          {Boolean(unit) && unitLabel}
          {trailing}
        </>
      }
      {...props}
    />
  );
}
