import { weekOf } from '@feenote/domain/days';
import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScrollPage } from '@/components/layout/ScrollPage';
import { RecentActivity } from '@/features/activity/components/RecentActivity';
import { ComingUp } from '@/features/calendar/components/ComingUp';
import { FirmClosingNotice } from '@/features/deletion/components/FirmClosingNotice';
import { UnansweredNotice } from '@/features/deletion/components/UnansweredNotice';
import { useMyEntries } from '@/features/entries/hooks/useMyEntries';
import { ConnectionNotices } from '@/features/integrations/components/ConnectionNotices';
import { RefusedReceipts } from '@/features/receipts/components/RefusedReceipts';
import { FirstPull } from '@/features/sync/components/FirstPull';
import { DueToday } from '@/features/tasks/components/DueToday';
import { useIsAdmin } from '@/services/session/useAccount';
import { useToday } from '@/services/useNow';

import { DecisionNotices } from '../components/DecisionNotices';
import { FirstCase } from '../components/FirstCase';
import { FirstSteps } from '../components/FirstSteps';
import { Greeting } from '../components/Greeting';
import { HomeTimer } from '../components/HomeTimer';
import { QuickActions } from '../components/QuickActions';
import { TodayCard } from '../components/TodayCard';
import { TodaysTime } from '../components/TodaysTime';

export function HomeScreen(): ReactNode {
  const isAdmin = useIsAdmin();
  const today = useToday();
  const week = useMyEntries('timeEntry', weekOf(today));
  return (
    <Screen>
      <ScrollPage top={<Greeting />}>
        <FirmClosingNotice leadsOn />
        <FirstPull />
        <DecisionNotices />
        <RefusedReceipts />
        <HomeTimer />
        {isAdmin && <FirstSteps />}
        <FirstCase />
        <TodayCard week={week} today={today} />
        <QuickActions />
        {isAdmin && <ConnectionNotices />}
        {isAdmin && <UnansweredNotice />}
        <DueToday />
        <ComingUp />
        <TodaysTime entries={week.filter((entry) => entry.date === today)} />
        <RecentActivity />
      </ScrollPage>
    </Screen>
  );
}
