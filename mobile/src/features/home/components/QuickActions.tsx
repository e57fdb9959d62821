import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionTile } from '@/components/layout/ActionTile';
import { Row } from '@/components/layout/Row';
import { TimerTile } from '@/features/timer/components/TimerTile';

export function QuickActions(): ReactNode {
  return (
    <Row>
      <TimerTile />
      <ActionTile
        icon="time-outline"
        label="Add time"
        onPress={() => router.navigate('/time-form')}
      />
      <ActionTile
        icon="receipt-outline"
        label="Add expense"
        onPress={() => router.navigate('/expense-form')}
      />
    </Row>
  );
}
