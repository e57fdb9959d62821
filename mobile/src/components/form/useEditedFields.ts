import { pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { useRef, useState } from 'react';

/** Keeps the fields that a form changed, so that saving undoes nobody's change to the others. */
export function useEditedFields<Fields extends object>(
  record: Record<string, unknown> | null | undefined,
): (fields: Fields) => Partial<Fields> {
  const [opened] = useState(record);
  // A save whose answer was lost may have arrived, so a field that is then put back goes too.
  const tried = useRef<Partial<Fields>>({});

  return (fields) => {
    tried.current = pickBy(
      fields,
      (value, name) => name in tried.current || !isEqual(value, opened?.[name]),
    );
    return tried.current;
  };
}
