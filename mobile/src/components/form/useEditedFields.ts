import { pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';

/** Keeps the fields that a form changed, so that saving undoes nobody's change to the others. */
export function useEditedFields<Fields extends object>(
  record: Record<string, unknown> | null | undefined,
): (fields: Fields) => Partial<Fields> {
  const [opened] = useState(record);
  return (fields) => pickBy(fields, (value, name) => !isEqual(value, opened?.[name]));
}
