import { formatCount } from '@feenote/domain/formats';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/feedback/Notice';
import { useAccount, useIsOnline } from '@/services/session/useAccount';

import { useHasPulled } from '../hooks/useHasPulled';

/** Tells a new phone's owner why the lists are still short, and how far the loading has come. */
export function FirstPull(): ReactNode {
  const { records } = useAccount();
  const isOnline = useIsOnline();
  const hasPulled = useHasPulled();
  const clientCount = useStore(records.clients.store, (clients) => clients.size);
  const caseCount = useStore(records.cases.store, (cases) => cases.size);
  if (hasPulled) return null;

  const counts = `${formatCount(clientCount, 'client')} and ${formatCount(caseCount, 'case')}`;
  const progress = clientCount + caseCount > 0 ? `${counts} so far` : 'This takes a few seconds.';
  return (
    <Notice
      tone="accent"
      icon="cloud-download-outline"
      title="Loading your firm’s records"
      message={isOnline ? progress : 'This goes on once you are back online.'}
    />
  );
}
