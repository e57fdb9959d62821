import type { Payment } from '@feenote/domain/api/payments';
import { totalAmount } from '@feenote/domain/billing/amounts';

import type { Pair, SyncContext } from './context.ts';
import { listPaymentLinks } from './links.ts';
import { listPaymentsOfInvoice } from '../../payments/queries.ts';
import type { Finding } from '../problems/causes.ts';
import {
  credited,
  invoiceDeleted,
  invoiceVoided,
  taxDiffers,
  totalDiffers,
} from '../problems/invoice-findings.ts';
import { paymentDeleted, paymentDiffers } from '../problems/payment-findings.ts';
import type { BooksPayment } from '../providers/records.ts';

/** What the books have changed about an invoice. It is flagged, and never copied or overwritten. */
export function compareInvoice(
  context: SyncContext,
  { ours, theirs }: Pair,
  theirPayments: BooksPayment[],
): Finding[] {
  if (ours.status === 'void') return [];
  if (theirs.state === 'deleted') return [invoiceDeleted(context, theirs)];
  if (theirs.state === 'voided') return [invoiceVoided(context, theirs)];
  if (theirs.total !== ours.total) return [totalDiffers(context, ours.total, theirs.total)];

  const findings = comparePayments(context, ours.id, theirPayments);
  const credit = theirs.total - theirs.balance - totalAmount(theirPayments);
  if (credit > 0) findings.push(credited(context, credit));
  if (theirs.tax !== ours.tax) findings.push(taxDiffers(context, ours.tax, theirs.tax));
  return findings;
}

function comparePayments(
  context: SyncContext,
  invoiceId: string,
  theirPayments: BooksPayment[],
): Finding[] {
  const ourPayments = listPaymentsOfInvoice(context, invoiceId);
  return listPaymentLinks(context, invoiceId)
    .filter(({ paymentId }) => amountKept(ourPayments, paymentId) > 0)
    .flatMap((link) => {
      const theirs = theirPayments.find(({ id }) => id === link.booksId);
      if (!theirs) return paymentDeleted(context, link);
      return theirs.amount === link.amount ? [] : paymentDiffers(context, link, theirs.amount);
    });
}

/** Nothing is kept of a payment that was deleted here, or went back in full. */
function amountKept(payments: Payment[], paymentId: string): number {
  return totalAmount(payments.filter(({ id, reversesId }) => [id, reversesId].includes(paymentId)));
}
