import { type Day, plusDays } from '@feenote/domain/days';
import { covers } from '@feenote/domain/event-days';
import type { ReactNode } from 'react';

import { EmptyNote } from '@/components/feedback/EmptyNote';
import { ErrorState } from '@/components/feedback/ErrorState';
import { Loading } from '@/components/feedback/Loading';
import { LongGroup } from '@/components/layout/LongGroup';
import { ScrollPage } from '@/components/layout/ScrollPage';
import { Section } from '@/components/layout/Section';
import { TextButton } from '@/components/TextButton';
import { useFormats } from '@/services/useFormats';
import { useToday } from '@/services/useNow';

import { useEventHistory } from '../hooks/useEventHistory';
import { useWhoseEvents, type Whose } from '../hooks/useWhoseEvents';
import { monthOf } from '../month';
import { DayEventRow } from './DayEventRow';
import { MonthGrid } from './MonthGrid';

interface Props {
  header: ReactNode;
  whose: Whose;
  day: Day;
  onChoose: (day: Day) => void;
}

const FREE_DAY_NOTES: Record<Whose, string> = {
  mine: 'No events for you on this day. Tap New to add one.',
  all: 'No events on this day. Tap New to add one.',
};

export function MonthView({ header, whose, day, onChoose }: Props): ReactNode {
  const { dayOfWeek } = useFormats();
  const today = useToday();
  const isShown = useWhoseEvents(whose);
  const month = monthOf(day);
  // A day wider at each end, because instants are not written in the phone's time zone.
  const from = plusDays(month.firstDay, -1);
  const to = plusDays(month.lastDay, 1);
  const { events, isLoading, error, retry } = useEventHistory(
    { from, to },
    (event, local) =>
      event.end >= from && event.start.slice(0, to.length) <= to && isShown(event, local),
  );
  const ofDay = events.filter((event) => covers(event, day));
  const isFree = ofDay.length === 0 && !isLoading && !error;

  return (
    <ScrollPage>
      {header}
      <MonthGrid chosenDay={day} today={today} events={events} onChoose={onChoose} />
      <Section
        title={dayOfWeek(day)}
        aside={day !== today && <TextButton label="Today" onPress={() => onChoose(today)} />}
      >
        {ofDay.length > 0 && (
          <LongGroup
            items={ofDay}
            renderItem={(event) => <DayEventRow event={event} day={day} today={today} />}
          />
        )}
        {isFree && <EmptyNote>{FREE_DAY_NOTES[whose]}</EmptyNote>}
        {isLoading && <Loading />}
        {error && <ErrorState error={error} onRetry={retry} />}
      </Section>
    </ScrollPage>
  );
}
