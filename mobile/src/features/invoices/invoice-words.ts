import type { InvoiceSummary } from '@feenote/domain/api/invoices';
import { type InvoiceStatus, isUnpaid } from '@feenote/domain/billing/invoice-state';
import { formatCount } from '@feenote/domain/formats';

import type { BadgeProps } from '@/components/Badge';
import type { ScreenFormats } from '@/services/useFormats';

const BADGES: Record<InvoiceStatus, BadgeProps> = {
  draft: { label: 'Draft', tone: 'quiet' },
  final: { label: 'Final', tone: 'accent' },
  partially_paid: { label: 'Partially paid', tone: 'caution' },
  paid: { label: 'Paid', tone: 'good' },
  void: { label: 'Void', tone: 'quiet' },
};

export function invoiceBadge({ status, daysOverdue }: InvoiceSummary): BadgeProps {
  return daysOverdue > 0 ? { label: 'Overdue', tone: 'bad' } : BADGES[status];
}

/** `due Feb 6`, `12 days late` or `paid Dec 18` */
export function invoiceTiming(
  invoice: InvoiceSummary,
  { money, shortDay }: ScreenFormats,
): string | null {
  if (invoice.excess > 0) return `${money(invoice.excess)} to return`;
  if (invoice.daysOverdue > 0) return `${formatCount(invoice.daysOverdue, 'day')} late`;
  if (isUnpaid(invoice)) return `due ${shortDay(invoice.dueDate)}`;
  if (invoice.status === 'paid' && invoice.lastPaymentDate) {
    return `paid ${shortDay(invoice.lastPaymentDate)}`;
  }
  return null;
}
