import { useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import type { z } from 'zod';

import { useAccount } from '@/services/session/useAccount';

interface Options<Value> {
  needsAttention: (value: Value) => boolean;
  /** How long an answer that needs no attention is trusted. */
  restMinutes?: number;
}

/** For a rare warning. It never polls, and rereads at every catch-up only while the warning shows. */
export function useWatchedRecord<Value>(
  url: string,
  schema: z.ZodType<Value>,
  { needsAttention, restMinutes = 5 }: Options<Value>,
): Value | undefined {
  const { api } = useAccount();
  return useQuery<Value>({
    queryKey: [url],
    queryFn: () => api.get(url, schema),
    enabled: ({ state: { data, dataUpdatedAt } }) => {
      if (data === undefined || needsAttention(data)) return true;
      return Date.now() - dataUpdatedAt > restMinutes * millisecondsInMinute;
    },
  }).data;
}
