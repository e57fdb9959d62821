import { DAYS_KEPT_ON_PHONE } from '@feenote/domain/api/sync';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Header } from '@/components/layout/Header';
import { ListPage } from '@/components/layout/ListPage';
import { Screen } from '@/components/layout/Screen';
import { Segments } from '@/components/layout/Segments';
import { useMyEntries } from '@/features/entries/hooks/useMyEntries';

import { TimesheetItem } from '../components/TimesheetItem';
import { timesheetRows } from '../timesheet-rows';

const KINDS = [
  { value: 'timeEntry', label: 'Time' },
  { value: 'expense', label: 'Expenses' },
] as const;

const WHEN_EMPTY = {
  timeEntry: { icon: 'time-outline', title: 'No time yet', action: 'Add time', form: '/time-form' },
  expense: {
    icon: 'receipt-outline',
    title: 'No expenses yet',
    action: 'Add expense',
    form: '/expense-form',
  },
} as const;

export function TimesheetScreen(): ReactNode {
  const params = useLocalSearchParams<{ kind?: string }>();
  const kind = params.kind === 'expense' ? 'expense' : 'timeEntry';
  const entries = useMyEntries(kind);
  const { icon, title, action, form } = WHEN_EMPTY[kind];

  const empty = (
    <EmptyState
      icon={icon}
      title={title}
      message={`Your last ${DAYS_KEPT_ON_PHONE} days show here, with or without a signal.`}
    >
      <Button label={action} onPress={() => router.navigate(form)} />
    </EmptyState>
  );

  return (
    <Screen>
      <Header title="Timesheet" />
      <ListPage
        header={
          <Segments
            segments={KINDS}
            value={kind}
            onChange={(chosen) => router.setParams({ kind: chosen })}
          />
        }
        items={timesheetRows(entries)}
        renderItem={(row) => <TimesheetItem row={row} />}
        getItemType={(row) => row.type}
        footer={entries.length === 0 && empty}
      />
    </Screen>
  );
}
