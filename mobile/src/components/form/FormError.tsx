import type { ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';

import type { FormControl } from './field-props';
import { Notice } from '../feedback/Notice';

interface Props<Values extends FieldValues> {
  control: FormControl<Values>;
}

/** A failure that belongs to no one field. */
export function FormError<Values extends FieldValues>({ control }: Props<Values>): ReactNode {
  const message = useFormState({ control }).errors.root?.message;
  if (!message) return null;
  return <Notice tone="bad" message={message} />;
}
