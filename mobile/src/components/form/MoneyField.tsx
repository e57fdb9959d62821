import type { TypedNumber } from '@feenote/domain/typing/typed-numbers';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useFirmBasics } from '@/services/session/useAccount';
import { useFormats } from '@/services/useFormats';

import { NumberField } from './NumberField';
import type { TextFieldProps } from './TextField';

type Props<Values extends FieldValues> = TextFieldProps<Values> & {
  perHour?: boolean;
  typed?: TypedNumber;
};

export function MoneyField<Values extends FieldValues>({
  perHour,
  ...props
}: Props<Values>): ReactNode {
  const { typed } = useFormats();
  const { currency } = useFirmBasics();
  return (
    <NumberField<Values>
      typed={typed.money}
      unit={perHour ? `${currency} / h` : currency}
      {...props}
    />
  );
}
