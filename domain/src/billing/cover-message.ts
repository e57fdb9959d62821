import type { InvoiceSummary } from '../api/invoices.ts';
import type { Formats } from '../formats.ts';

/** What a mailed invoice says, unless its sender writes something else. */
export function coverMessage(invoice: InvoiceSummary, formats: Formats): string {
  const attached = `Invoice ${invoice.number} for ${invoice.caseTitle} is attached.`;
  return [
    `Dear ${invoice.clientName},`,
    `${attached} ${whatIsDue(invoice, formats)}`,
    'Thank you.',
  ].join('\n\n');
}

function whatIsDue(invoice: InvoiceSummary, { day, money }: Formats): string {
  if (invoice.balance === 0) return 'Nothing is due.';
  const verb = invoice.daysOverdue > 0 ? 'was' : 'is';
  return `The balance of ${money(invoice.balance)} ${verb} due on ${day(invoice.dueDate)}.`;
}
