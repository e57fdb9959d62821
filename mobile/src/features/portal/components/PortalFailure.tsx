import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import type { Action } from '@/components/useAction';

export function PortalFailure({ onRetry }: { onRetry: Action }): ReactNode {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="quiet"
      title="The portal did not load"
      message="Check your connection, then try again."
    >
      <Button variant="secondary" label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
