import { formatCount } from '@feenote/domain/formats';
import type { ReactNode } from 'react';

import { Notice } from '@/components/feedback/Notice';

export function EndedNotice({ unsentCount }: { unsentCount: number }): ReactNode {
  const message =
    unsentCount > 0
      ? `Sign in again to send the ${formatCount(unsentCount, 'change')} saved on this phone.`
      : 'Sign in again to continue.';
  return <Notice tone="caution" title="You were signed out" message={message} />;
}
