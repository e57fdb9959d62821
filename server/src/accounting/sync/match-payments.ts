import type { Payment } from '@feenote/domain/api/payments';
import { totalAmount } from '@feenote/domain/billing/amounts';
import { searchWords } from '@feenote/domain/search';
import { isEqual } from 'es-toolkit';

import type { SyncContext } from './context.ts';
import { importPayment, isAsImported, removeImport } from './import-payment.ts';
import {
  linkPayment,
  listPaymentLinks,
  type PaymentLink,
  unlinkPayment,
  wasAttempted,
} from './links.ts';
import { listPaymentsOfInvoice } from '../../payments/queries.ts';
import type { Finding } from '../problems/causes.ts';
import { answerTo } from '../problems/findings.ts';
import { paymentDeleted, paymentInDoubt } from '../problems/payment-findings.ts';
import type { BooksPayment } from '../providers/records.ts';

interface Matching extends SyncContext {
  invoiceId: string;
  theirPayments: BooksPayment[];
}

/**
 * Accounts for each payment that the books hold on an invoice: it is ours, it was entered on both
 * sides, or it is new and is imported. Returns the doubts that only a person can settle.
 */
export function matchPayments(
  sync: SyncContext,
  invoiceId: string,
  theirPayments: BooksPayment[],
): Finding[] {
  const context = { ...sync, invoiceId, theirPayments };
  for (const link of listPaymentLinks(context, invoiceId)) dropIfOutdated(context, link);
  for (const theirs of listUnlinked(context)) linkIfOurs(context, theirs);
  for (const theirs of listUnlinked(context)) linkIfEnteredTwice(context, theirs);
  return listUnlinked(context).flatMap((theirs) => importUnlessInDoubt(context, theirs));
}

function dropIfOutdated(context: Matching, link: PaymentLink): void {
  const ours = findOurs(context, link.paymentId);
  const theirs = findTheirs(context, link);
  if (ours && link.enteredIn === 'books') {
    if (!theirs || !isAsImported(ours, theirs)) removeImport(context, link);
  } else if (!ours) {
    // The bookkeeper's own entry is not ours to delete. Without its link, it is imported.
    if (!theirs || link.enteredIn !== 'feenote') unlinkPayment(context, link);
  } else if (!theirs) {
    const answer = answerTo(context, context.invoiceId, paymentDeleted(context, link));
    if (answer === 'sendAgain') unlinkPayment(context, link);
  }
}

function linkIfOurs(context: Matching, theirs: BooksPayment): void {
  const { invoiceId } = context;
  const { id: booksId, marker: paymentId } = theirs;
  if (paymentId === null) return;
  const ours = findOurs(context, paymentId);
  if (!ours && !wasAttempted(context, invoiceId, paymentId)) return;
  const amount = Math.min(theirs.amount, ours ? amountMissing(context, ours) : Infinity);
  linkPayment(context, { invoiceId, paymentId, booksId, amount, enteredIn: 'feenote' });
}

function linkIfEnteredTwice(context: Matching, theirs: BooksPayment): void {
  const { invoiceId } = context;
  const twin = listLookalikes(context, theirs).find(
    (ours) => isClearMatch(ours, theirs) || verdictOn(context, ours, theirs) === 'same',
  );
  if (!twin) return;
  // The bookkeeper may have deleted the one that we sent, to enter it anew.
  for (const link of listLinksOf(context, twin)) {
    if (!findTheirs(context, link)) unlinkPayment(context, link);
  }
  const { id: booksId, amount } = theirs;
  linkPayment(context, { invoiceId, paymentId: twin.id, booksId, amount, enteredIn: 'both' });
}

function importUnlessInDoubt(context: Matching, theirs: BooksPayment): Finding[] {
  const doubtful = listLookalikes(context, theirs).find(
    (ours) => verdictOn(context, ours, theirs) !== 'different',
  );
  if (doubtful) return [paymentInDoubt(context, doubtful, theirs)];
  importPayment(context, context.invoiceId, theirs);
  return [];
}

/** Our payments of which the books lack just this amount. */
function listLookalikes(context: Matching, { amount }: BooksPayment): Payment[] {
  const payments = listPaymentsOfInvoice(context, context.invoiceId);
  return payments.filter((ours) => amountMissing(context, ours) === amount);
}

function isClearMatch(ours: Payment, theirs: BooksPayment): boolean {
  const sharesReference = isEqual(searchWords(ours.reference), searchWords(theirs.reference));
  return ours.origin === 'manual' && ours.date === theirs.date && sharesReference;
}

function verdictOn(context: Matching, ours: Payment, theirs: BooksPayment): string | undefined {
  return answerTo(context, context.invoiceId, paymentInDoubt(context, ours, theirs));
}

function amountMissing(context: Matching, ours: Payment): number {
  const standing = listLinksOf(context, ours).filter((link) => findTheirs(context, link));
  return ours.amount - totalAmount(standing);
}

function listUnlinked(context: Matching): BooksPayment[] {
  const linkedIds = listPaymentLinks(context, context.invoiceId).map((link) => link.booksId);
  return context.theirPayments.filter(({ id }) => !linkedIds.includes(id));
}

function listLinksOf(context: Matching, { id }: Payment): PaymentLink[] {
  return listPaymentLinks(context, context.invoiceId).filter((link) => link.paymentId === id);
}

function findOurs(context: Matching, paymentId: string): Payment | undefined {
  return listPaymentsOfInvoice(context, context.invoiceId).find(({ id }) => id === paymentId);
}

function findTheirs(context: Matching, { booksId }: PaymentLink): BooksPayment | undefined {
  return context.theirPayments.find(({ id }) => id === booksId);
}
