import { useSyncExternalStore } from 'react';

import { useAccount } from '@/services/session/useAccount';
import type { LocalRecord } from '@/storage/local-record';
import { listUnsent } from '@/storage/records';

/** How many records hold work that the server has not taken. */
export function useUnsentCount(isCounted: (local: LocalRecord) => boolean = Boolean): number {
  const { records } = useAccount();

  function subscribe(onChange: () => void): () => void {
    const tables = [...Object.values(records.editable), records.receipts];
    const stops = tables.map((table) => table.store.subscribe(onChange));
    return () => stops.forEach((stop) => stop());
  }
  return useSyncExternalStore(subscribe, () => listUnsent(records).filter(isCounted).length);
}
