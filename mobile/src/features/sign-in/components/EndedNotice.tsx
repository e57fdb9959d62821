import { formatCount } from '@feenote/domain/formats';
import type { ReactNode } from 'react';

import { Notice } from '@/components/feedback/Notice';
import type { EndedSession } from '@/services/session/session-state';

export function EndedNotice({ unsentCount, wasErased }: EndedSession): ReactNode {
  if (wasErased) {
    return (
      <Notice
        tone="accent"
        icon="shield-checkmark-outline"
        title="Your account has been erased"
        message="Its data has been wiped from this phone too."
      />
    );
  }

  const message =
    unsentCount > 0
      ? `Sign in again to send the ${formatCount(unsentCount, 'change')} saved on this phone.`
      : 'Sign in again to continue.';
  return <Notice tone="caution" title="You were signed out" message={message} />;
}
