import { isPlainObject } from 'es-toolkit/predicate';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useDevice } from '@/device/useDevice';
import { useAccount } from '@/services/session/useAccount';

import { REFRESH_EVERY_MS } from './query-client';

interface Answered {
  state: { data: unknown; dataUpdatedAt: number };
}

/** A query's `refetchInterval`, which keeps it fresh for as long as someone can see it. */
export function useRefreshInterval(url: string): (query: Answered) => number | false {
  const { isInFront } = useDevice();
  const { queries } = useAccount();
  const isOnScreen = useIsFocused();

  // A screen that comes back into sight makes up for the refreshes that it missed.
  useEffect(() => {
    if (!isOnScreen) return;
    void queries.refetchQueries(
      { queryKey: [url], type: 'active', predicate: isDue },
      { cancelRefetch: false },
    );
  }, [isOnScreen, queries, url]);

  // This is asked again after every answer, so the catch-up on returning to the app restarts it.
  return (query) => isOnScreen && isInFront() && refreshPeriodOf(query);
}

/** A refresh takes a request for each page loaded, so a long list waits that many times as long. */
function refreshPeriodOf({ state: { data } }: Answered): number {
  const pageCount = isPlainObject(data) && Array.isArray(data.pages) ? data.pages.length : 1;
  return pageCount * REFRESH_EVERY_MS;
}

function isDue(query: Answered): boolean {
  return Date.now() - query.state.dataUpdatedAt > refreshPeriodOf(query);
}
