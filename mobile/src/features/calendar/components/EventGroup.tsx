import type { ReactNode } from 'react';

import { IconTile } from '@/components/IconTile';
import { joinDetails } from '@/components/join-details';
import { LongGroup } from '@/components/layout/LongGroup';
import { useFormats } from '@/services/useFormats';
import { useToday } from '@/services/useNow';
import type { Tone } from '@/theme/colors';

import { whenInWords } from '../event-words';
import type { ShownEvent } from '../shown-events';
import { EventRow } from './EventRow';

/** Events of several days, each saying when it is. */
export function EventGroup({ events, tone }: { events: ShownEvent[]; tone?: Tone }): ReactNode {
  const formats = useFormats();
  const today = useToday();
  return (
    <LongGroup
      items={events}
      renderItem={(event) => (
        <EventRow
          event={event}
          leading={<IconTile icon="calendar-outline" tone={tone} />}
          subtitle={joinDetails(whenInWords(event, today, formats), event.location)}
          chevron
        />
      )}
    />
  );
}
