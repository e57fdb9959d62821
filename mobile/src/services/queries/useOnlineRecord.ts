import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { z } from 'zod';

import { useAccount } from '@/services/session/useAccount';

import { useRefreshInterval } from './useRefreshInterval';

interface Options {
  /** Keeps no answer for next time. For a form, which takes its first values only once. */
  mustBeFresh?: boolean;
}

/** What the server answers at one address, read again whenever something may have changed it. */
export function useOnlineRecord<Value>(
  url: string,
  schema: z.ZodType<Value>,
  { mustBeFresh }: Options = {},
): UseQueryResult<Value> {
  const { api } = useAccount();
  const refetchInterval = useRefreshInterval(url);
  return useQuery({
    queryKey: [url],
    queryFn: () => api.get(url, schema),
    ...(mustBeFresh ? { gcTime: 0 } : { refetchInterval }),
  });
}
