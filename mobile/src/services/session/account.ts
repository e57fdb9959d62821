import { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';

import type { Device } from '@/device/device';
import type { Api } from '@/services/api/api';
import { newId } from '@/services/ids';
import { createEditor, type Editor } from '@/services/sync/editor';
import { createSync, type Sync } from '@/services/sync/sync';
import type { Records } from '@/storage/records';

interface AccountParts {
  api: Api;
  records: Records;
  isOnline: StoreApi<boolean>;
}

/** Everything that belongs to the signed-in person. Nothing in it is shared with the next one. */
export interface Account extends AccountParts {
  sync: Sync;
  editor: Editor;
  queries: QueryClient;
  /** Brings the store and the online lists up to date. Never rejects. */
  catchUp: () => Promise<unknown>;
}

/** Starts keeping the account in step with the server, until the signal aborts. */
export function openAccount(device: Device, parts: AccountParts, signal: AbortSignal): Account {
  const queries = createQueryClient();
  const syncParts = { ...parts, newId: () => newId(device) };
  const sync = createSync({
    ...syncParts,
    isOnline: parts.isOnline.getState,
    onChange: () => void queries.invalidateQueries(),
  });
  const account: Account = {
    ...parts,
    sync,
    editor: createEditor(syncParts, sync),
    queries,
    catchUp: () => Promise.allSettled([sync.now(), queries.invalidateQueries()]),
  };

  const stops = [sync.stop, ...watchForChances(device, account), () => queries.clear()];
  signal.addEventListener('abort', () => stops.forEach((stop) => stop()));
  sync.soon();
  return account;
}

function watchForChances(device: Device, { isOnline, sync, catchUp }: Account): (() => void)[] {
  return [
    device.watchForeground(() => void catchUp()),
    device.watchNetwork((isConnected) => (isConnected ? sync.soon() : isOnline.setState(false))),
    // Going offline starts the sync's retries, which are what notices the server's return.
    isOnline.subscribe((isBack) => (isBack ? void catchUp() : sync.soon())),
  ];
}

function createQueryClient(): QueryClient {
  // A failure shows at once, with a way to retry, instead of pausing until the network returns.
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: options } });
}
