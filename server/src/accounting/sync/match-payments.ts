import type { Payment } from '@feenote/domain/api/payments';

import type { SyncContext } from './context.ts';
import { importPayment, isAsImported, removeImport } from './import-payment.ts';
import {
  linkPayment,
  listPaymentLinks,
  type PaymentLink,
  unlinkPayment,
  wasAttempted,
} from './links.ts';
import { findSentBeforeRestore, isClearMatch, listLookalikes } from './lookalikes.ts';
import {
  amountMissing,
  findLinkOf,
  findOurs,
  findTheirs,
  listLinksOf,
  type Matching,
} from './matching.ts';
import type { Finding } from '../problems/causes.ts';
import { answerTo } from '../problems/findings.ts';
import {
  paymentDeleted,
  paymentInDoubt,
  sentPaymentInDoubt,
} from '../problems/payment-findings.ts';
import type { BooksPayment } from '../providers/records.ts';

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
  for (const theirs of listUnmatched(context)) linkIfOurs(context, theirs);
  for (const theirs of listUnmatched(context)) linkIfEnteredTwice(context, theirs);
  return listUnmatched(context).flatMap((theirs) => importUnlessInDoubt(context, theirs));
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
    const wasSpare = amountMissing(context, ours) <= 0;
    const answer = answerTo(context, context.invoiceId, paymentDeleted(context, link));
    if (wasSpare || answer === 'sendAgain') unlinkPayment(context, link);
  }
}

/** Those that are new, and those that were imported, whose twin may have come since. */
function listUnmatched(context: Matching): BooksPayment[] {
  return context.theirPayments.filter((theirs) => {
    const link = findLinkOf(context, theirs);
    return !link || link.enteredIn === 'books';
  });
}

function linkIfOurs(context: Matching, theirs: BooksPayment): void {
  const { marker } = theirs;
  if (marker === null) return;

  const ours = findOurs(context, marker);
  if (ours || wasAttempted(context, context.invoiceId, marker)) {
    const amount = Math.min(theirs.amount, ours ? amountMissing(context, ours) : Infinity);
    match(context, theirs, { paymentId: marker, amount, enteredIn: 'feenote' });
    return;
  }

  const regained = findSentBeforeRestore(context, theirs);
  if (!regained) return;
  match(context, theirs, { paymentId: regained.id, amount: theirs.amount, enteredIn: 'feenote' });
}

function linkIfEnteredTwice(context: Matching, theirs: BooksPayment): void {
  const twin = listLookalikes(context, theirs).find(
    (ours) => isClearMatch(context, ours, theirs) || verdictOn(context, ours, theirs) === 'same',
  );
  if (!twin) return;

  // The bookkeeper may have deleted the one that we sent, to enter it anew.
  for (const link of listLinksOf(context, twin)) {
    if (!findTheirs(context, link)) unlinkPayment(context, link);
  }
  match(context, theirs, { paymentId: twin.id, amount: theirs.amount, enteredIn: 'both' });
}

function importUnlessInDoubt(context: Matching, theirs: BooksPayment): Finding[] {
  const doubtful = listLookalikes(context, theirs).find(
    (ours) => verdictOn(context, ours, theirs) !== 'different',
  );
  if (doubtful) {
    const isSent = amountMissing(context, doubtful) < theirs.amount;
    const describeDoubt = isSent ? sentPaymentInDoubt : paymentInDoubt;
    return [describeDoubt(context, doubtful, theirs)];
  }

  if (!findLinkOf(context, theirs)) importPayment(context, context.invoiceId, theirs);
  return [];
}

/** Our own payment takes the place of any import. */
function match(
  context: Matching,
  theirs: BooksPayment,
  link: Omit<PaymentLink, 'invoiceId' | 'booksId'>,
): void {
  const imported = findLinkOf(context, theirs);
  if (imported) removeImport(context, imported);
  linkPayment(context, { ...link, invoiceId: context.invoiceId, booksId: theirs.id });
}

function verdictOn(context: Matching, ours: Payment, theirs: BooksPayment): string | undefined {
  return answerTo(context, context.invoiceId, paymentInDoubt(context, ours, theirs));
}
