import { type CalendarEvent, type EventQuery, eventSchema } from '@feenote/domain/api/events';
import { pageOf } from '@feenote/domain/api/pages';
import { DAYS_KEPT_ON_PHONE } from '@feenote/domain/api/sync';
import { plusDays } from '@feenote/domain/days';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Api } from '@/services/api/api';
import { useAccount } from '@/services/session/useAccount';
import { useToday } from '@/services/useNow';

/** Asks the server only where the query reaches back past what the phone holds. */
export function useOldEvents(query: EventQuery): UseQueryResult<CalendarEvent[]> {
  const { api } = useAccount();
  const oldestHeldDay = plusDays(useToday(), -DAYS_KEPT_ON_PHONE);
  const oldPart = { to: oldestHeldDay, ...query };
  return useQuery({
    queryKey: ['/events', oldPart],
    queryFn: () => readAllPages(api, oldPart),
    enabled: !query.from || query.from <= oldestHeldDay,
  });
}

async function readAllPages(api: Api, query: EventQuery): Promise<CalendarEvent[]> {
  const { items, nextCursor } = await api.get('/events', pageOf(eventSchema), query);
  if (nextCursor === null) return items;
  return [...items, ...(await readAllPages(api, { ...query, cursor: nextCursor }))];
}
