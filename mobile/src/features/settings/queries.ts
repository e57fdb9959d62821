import { type Firm, type FirmChanges, firmSchema } from '@feenote/domain/api/firm';
import type { UseQueryResult } from '@tanstack/react-query';
import { pickBy } from 'es-toolkit/object';
import { useState } from 'react';

import { useOnlineChange } from '@/services/queries/useOnlineChange';
import { useOnlineRecord } from '@/services/queries/useOnlineRecord';

export function useFirm(): UseQueryResult<Firm> {
  return useOnlineRecord('/firm', firmSchema, { mustBeFresh: true });
}

/** Sends only what the form changed, since the next invoice number moves on by itself. */
export function useSaveFirm(firm: Firm): (fields: FirmChanges) => Promise<Firm> {
  const change = useOnlineChange();
  const [opened] = useState(firm);
  return (fields) => {
    const changes = pickBy(fields, (value, name) => value !== opened[name]);
    return change((api) => api.patch('/firm', firmSchema, changes));
  };
}
