import type { InvoiceSummary } from '@feenote/domain/api/invoices';
import { invoiceBadge, invoiceTiming } from '@feenote/domain/billing/invoice-words';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { joinDetails } from '@/components/join-details';
import { ListRow } from '@/components/layout/ListRow';
import { useFormats } from '@/services/useFormats';

interface Props {
  invoice: InvoiceSummary;
  hidesClient?: boolean;
  /** In place of its total. */
  amount?: number;
  onPress?: () => void;
}

export function InvoiceRow({ invoice, hidesClient, amount, onPress }: Props): ReactNode {
  const formats = useFormats();
  const name = invoice.number ?? 'Draft';
  const timing = invoiceTiming(invoice, formats);
  const period = formats.period(invoice.periodStart, invoice.periodEnd);
  const words = hidesClient
    ? { title: invoice.caseTitle, subtitle: joinDetails(name, timing ?? period) }
    : { title: invoice.clientName, subtitle: joinDetails(name, timing ?? invoice.caseTitle) };

  return (
    <ListRow
      {...words}
      amount={formats.money(amount ?? invoice.total)}
      badge={invoiceBadge(invoice)}
      onPress={onPress ?? (() => router.navigate(`/invoices/${invoice.id}`))}
    />
  );
}
