import type { Day } from '@feenote/domain/days';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Header } from '@/components/layout/Header';
import { NewButton } from '@/components/layout/NewButton';
import { Screen } from '@/components/layout/Screen';
import { Segments } from '@/components/layout/Segments';
import { useToday } from '@/services/useNow';

import { AgendaView } from '../components/AgendaView';
import { CalendarNotices } from '../components/CalendarNotices';
import { MonthView } from '../components/MonthView';

const VIEWS = [
  { value: 'month', label: 'Month' },
  { value: 'agenda', label: 'Agenda' },
] as const;

export function CalendarScreen(): ReactNode {
  const params = useLocalSearchParams<{ view?: string }>();
  const view = params.view === 'agenda' ? 'agenda' : 'month';
  const today = useToday();
  const [chosenDay, setChosenDay] = useState<Day | null>(null);
  const day = view === 'month' && chosenDay ? chosenDay : today;

  const header = (
    <>
      <Segments
        segments={VIEWS}
        value={view}
        onChange={(chosen) => router.setParams({ view: chosen })}
      />
      <CalendarNotices />
    </>
  );

  return (
    <Screen>
      <Header
        title="Calendar"
        action={<NewButton href={{ pathname: '/event-form', params: { day } }} />}
      />
      {view === 'month' ? (
        <MonthView header={header} day={day} onChoose={setChosenDay} />
      ) : (
        <AgendaView header={header} />
      )}
    </Screen>
  );
}
