import { useRef } from 'react';
import type { z } from 'zod';

import type { Api } from '@/services/api/api';
import { useAccount } from '@/services/session/useAccount';
import { useNewId } from '@/services/useNewId';

import { useOnlineChange } from './useOnlineChange';

/** Saves a form's record to a collection such as `/clients`: the given one, or else a new one. */
export function useOnlineSave<Saved>(
  collection: string,
  schema: z.ZodType<Saved>,
  existingId: string | undefined,
): (fields: object) => Promise<Saved> {
  const { queries } = useAccount();
  const change = useOnlineChange();
  const newId = useNewId();
  const hasTriedCreate = useRef(false);
  const url = `${collection}/${existingId ?? newId}`;

  async function create(api: Api, fields: object): Promise<Saved> {
    const isRetry = hasTriedCreate.current;
    hasTriedCreate.current = true;
    const created = await api.post(collection, schema, { ...fields, id: newId });
    // If the first try did arrive, the server kept its fields, which may have been edited since.
    return isRetry ? api.patch(url, schema, fields) : created;
  }

  return (fields) =>
    change(async (api) => {
      const saved = await (existingId ? api.patch(url, schema, fields) : create(api, fields));
      queries.setQueryData([url], saved);
      return saved;
    });
}
