import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { joinDetails } from '@/components/join-details';
import { Card } from '@/components/layout/Card';
import { Fact } from '@/components/layout/Fact';
import { Figure } from '@/components/layout/Figure';
import { ScrollPage } from '@/components/layout/ScrollPage';
import { Text } from '@/components/Text';
import { useCloseModal } from '@/components/useCloseModal';
import { LockedReceipt } from '@/features/receipts/components/LockedReceipt';
import { useIsAdmin } from '@/services/session/useAccount';
import { useFormats } from '@/services/useFormats';

import type { EntrySummary } from '../entry-summary';
import { usePricing } from '../hooks/usePricing';

/** Stands in for the form of an entry that can no longer change. */
export function LockedEntry({ entry, reason }: { entry: EntrySummary; reason: string }): ReactNode {
  const { day } = useFormats();
  const isAdmin = useIsAdmin();
  const matter = usePricing().cases.get(entry.caseId);
  const invoiceId = entry.local.server?.record?.invoiceId ?? null;

  return (
    <ScrollPage>
      <Notice tone="quiet" icon="lock-closed-outline" message={reason} />
      <Card>
        <Charge entry={entry} />
        <Text selectable>{entry.title}</Text>
      </Card>
      <Card>
        {matter && <Fact label="Client" value={matter.clientName} />}
        {matter && <Fact label="Case" value={matter.title} />}
        <Fact label="Date" value={day(entry.date)} />
        {entry.category !== null && <Fact label="Category" value={entry.category} />}
      </Card>
      {entry.local.kind === 'expense' && <LockedReceipt opened={entry.local} />}
      {isAdmin && invoiceId !== null && <InvoiceButton id={invoiceId} />}
      <SafeAreaView edges={['bottom']} />
    </ScrollPage>
  );
}

function Charge({ entry }: { entry: EntrySummary }): ReactNode {
  const { hours, money } = useFormats();
  const { billable, minutes, amount } = entry;
  const label = billable ? 'Billable' : 'Non-billable';
  if (amount === null) return <Figure label={label} value={hours(minutes)} />;
  return <Figure label={joinDetails(label, minutes > 0 && hours(minutes))} value={money(amount)} />;
}

function InvoiceButton({ id }: { id: string }): ReactNode {
  const close = useCloseModal();
  const open = (): void => router.navigate({ pathname: '/invoices/[id]', params: { id } });
  return (
    <Button
      variant="secondary"
      icon="document-text-outline"
      label="Open invoice"
      onPress={() => close(open)}
    />
  );
}
