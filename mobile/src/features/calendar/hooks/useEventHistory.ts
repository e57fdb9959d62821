import type { EventQuery } from '@feenote/domain/api/events';
import { useStore } from 'zustand';

import { useAccount } from '@/services/session/useAccount';
import { fromServer } from '@/storage/local-record';

import { useOldEvents } from '../queries';
import { type EventFilter, showEvents, type ShownEvent } from '../shown-events';

interface EventHistory {
  events: ShownEvent[];
  isLoading: boolean;
  error: Error | null;
  retry: () => Promise<unknown>;
}

/** The phone's events, with the older ones that the server finds for the query. */
export function useEventHistory(query: EventQuery, isWanted: EventFilter): EventHistory {
  const held = useStore(useAccount().records.editable.event.store);
  const { data = [], isLoading, error, refetch } = useOldEvents(query);
  const old = data.filter(({ id }) => !held.has(id)).map((event) => fromServer('event', event));
  const events = showEvents([...held.values(), ...old], isWanted);
  return { events, isLoading, error, retry: () => refetch() };
}
