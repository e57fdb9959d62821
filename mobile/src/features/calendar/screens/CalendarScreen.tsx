import type { Day } from '@feenote/domain/days';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Grid } from '@/components/layout/Grid';
import { Header } from '@/components/layout/Header';
import { NewButton } from '@/components/layout/NewButton';
import { Screen } from '@/components/layout/Screen';
import { Segments } from '@/components/layout/Segments';
import { useToday } from '@/services/useNow';

import { AgendaView } from '../components/AgendaView';
import { CalendarNotices } from '../components/CalendarNotices';
import { MonthView } from '../components/MonthView';
import { useUsualWhose, type Whose } from '../hooks/useWhoseEvents';

const VIEWS = [
  { value: 'month', label: 'Month' },
  { value: 'agenda', label: 'Agenda' },
] as const;

const WHOSE = [
  { value: 'mine', label: 'Mine' },
  { value: 'all', label: 'All' },
] as const;

export function CalendarScreen(): ReactNode {
  const params = useLocalSearchParams<{ view?: string }>();
  const view = params.view === 'agenda' ? 'agenda' : 'month';
  const today = useToday();
  const [chosenDay, setChosenDay] = useState<Day | null>(null);
  const day = view === 'month' && chosenDay ? chosenDay : today;
  const usualWhose = useUsualWhose();
  const [whose = usualWhose, setWhose] = useState<Whose>();

  const header = (
    <>
      <Grid>
        <Segments
          segments={VIEWS}
          value={view}
          onChange={(chosen) => router.setParams({ view: chosen })}
        />
        <Segments segments={WHOSE} value={whose} onChange={setWhose} />
      </Grid>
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
        <MonthView header={header} whose={whose} day={day} onChoose={setChosenDay} />
      ) : (
        <AgendaView header={header} whose={whose} />
      )}
    </Screen>
  );
}
