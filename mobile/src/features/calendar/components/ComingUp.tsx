import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/Section';
import { TextButton } from '@/components/TextButton';

import { EventGroup } from './EventGroup';
import { useEvents } from '../hooks/useEvents';
import { useIsOver } from '../hooks/useIsOver';
import { useUsualWhose, useWhoseEvents } from '../hooks/useWhoseEvents';

const SHOWN_COUNT = 3;

export function ComingUp(): ReactNode {
  const isOver = useIsOver();
  const isShown = useWhoseEvents(useUsualWhose());
  const events = useEvents((event, local) => isShown(event, local) && !isOver(event));
  if (events.length === 0) return null;
  return (
    <Section
      prominent
      title="Coming up"
      aside={
        <TextButton label="See all" onPress={() => router.navigate('/calendar?view=agenda')} />
      }
    >
      <EventGroup events={events.slice(0, SHOWN_COUNT)} />
    </Section>
  );
}
