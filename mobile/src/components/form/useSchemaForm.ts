import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { ApiError, messageOf } from '@/services/api/errors';

export interface SchemaForm<Values extends FieldValues, Output> extends UseFormReturn<
  Values,
  unknown,
  Output
> {
  /** Checks the form and hands its clean values to `save`. What that throws shows in the form. */
  submit: (save: (output: Output) => unknown) => Promise<void>;
}

/** A form whose fields hold what was typed, and whose schema turns that into a clean record. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, FieldValues>,
  defaultValues: Values,
): SchemaForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema as z.ZodType<Output, Values>),
    defaultValues: defaultValues as DefaultValues<Values>,
  });

  function showFailure(error: unknown): void {
    const faults = Object.entries((error instanceof ApiError && error.body.fields) || {});
    const ownFaults = faults.filter(([name]) => name in defaultValues);
    for (const [name, message] of ownFaults) {
      form.setError(name as Path<Values>, { message }, { shouldFocus: true });
    }
    if (ownFaults.length === 0) form.setError('root', { message: messageOf(error) });
  }

  return {
    ...form,
    submit: async (save) => {
      const checkAndSave = form.handleSubmit((output) => save(output));
      await checkAndSave().catch(showFailure);
    },
  };
}
