import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { Card } from '@/components/layout/Card';
import { Fact } from '@/components/layout/Fact';
import { ScrollPage } from '@/components/layout/ScrollPage';
import { Text } from '@/components/Text';
import { LockedReceipt } from '@/features/receipts/components/LockedReceipt';
import { useFormats } from '@/services/useFormats';

import { type EntrySummary, type LocalEntry, type Pricing, summarize } from '../entry-summary';
import { usePricing } from '../hooks/usePricing';

interface Props<Entry> {
  opened: Entry | undefined;
  children: (opened: Entry) => ReactNode;
}

/** Draws an entry's form, unless the entry is gone or can no longer change. */
export function EntryGate<Entry extends LocalEntry>({ opened, children }: Props<Entry>): ReactNode {
  // As it stood on opening, so that a sync cannot take away a form that is being typed in.
  const [pricing] = useState(usePricing());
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
  const reason = entry && lockReason(entry, pricing);
  return entry && reason ? <LockedEntry entry={entry} reason={reason} /> : children(opened);
}

function lockReason(entry: EntrySummary, { cases }: Pricing): string | null {
  if (entry.isInvoiced) return 'This entry is on a final invoice, so it cannot change.';
  const savedCaseId = entry.local.server?.record?.caseId;
  if (savedCaseId && cases.get(savedCaseId)?.status === 'closed') {
    return 'This entry’s case is closed, so it cannot change.';
  }
  return null;
}

function LockedEntry({ entry, reason }: { entry: EntrySummary; reason: string }): ReactNode {
  const formats = useFormats();
  const matter = usePricing().cases.get(entry.caseId);
  return (
    <ScrollPage>
      <Notice tone="quiet" icon="lock-closed-outline" message={reason} />
      <Card>
        <Text variant="heading" selectable>
          {entry.title}
        </Text>
        {matter && <Fact label="Case" value={matter.title} />}
        <Fact label="Date" value={formats.day(entry.date)} />
        {entry.minutes > 0 && <Fact label="Time" value={formats.hours(entry.minutes)} />}
        {entry.category !== null && <Fact label="Category" value={entry.category} />}
        {entry.amount !== null && <Fact label="Amount" value={formats.money(entry.amount)} />}
      </Card>
      {entry.local.kind === 'expense' && <LockedReceipt opened={entry.local} />}
    </ScrollPage>
  );
}
