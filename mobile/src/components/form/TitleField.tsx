import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

/** One line of text that wraps, so that a long title can be read whole. */
export function TitleField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  return (
    <TextField multiline grows submitBehavior="blurAndSubmit" enterKeyHint="done" {...props} />
  );
}
