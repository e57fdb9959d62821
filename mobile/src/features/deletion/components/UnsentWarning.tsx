import { formatCount } from '@feenote/domain/formats';
import type { ReactNode } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { useTimer } from '@/features/timer/hooks/useTimer';
import { useUnsentCount } from '@/services/sync/useUnsentCount';

/** Work that only this phone has, which is in no download and which an erasure would lose. */
export function UnsentWarning(): ReactNode {
  const unsentCount = useUnsentCount();
  const timer = useTimer();
  return (
    <>
      {unsentCount > 0 && (
        <Notice
          tone="caution"
          icon="cloud-offline-outline"
          title={`${formatCount(unsentCount, 'change has', 'changes have')} not reached the firm`}
          message="Unsent work is lost when this phone is wiped. Check your Timesheet, Tasks and Calendar first."
        />
      )}
      {timer && (
        <Notice
          tone="caution"
          icon="stopwatch-outline"
          title="Your timer holds unsaved time"
          message="Stop it and save the entry first, or that time is lost."
        />
      )}
    </>
  );
}
