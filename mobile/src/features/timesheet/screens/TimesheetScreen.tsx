import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { SectionListPage } from '@/components/layout/SectionListPage';
import { Segments } from '@/components/layout/Segments';
import { MyEntryRow } from '@/features/entries/components/MyEntryRow';
import { FirstPull } from '@/features/sync/components/FirstPull';
import { useHasPulled } from '@/features/sync/hooks/useHasPulled';

import { NoEntries } from '../components/NoEntries';
import { useTimesheetSections } from '../hooks/useTimesheetSections';

const KINDS = [
  { value: 'timeEntry', label: 'Time' },
  { value: 'expense', label: 'Expenses' },
] as const;

export function TimesheetScreen(): ReactNode {
  const params = useLocalSearchParams<{ kind?: string }>();
  const kind = params.kind === 'expense' ? 'expense' : 'timeEntry';
  const hasPulled = useHasPulled();
  const sections = useTimesheetSections(kind);
  const isEmpty = sections.every(({ items }) => items.length === 0);

  return (
    <Screen>
      <Header title="Timesheet" />
      <SectionListPage
        header={
          <>
            <FirstPull />
            <Segments
              segments={KINDS}
              value={kind}
              onChange={(chosen) => router.setParams({ kind: chosen })}
            />
          </>
        }
        sections={sections}
        renderRow={(entry) => <MyEntryRow entry={entry} />}
        footer={hasPulled && isEmpty && <NoEntries kind={kind} />}
      />
    </Screen>
  );
}
