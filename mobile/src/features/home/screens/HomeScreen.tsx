import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScrollPage } from '@/components/layout/ScrollPage';

import { DecisionNotices } from '../components/DecisionNotices';
import { FirstSteps } from '../components/FirstSteps';
import { Greeting } from '../components/Greeting';
import { QuickActions } from '../components/QuickActions';
import { TodayCard } from '../components/TodayCard';
import { TodaysTime } from '../components/TodaysTime';

export function HomeScreen(): ReactNode {
  return (
    <Screen>
      <Greeting />
      <ScrollPage>
        <DecisionNotices />
        <FirstSteps />
        <TodayCard />
        <QuickActions />
        <TodaysTime />
      </ScrollPage>
    </Screen>
  );
}
