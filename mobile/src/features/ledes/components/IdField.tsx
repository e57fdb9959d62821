import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/form/TextField';

export function IdField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  return <TextField autoCapitalize="characters" autoCorrect={false} {...props} />;
}
