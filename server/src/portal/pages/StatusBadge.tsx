import type { InvoiceSummary } from '@feenote/domain/api/invoices';
import { invoiceBadge } from '@feenote/domain/billing/invoice-words';
import type { VNode } from 'preact';

export function StatusBadge({ invoice }: { invoice: InvoiceSummary }): VNode {
  const { label, tone } = invoiceBadge(invoice);
  return <span class={`badge tone-${tone}`}>{label}</span>;
}
