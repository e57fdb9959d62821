import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionTile } from '@/components/layout/ActionTile';
import { Row } from '@/components/layout/Row';
import { Section } from '@/components/layout/Section';
import { Sheet } from '@/components/layout/Sheet';
import { TimerCard } from '@/features/timer/components/TimerCard';
import { TimerStarters } from '@/features/timer/components/TimerStarters';
import { useTimer } from '@/features/timer/hooks/useTimer';

export function AddSheet({ onClose }: { onClose: () => void }): ReactNode {
  const timer = useTimer();

  function open(screen: Href): void {
    onClose();
    router.navigate(screen);
  }

  return (
    <Sheet onClose={onClose}>
      <Row>
        <ActionTile icon="time-outline" label="Time" onPress={() => open('/time-form')} />
        <ActionTile icon="receipt-outline" label="Expense" onPress={() => open('/expense-form')} />
        <ActionTile icon="checkbox-outline" label="Task" onPress={() => open('/task-form')} />
        <ActionTile icon="calendar-outline" label="Event" onPress={() => open('/event-form')} />
      </Row>
      {timer ? (
        <Section title="Your timer">
          <TimerCard timer={timer} onOpen={open} />
        </Section>
      ) : (
        <TimerStarters onStarted={onClose} />
      )}
    </Sheet>
  );
}
