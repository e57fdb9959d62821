import { useStore } from 'zustand';

import { useAccount } from '@/services/session/useAccount';
import { isFirstPullDone } from '@/storage/cursor';

/** Until the first pull is done, an empty list does not mean that there is nothing. */
export function useHasPulled(): boolean {
  return useStore(useAccount().records.cursor.store, isFirstPullDone);
}
