import {
  type Client,
  type ClientBasics,
  clientOrBasicsSchema,
  clientSchema,
} from '@feenote/domain/api/clients';
import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { type OnlineList, useOnlineList, withOfflineCopy } from '@/services/queries/useOnlineList';
import { useOnlineRecord } from '@/services/queries/useOnlineRecord';
import { useAccount } from '@/services/session/useAccount';
import { createRowSearch } from '@/storage/search-rows';

export const searchClients = createRowSearch<ClientBasics>(({ name, code }) => [name, code]).find;

export function useClients(search: string): OnlineList<Client | ClientBasics> {
  const copy = useStore(useAccount().records.clients.store);
  const list = useOnlineList('/clients', clientOrBasicsSchema, { search });
  return withOfflineCopy(list, () => searchClients(copy, search));
}

export function useClient(id: string): UseQueryResult<Client> {
  return useOnlineRecord(clientUrl(id), clientSchema);
}

/** The phone's own copy, which is there without a signal. */
export function useClientCopy(id: string): ClientBasics | undefined {
  return useStore(useAccount().records.clients.store, (clients) => clients.get(id));
}

export function clientUrl(id: string): string {
  return `/clients/${encodeURIComponent(id)}`;
}
