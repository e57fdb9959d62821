import type { EventFields } from '@feenote/domain/api/events';
import { type DaySpan, spanOf } from '@feenote/domain/event-days';
import { orderBy } from 'es-toolkit/array';

import { type LocalRecord, shownFields } from '@/storage/local-record';

/** An event as lists show it, on the days of the phone's clock. */
export interface ShownEvent extends EventFields, DaySpan {
  id: string;
  local: LocalRecord<'event'>;
}

export type EventFilter = (event: EventFields, local: LocalRecord<'event'>) => boolean;

/** The wanted events by their start, with a day's all-day events first. */
export function showEvents(locals: LocalRecord<'event'>[], isWanted: EventFilter): ShownEvent[] {
  const shown: ShownEvent[] = [];
  for (const local of locals) {
    const event = shownFields(local);
    if (event && isWanted(event, local)) {
      shown.push({ ...event, ...spanOf(event), id: local.id, local });
    }
  }
  return orderBy(shown, ['firstDay', 'allDay', 'start', 'id'], ['asc', 'desc', 'asc', 'asc']);
}
