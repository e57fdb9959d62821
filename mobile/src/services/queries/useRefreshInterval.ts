import { isPlainObject } from 'es-toolkit/predicate';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useDevice } from '@/device/useDevice';
import { useAccount } from '@/services/session/useAccount';

import { REFRESH_EVERY_MS } from './query-client';

interface Answered {
  state: { data: unknown; dataUpdatedAt: number };
}

// About 100 KB of invoice lines.
const ROWS_PER_PERIOD = 250;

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

/** A refresh reads everything again, so a long list or a large record waits that much longer. */
function refreshPeriodOf({ state: { data } }: Answered): number {
  if (!isPlainObject(data)) return REFRESH_EVERY_MS;
  if (Array.isArray(data.pages)) return data.pages.length * REFRESH_EVERY_MS;

  const lists = Object.values(data).filter((value) => Array.isArray(value));
  const rowCount = Math.max(1, ...lists.map((list) => list.length));
  return Math.ceil(rowCount / ROWS_PER_PERIOD) * REFRESH_EVERY_MS;
}

function isDue(query: Answered): boolean {
  return Date.now() - query.state.dataUpdatedAt > refreshPeriodOf(query);
}
