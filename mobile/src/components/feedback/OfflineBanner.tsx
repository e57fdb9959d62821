import { formatCount } from '@feenote/domain/formats';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAccount, useIsOnline } from '@/services/session/useAccount';
import { useUnsentCount } from '@/services/sync/useUnsentCount';

import { Notice } from './Notice';

export function OfflineBanner(): ReactNode {
  const isOnline = useIsOnline();
  const unsentCount = useUnsentCount();
  const holdup = useStore(useAccount().sync.holdup);
  if (isOnline) return holdup && <Notice tone="caution" title="Sync is held up" message={holdup} />;

  const saved = `${formatCount(unsentCount, 'change')} saved on this phone`;
  const message = unsentCount > 0 ? `Offline · ${saved}` : 'Offline';
  return <Notice tone="quiet" icon="cloud-offline-outline" message={message} />;
}
