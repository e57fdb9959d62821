import { type Query, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { z } from 'zod';

import { useAccount } from '@/services/session/useAccount';

import { useRefreshInterval } from './useRefreshInterval';

const SOON_MS = 2_000;

interface Options<Value> {
  /** Keeps no answer for next time. For a form, which takes its first values only once. */
  mustBeFresh?: boolean;
  /** Whether the server is still at work on this answer, which is then read again sooner. */
  isAboutToChange?: (value: Value) => boolean;
}

/** What the server answers at one address, read again whenever something may have changed it. */
export function useOnlineRecord<Value>(
  url: string,
  schema: z.ZodType<Value>,
  { mustBeFresh, isAboutToChange }: Options<Value> = {},
): UseQueryResult<Value> {
  const { api } = useAccount();
  const usualInterval = useRefreshInterval(url);

  function refetchInterval(query: Query<Value>): number | false {
    const interval = usualInterval(query);
    const { data } = query.state;
    if (interval === false || data === undefined) return interval;
    return isAboutToChange?.(data) ? SOON_MS : interval;
  }

  return useQuery<Value>({
    queryKey: [url],
    queryFn: () => api.get(url, schema),
    ...(mustBeFresh ? { gcTime: 0 } : { refetchInterval }),
  });
}
