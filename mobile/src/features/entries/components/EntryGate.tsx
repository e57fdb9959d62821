import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';

import { type LocalEntry, summarize } from '../entry-summary';
import { LockedEntry } from './LockedEntry';
import { usePricing } from '../hooks/usePricing';
import { lockReason } from '../lock-reason';

interface Props<Entry> {
  opened: Entry | undefined;
  children: (opened: Entry) => ReactNode;
}

/** Draws an entry's form, unless the entry is gone or can no longer change. */
export function EntryGate<Entry extends LocalEntry>({ opened, children }: Props<Entry>): ReactNode {
  const pricing = usePricing();
  // As it stood on opening, so that a sync cannot take away a form that is being typed in.
  const [reason] = useState(() => opened && lockReason(opened, pricing));
  if (!opened) {
    return (
      <EmptyState
        icon="trash-outline"
        tone="quiet"
        title="This entry is not available"
        message="It may have been deleted."
      />
    );
  }
  const entry = summarize(opened, pricing);
  return entry && reason ? <LockedEntry entry={entry} reason={reason} /> : children(opened);
}
