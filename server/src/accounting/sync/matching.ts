import type { Payment } from '@feenote/domain/api/payments';
import { totalAmount } from '@feenote/domain/billing/amounts';

import type { SyncContext } from './context.ts';
import { listPaymentLinks, type PaymentLink } from './links.ts';
import { listPaymentsOfInvoice } from '../../payments/queries.ts';
import type { BooksPayment } from '../providers/records.ts';

/** One invoice's payments on both sides. Ours are read afresh, since matching changes them. */
export interface Matching extends SyncContext {
  invoiceId: string;
  theirPayments: BooksPayment[];
}

export function listOurs(context: Matching): Payment[] {
  return listPaymentsOfInvoice(context, context.invoiceId);
}

export function findOurs(context: Matching, paymentId: string): Payment | undefined {
  return listOurs(context).find(({ id }) => id === paymentId);
}

export function findTheirs(context: Matching, { booksId }: PaymentLink): BooksPayment | undefined {
  return context.theirPayments.find(({ id }) => id === booksId);
}

export function listLinksOf(context: Matching, { id }: Payment): PaymentLink[] {
  return listPaymentLinks(context, context.invoiceId).filter((link) => link.paymentId === id);
}

export function findLinkOf(context: Matching, { id }: BooksPayment): PaymentLink | undefined {
  return listPaymentLinks(context, context.invoiceId).find((link) => link.booksId === id);
}

/** How much of our payment the books lack. */
export function amountMissing(context: Matching, ours: Payment): number {
  const standing = listLinksOf(context, ours).filter((link) => findTheirs(context, link));
  return ours.amount - totalAmount(standing);
}
