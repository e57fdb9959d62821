import type { EventFields } from '@feenote/domain/api/events';
import { startOfMinute } from 'date-fns/startOfMinute';

import { useNow, useToday } from '@/services/useNow';

/** Tells whether an event has ended, to the minute. */
export function useIsOver(): (event: EventFields) => boolean {
  const today = useToday();
  const thisMinute = useNow((now) => startOfMinute(now).toISOString());
  return ({ allDay, end }) => (allDay ? end < today : end <= thisMinute);
}
