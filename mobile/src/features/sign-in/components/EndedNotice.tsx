import { formatCount } from '@feenote/domain/formats';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/feedback/Notice';
import { useAppServices } from '@/services/app-services';

export function EndedNotice({ unsentCount }: { unsentCount: number }): ReactNode {
  const state = useStore(useAppServices().session.state);
  if (state.status === 'signedOut' && state.ended?.wasErased) {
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
