import type { ComponentProps, ReactNode } from 'react';

import { messageOf, UnreachableError } from '@/services/api/errors';

import { Button } from '../Button';
import type { Action } from '../useAction';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: Action }): ReactNode {
  return (
    <EmptyState {...describe(error)}>
      <Button variant="secondary" label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

function describe(error: unknown): ComponentProps<typeof EmptyState> {
  if (error instanceof UnreachableError && !error.timedOut) {
    const message = 'Connect to see this. You can still log time and expenses.';
    return { icon: 'cloud-offline-outline', tone: 'quiet', title: 'Online only', message };
  }
  const message = messageOf(error);
  return { icon: 'alert-circle-outline', tone: 'bad', title: 'This did not load', message };
}
