import type { InvoiceSummary } from '@feenote/domain/api/invoices';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { joinDetails } from '@/components/join-details';
import { ListRow } from '@/components/layout/ListRow';
import { useFormats } from '@/services/useFormats';

import { invoiceBadge, invoiceTiming } from '../invoice-words';

interface Props {
  invoice: InvoiceSummary;
  hidesClient?: boolean;
}

export function InvoiceRow({ invoice, hidesClient }: Props): ReactNode {
  const formats = useFormats();
  const name = invoice.number ?? 'Draft';
  const timing = invoiceTiming(invoice, formats);
  const words = hidesClient
    ? { title: name, subtitle: joinDetails(invoice.caseTitle, timing) }
    : { title: invoice.clientName, subtitle: joinDetails(name, timing ?? invoice.caseTitle) };
  return (
    <ListRow
      {...words}
      amount={formats.money(invoice.total)}
      badge={invoiceBadge(invoice)}
      onPress={() => router.navigate(`/invoices/${invoice.id}`)}
    />
  );
}
