import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

/** A form's `control`, whatever its schema turns the values into. */
export type FormControl<Values extends FieldValues> = Control<Values, unknown, unknown>;

/** Ties a field to one value of a form. `name` may only point at a value of the field's type. */
export interface FieldProps<Values extends FieldValues, Value> {
  control: FormControl<Values>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
}
