import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { BadgeProps } from '@/components/Badge';
import { ListRow } from '@/components/layout/ListRow';
import { useWaitingReceipt } from '@/features/receipts/hooks/useSavedReceipt';
import { receiptBadge } from '@/features/receipts/receipt-badge';
import { syncBadge } from '@/features/sync/sync-badge';
import { useHandOverRecord } from '@/services/sync/useOpenedRecord';
import { useFormats } from '@/services/useFormats';

import type { EntrySummary } from '../entry-summary';
import { EntrySetbackSheet } from './EntrySetbackSheet';

interface Props {
  entry: EntrySummary;
  subtitle: string;
  leading?: ReactNode;
}

const INVOICED: BadgeProps = { label: 'Invoiced', tone: 'quiet' };

export function EntryRow({ entry, subtitle, leading }: Props): ReactNode {
  const { money } = useFormats();
  const handOver = useHandOverRecord();
  // An id rather than a flag, because a list reuses this row for other entries.
  const [decidingId, setDecidingId] = useState<string | null>(null);
  const { local } = entry;
  const waitingReceipt = useWaitingReceipt(local.id);
  const unsentBadge = syncBadge(local) ?? receiptBadge(waitingReceipt);

  function openForm(): void {
    handOver(local);
    const pathname = local.kind === 'timeEntry' ? '/time-form' : '/expense-form';
    router.navigate({ pathname, params: { id: local.id } });
  }

  return (
    <>
      <ListRow
        leading={leading}
        title={entry.title}
        subtitle={subtitle}
        amount={entry.amount === null ? null : money(entry.amount)}
        value={entry.billable ? null : 'Non-billable'}
        badge={unsentBadge ?? (entry.isInvoiced ? INVOICED : null)}
        onPress={local.setback ? () => setDecidingId(local.id) : openForm}
      />
      {decidingId === local.id && (
        <EntrySetbackSheet local={local} onEdit={openForm} onClose={() => setDecidingId(null)} />
      )}
    </>
  );
}
