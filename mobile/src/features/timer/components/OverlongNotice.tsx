import { isOverlong, isPaused, type RunningTimer } from '@feenote/domain/timer';
import type { ReactNode } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { useNow } from '@/services/useNow';

/** Asks for a correction once a timer has run for longer than an entry can be. */
export function OverlongNotice({ timer }: { timer: RunningTimer }): ReactNode {
  const needsCorrection = useNow((now) => isOverlong(timer, now));
  if (!needsCorrection) return null;
  const message = isPaused(timer)
    ? 'Enter the time that you worked before you save.'
    : 'Stop it, and enter the time that you worked.';
  return <Notice tone="caution" title="This timer ran for over 24 hours" message={message} />;
}
