import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useDevice } from '@/device/useDevice';
import { useAccount } from '@/services/session/useAccount';

const REFRESH_EVERY_MS = 15_000;

/** A query's `refetchInterval`, which keeps it fresh for as long as someone can see it. */
export function useRefreshInterval(url: string): () => number | false {
  const { isInFront } = useDevice();
  const { queries } = useAccount();
  const isOnScreen = useIsFocused();

  // A screen that comes back into sight makes up for the refreshes that it missed.
  useEffect(() => {
    if (!isOnScreen) return;
    const dueAt = Date.now() - REFRESH_EVERY_MS;
    void queries.refetchQueries(
      { queryKey: [url], type: 'active', predicate: ({ state }) => state.dataUpdatedAt < dueAt },
      { cancelRefetch: false },
    );
  }, [isOnScreen, queries, url]);

  // This is asked again after every answer, so the catch-up on returning to the app restarts it.
  return () => isOnScreen && isInFront() && REFRESH_EVERY_MS;
}
