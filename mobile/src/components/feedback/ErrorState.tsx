import type { ComponentProps, ReactNode } from 'react';

import { isUnreachable, messageOf } from '@/services/api/errors';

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
  if (isUnreachable(error, 'noSignal')) {
    const message = 'Connect to see this. You can still log time and expenses.';
    return { icon: 'cloud-offline-outline', tone: 'quiet', title: 'Online only', message };
  }
  if (isUnreachable(error, 'outage')) {
    const message = 'Try again shortly. You can still log time and expenses.';
    return { icon: 'server-outline', tone: 'quiet', title: 'The server is not answering', message };
  }
  const message = messageOf(error);
  return { icon: 'alert-circle-outline', tone: 'bad', title: 'This did not load', message };
}
