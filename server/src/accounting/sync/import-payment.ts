import type { Payment } from '@feenote/domain/api/payments';
import { isEqual, pick } from 'es-toolkit';

import { linkPayment, type PaymentLink, unlinkPayment } from './links.ts';
import { logActivity } from '../../activity/queries.ts';
import type { FirmContext } from '../../context.ts';
import { newId } from '../../database/ids.ts';
import { deletePaymentRow, insertPayment } from '../../payments/queries.ts';
import { recountInvoice } from '../../payments/recount-invoice.ts';
import type { BooksPayment } from '../providers/records.ts';

const COPIED = ['amount', 'date', 'reference'] as const;

export function importPayment(context: FirmContext, invoiceId: string, theirs: BooksPayment): void {
  const paymentId = newId();
  const { id: booksId, amount } = theirs;
  insertPayment(context, {
    ...pick(theirs, COPIED),
    id: paymentId,
    invoiceId,
    // The books say which account the money went to, and not how it came.
    method: 'bank',
    origin: 'books',
    // One check can pay several invoices.
    providerId: `${booksId}/${theirs.invoiceId}`,
  });
  linkPayment(context, { invoiceId, paymentId, booksId, amount, enteredIn: 'books' });
  recountInvoice(context, invoiceId);
  logActivity(context, 'created', 'payment', paymentId);
}

export function isAsImported(ours: Payment, theirs: BooksPayment): boolean {
  return isEqual(pick(ours, COPIED), pick(theirs, COPIED));
}

export function removeImport(context: FirmContext, link: PaymentLink): void {
  unlinkPayment(context, link);
  deletePaymentRow(context, link.paymentId);
  recountInvoice(context, link.invoiceId);
  logActivity(context, 'deleted', 'payment', link.paymentId);
}
