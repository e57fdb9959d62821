import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { LongGroup } from '@/components/layout/LongGroup';
import { Section } from '@/components/layout/Section';
import { TextButton } from '@/components/TextButton';
import { MyEntryRow } from '@/features/entries/components/MyEntryRow';
import type { EntrySummary } from '@/features/entries/entry-summary';

export function TodaysTime({ entries }: { entries: EntrySummary[] }): ReactNode {
  if (entries.length === 0) return null;
  return (
    <Section
      prominent
      title="Logged today"
      aside={<TextButton label="See all" onPress={() => router.navigate('/timesheet')} />}
    >
      <LongGroup items={entries} renderItem={(entry) => <MyEntryRow entry={entry} />} />
    </Section>
  );
}
