import { useLayoutEffect } from 'react';

import { useAccount } from '@/services/session/useAccount';

/** Finishes a save that a kill cut short, after the entry was stored and before the timer went. */
export function useClearSavedTimer(): void {
  const { records } = useAccount();
  useLayoutEffect(() => {
    const timer = records.timer.get();
    if (timer && records.editable.timeEntry.get(timer.entryId)) records.timer.set(null);
  }, [records]);
}
