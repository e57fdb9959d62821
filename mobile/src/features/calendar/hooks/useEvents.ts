import { useStore } from 'zustand';

import { useAccount } from '@/services/session/useAccount';

import { type EventFilter, showEvents, type ShownEvent } from '../shown-events';

/** The wanted events by their start, from the phone's store alone. */
export function useEvents(isWanted: EventFilter): ShownEvent[] {
  const held = useStore(useAccount().records.editable.event.store);
  return showEvents([...held.values()], isWanted);
}
