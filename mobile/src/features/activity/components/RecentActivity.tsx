import { localDay } from '@feenote/domain/days';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Group } from '@/components/layout/Group';
import { Section } from '@/components/layout/Section';
import { TextButton } from '@/components/TextButton';
import { useFormats } from '@/services/useFormats';
import { useToday } from '@/services/useNow';

import { useRecentActivity } from '../queries';
import { ActivityRow } from './ActivityRow';

export function RecentActivity(): ReactNode {
  const { dayAndTime, time } = useFormats();
  const today = useToday();
  const items = useRecentActivity();
  if (items.length === 0) return null;

  function whenOf(at: string): string {
    return localDay(new Date(at)) === today ? time(at) : dayAndTime(at);
  }

  return (
    <Section
      prominent
      title="Recent activity"
      aside={<TextButton label="See all" onPress={() => router.navigate('/activity')} />}
    >
      <Group>
        {items.map((activity) => (
          <ActivityRow key={activity.id} activity={activity} when={whenOf(activity.at)} />
        ))}
      </Group>
    </Section>
  );
}
