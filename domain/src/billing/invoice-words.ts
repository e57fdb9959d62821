import type { InvoiceSummary } from '../api/invoices.ts';
import type { Day } from '../days.ts';
import { formatCount } from '../formats.ts';
import { type InvoiceStatus, isUnpaid } from './invoice-state.ts';

interface InvoiceBadge {
  label: string;
  tone: 'accent' | 'good' | 'caution' | 'bad' | 'quiet';
}

interface TimingFormats {
  money: (amount: number) => string;
  shortDay: (day: Day) => string;
}

const BADGES: Record<InvoiceStatus, InvoiceBadge> = {
  draft: { label: 'Draft', tone: 'quiet' },
  final: { label: 'Final', tone: 'accent' },
  partially_paid: { label: 'Partially paid', tone: 'caution' },
  paid: { label: 'Paid', tone: 'good' },
  void: { label: 'Void', tone: 'quiet' },
};

export function invoiceBadge({ status, daysOverdue }: InvoiceSummary): InvoiceBadge {
  return daysOverdue > 0 ? { label: 'Overdue', tone: 'bad' } : BADGES[status];
}

/** `due Feb 6`, `12 days late` or `paid Dec 18` */
export function invoiceTiming(
  invoice: InvoiceSummary,
  { money, shortDay }: TimingFormats,
): string | null {
  if (invoice.excess > 0) return `${money(invoice.excess)} to return`;
  if (invoice.daysOverdue > 0) return `${formatCount(invoice.daysOverdue, 'day')} late`;
  if (isUnpaid(invoice)) return `due ${shortDay(invoice.dueDate)}`;
  if (invoice.status === 'paid' && invoice.lastPaymentDate) {
    return `paid ${shortDay(invoice.lastPaymentDate)}`;
  }
  return null;
}
