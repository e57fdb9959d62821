import { plusDays } from '@feenote/domain/days';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SectionListPage } from '@/components/layout/SectionListPage';
import { useFormats } from '@/services/useFormats';
import { useToday } from '@/services/useNow';

import { agendaSections } from '../agenda-sections';
import { DayEventRow } from './DayEventRow';
import { useEvents } from '../hooks/useEvents';
import { useWhoseEvents, type Whose } from '../hooks/useWhoseEvents';

export function AgendaView({ header, whose }: { header: ReactNode; whose: Whose }): ReactNode {
  const today = useToday();
  // An instant of today can be written with yesterday's date.
  const yesterday = plusDays(today, -1);
  const isShown = useWhoseEvents(whose);
  const events = useEvents((event, local) => event.end >= yesterday && isShown(event, local));
  const sections = agendaSections(events, today, useFormats());
  return (
    <SectionListPage
      header={header}
      sections={sections}
      renderRow={({ event, day }) => <DayEventRow event={event} day={day} today={today} />}
      footer={sections.length === 0 && <NoEvents whose={whose} />}
    />
  );
}

function NoEvents({ whose }: { whose: Whose }): ReactNode {
  return (
    <EmptyState
      icon="calendar-outline"
      title={whose === 'mine' ? 'Nothing is coming up for you' : 'Nothing is coming up'}
      message="Hearings, meetings and deadlines show here, with or without a signal."
    >
      <Button label="Add event" onPress={() => router.navigate('/event-form')} />
    </EmptyState>
  );
}
