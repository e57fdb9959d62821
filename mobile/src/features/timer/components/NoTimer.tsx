import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';

export function NoTimer(): ReactNode {
  return (
    <EmptyState
      icon="stopwatch-outline"
      title="No timer is running"
      message="Start one from Home, or with the add button."
    />
  );
}
