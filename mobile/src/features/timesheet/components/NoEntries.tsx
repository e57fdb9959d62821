import { DAYS_KEPT_ON_PHONE } from '@feenote/domain/api/sync';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import type { LocalEntry } from '@/features/entries/entry-summary';

const PROMPTS = {
  timeEntry: { icon: 'time-outline', title: 'No time yet', action: 'Add time', form: '/time-form' },
  expense: {
    icon: 'receipt-outline',
    title: 'No expenses yet',
    action: 'Add expense',
    form: '/expense-form',
  },
} as const;

export function NoEntries({ kind }: { kind: LocalEntry['kind'] }): ReactNode {
  const { icon, title, action, form } = PROMPTS[kind];
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={`Your last ${DAYS_KEPT_ON_PHONE} days show here, with or without a signal.`}
    >
      <Button label={action} onPress={() => router.navigate(form)} />
    </EmptyState>
  );
}
