import { pickBy } from 'es-toolkit/object';
import { useState } from 'react';

/** Keeps the fields that a form changed, so that saving undoes nobody's change to the others. */
export function useEditedFields<Fields extends object>(
  record: Record<string, unknown> | undefined,
): (fields: Fields) => Partial<Fields> {
  const [opened] = useState(record);
  return (fields) => pickBy(fields, (value, name) => value !== opened?.[name]);
}
