import type { Day } from '../days.ts';

export const INVOICE_STATUSES = ['draft', 'final', 'partially_paid', 'paid', 'void'] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

interface InvoiceState {
  status: InvoiceStatus;
  total: number;
  paid: number;
}

/** The status of an invoice that is issued and not void. */
export function issuedStatus(total: number, paid: number): InvoiceStatus {
  if (paid >= total) return 'paid';
  return paid > 0 ? 'partially_paid' : 'final';
}

export function isUnpaid({ status }: { status: InvoiceStatus }): boolean {
  return status === 'final' || status === 'partially_paid';
}

export function isOverdue(invoice: { status: InvoiceStatus; dueDate: Day }, today: Day): boolean {
  return isUnpaid(invoice) && invoice.dueDate < today;
}

export function canVoid(invoice: InvoiceState): boolean {
  return isUnpaid(invoice) || (invoice.status === 'paid' && invoice.paid === 0);
}

export function balanceOf(invoice: InvoiceState): number {
  return Math.max(0, amountOwed(invoice) - invoice.paid);
}

/** Money received that the invoice cannot take: above its total, or paid on a void one. */
export function excessOf(invoice: InvoiceState): number {
  return Math.max(0, invoice.paid - amountOwed(invoice));
}

function amountOwed(invoice: InvoiceState): number {
  return invoice.status === 'void' ? 0 : invoice.total;
}
