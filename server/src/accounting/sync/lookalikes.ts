import { type Payment, paymentName } from '@feenote/domain/api/payments';
import { searchWords } from '@feenote/domain/search';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isEqual } from 'es-toolkit';

import { amountMissing, findLinkOf, listLinksOf, listOurs, type Matching } from './matching.ts';
import type { BooksPayment } from '../providers/records.ts';

/** A bookkeeper may date a check by the bank statement. Installments lie further apart. */
const DAYS_TO_CLEAR = 10;

export function referenceInBooks(payment: Payment): string {
  return payment.reference || paymentName(payment);
}

/** A payment that a restore lost has a new id once it is typed in or fetched from Stripe again. */
export function findSentBeforeRestore(
  context: Matching,
  theirs: BooksPayment,
): Payment | undefined {
  return listOurs(context).find((ours) => {
    const missing = amountMissing(context, ours);
    // Its invoice may have had room for only part of a card payment.
    const fits = ours.origin === 'stripe' ? missing >= theirs.amount : missing === theirs.amount;
    return (
      fits && ours.date === theirs.date && isSameText(referenceInBooks(ours), theirs.reference)
    );
  });
}

/** Our payments that may be the same money as this one. */
export function listLookalikes(context: Matching, theirs: BooksPayment): Payment[] {
  return listOurs(context).filter(
    (ours) => fillsGap(context, ours, theirs) || mayBeEnteredTwice(context, ours, theirs),
  );
}

export function isClearMatch(context: Matching, ours: Payment, theirs: BooksPayment): boolean {
  const agrees = ours.date === theirs.date && isSameText(ours.reference, theirs.reference);
  return agrees && ours.origin === 'manual' && fillsGap(context, ours, theirs);
}

/** Neither has been copied to the other side yet. */
function fillsGap(context: Matching, ours: Payment, theirs: BooksPayment): boolean {
  return !findLinkOf(context, theirs) && amountMissing(context, ours) === theirs.amount;
}

/** One of the two had been copied by the time that the other was entered. */
function mayBeEnteredTwice(context: Matching, ours: Payment, theirs: BooksPayment): boolean {
  if (!looksAlike(ours, theirs)) return false;

  const isMatched = listLinksOf(context, ours).some(({ enteredIn }) => enteredIn !== 'feenote');
  const paidWhatWasLeft = ours.origin === 'stripe' && findLinkOf(context, theirs) !== undefined;
  const wereBothSent = theirs.marker !== null && amountMissing(context, ours) === 0;
  return !isMatched && !paidWhatWasLeft && !wereBothSent;
}

function looksAlike(ours: Payment, theirs: BooksPayment): boolean {
  const isNear = Math.abs(differenceInCalendarDays(ours.date, theirs.date)) <= DAYS_TO_CLEAR;
  const sharesNumber = /\d/.test(ours.reference) && isSameText(ours.reference, theirs.reference);
  return ours.amount === theirs.amount && (isNear || sharesNumber);
}

function isSameText(one: string, other: string): boolean {
  return isEqual(searchWords(one), searchWords(other));
}
