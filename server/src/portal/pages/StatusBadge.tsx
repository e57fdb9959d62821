import type { InvoiceSummary } from '@feenote/domain/api/invoices';
import { invoiceBadge } from '@feenote/domain/billing/invoice-words';
import type { VNode } from 'preact';

export function StatusBadge({ invoice }: { invoice: InvoiceSummary }): VNode {
  const { label, tone } = invoiceBadge(invoice);
  // “Final” is the firm's word. A client could take it for a last bill, or a final demand.
  const isOpen = invoice.status === 'final' && invoice.daysOverdue === 0;
  return <span class={`badge tone-${tone}`}>{isOpen ? 'Unpaid' : label}</span>;
}
