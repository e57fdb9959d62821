import type { Payment } from '@feenote/domain/api/payments';

import type { Finding } from './causes.ts';
import type { Wording } from './wording.ts';
import type { BooksError } from '../providers/books-error.ts';
import type { BooksPayment } from '../providers/records.ts';

interface Sent {
  booksId: string;
  amount: number;
}

const REVERSAL_NEWS = {
  refund: 'This went back to the client’s card',
  dispute: 'The client’s bank took this back in a dispute',
};

export function paymentRefused(
  paymentId: string,
  amount: number,
  { message }: BooksError,
): Finding {
  return { cause: 'paymentRefused', subject: paymentId, amount, reason: message };
}

export function deletionRefused({ booksName }: Wording, sent: Sent, refusal: BooksError): Finding {
  return {
    cause: 'paymentRefused',
    subject: sent.booksId,
    amount: sent.amount,
    reason:
      `The copy that Feenote sent no longer counts, but could not be deleted in ${booksName}. ` +
      refusal.message,
  };
}

export function paymentInDoubt(wording: Wording, ours: Payment, theirs: BooksPayment): Finding {
  return {
    cause: 'paymentInDoubt',
    subject: `${ours.id} ${theirs.id}`,
    amount: theirs.amount,
    reason:
      `This amount was entered both here (${describe(wording, ours)}) and in ` +
      `${wording.booksName} (${describe(wording, theirs)}). Is it the same payment?`,
  };
}

export function sentPaymentInDoubt(wording: Wording, ours: Payment, theirs: BooksPayment): Finding {
  const doubt = paymentInDoubt(wording, ours, theirs);
  return { ...doubt, reason: `${doubt.reason} If so, Feenote deletes the copy that it sent.` };
}

export function paymentDeleted({ booksName }: Wording, sent: Sent): Finding {
  return {
    cause: 'paymentDeleted',
    subject: sent.booksId,
    amount: sent.amount,
    reason:
      `It was deleted or taken off this invoice in ${booksName}. ` +
      'Send it again only if the money is nowhere else in your books.',
  };
}

export function paymentDiffers(
  { booksName, formats }: Wording,
  sent: Sent,
  theirs: number,
): Finding {
  return {
    cause: 'paymentDiffers',
    subject: `${sent.booksId} ${theirs}`,
    reason:
      `It pays ${formats.money(theirs)} in ${booksName}, and ${formats.money(sent.amount)} here. ` +
      'Correct whichever is wrong.',
  };
}

export function excess(wording: Wording, payment: Payment, amount: number): Finding {
  return {
    cause: 'excess',
    subject: payment.id,
    amount,
    reason:
      `This much of a payment (${describe(wording, payment)}) was not sent, because the invoice ` +
      `cannot take it in ${wording.booksName}. Enter it there as an overpayment.`,
  };
}

export function reversal(wording: Wording, cause: 'refund' | 'dispute', row: Payment): Finding {
  const { booksName, formats } = wording;
  return {
    cause,
    subject: row.id,
    amount: -row.amount,
    reason: `${REVERSAL_NEWS[cause]} on ${formats.day(row.date)}. Enter it in ${booksName}.`,
  };
}

export function moneyReturned({ booksName }: Wording, reversalId: string, amount: number): Finding {
  return {
    cause: 'moneyReturned',
    subject: reversalId,
    amount,
    reason: `A refund or chargeback that was ticked off has come back. Undo it in ${booksName}.`,
  };
}

function describe({ formats }: Wording, { date, reference }: Payment | BooksPayment): string {
  return reference ? `${formats.day(date)}, ${reference}` : formats.day(date);
}
