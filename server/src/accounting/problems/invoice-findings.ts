import type { Finding } from './causes.ts';
import type { Wording } from './wording.ts';
import type { BooksError } from '../providers/books-error.ts';
import type { BooksInvoice } from '../providers/records.ts';

export function invoiceRefused({ message }: BooksError): Finding {
  return { cause: 'invoiceRefused', subject: '', reason: message };
}

export function numberTaken({ booksName }: Wording): Finding {
  return {
    cause: 'invoiceRefused',
    subject: '',
    reason: `Another invoice in ${booksName} has this number. Renumber that one, then try again.`,
  };
}

export function invoiceInDoubt({ booksName }: Wording, theirs: BooksInvoice): Finding {
  return {
    cause: 'invoiceInDoubt',
    subject: theirs.id,
    reason:
      `An invoice that Feenote did not send has this number and total in ${booksName}. ` +
      'If it is this one, entered by hand, link the two. If not, renumber it, then try again.',
  };
}

export function lostInvoiceInDoubt(
  { booksName, formats }: Wording,
  ours: { total: number },
  { id: subject, number, total }: BooksInvoice,
): Finding {
  const news =
    `${booksName} has invoice ${number} to this client for ${formats.money(total)}, ` +
    'which Feenote lost when it was restored from a backup.';
  if (total === ours.total) {
    return { cause: 'mayBeLost', subject, reason: `${news} Is this the same invoice?` };
  }
  const advice = `If both bill the same work, void ${number} in ${booksName}, then try again.`;
  return { cause: 'mayReplaceLost', subject, reason: `${news} ${advice}` };
}

export function invoiceDeleted({ booksName }: Wording, theirs: BooksInvoice): Finding {
  return {
    cause: 'invoiceDeleted',
    subject: theirs.id,
    reason: `It was deleted in ${booksName}. Send it again, or void it here too.`,
  };
}

export function invoiceVoided({ booksName }: Wording, theirs: BooksInvoice): Finding {
  return {
    cause: 'invoiceVoided',
    subject: theirs.id,
    reason: `It was voided in ${booksName}. Void it here too, and bill again whatever is owed.`,
  };
}

export function totalDiffers(
  { booksName, formats }: Wording,
  ours: number,
  theirs: number,
): Finding {
  return {
    cause: 'totalDiffers',
    subject: '',
    reason:
      `Its total is ${formats.money(theirs)} in ${booksName}, and ${formats.money(ours)} here. ` +
      'Its payments wait until its lines or tax are corrected there.',
  };
}

export function taxDiffers({ booksName, formats }: Wording, ours: number, theirs: number): Finding {
  return {
    cause: 'taxDiffers',
    subject: String(theirs),
    amount: ours,
    reason: `The totals agree, but ${booksName} counts ${formats.money(theirs)} of it as tax.`,
  };
}

export function credited({ booksName }: Wording, amount: number): Finding {
  return {
    cause: 'credit',
    subject: String(amount),
    amount,
    reason:
      `A credit lowers what is owed on it in ${booksName}. ` +
      'No money came in, so Feenote still asks the client for this amount.',
  };
}

export function voidBlocked({ booksName }: Wording, amount: number): Finding {
  return {
    cause: 'voidBlocked',
    subject: String(amount),
    amount,
    reason:
      `It is void here, but has money applied to it in ${booksName}. ` +
      'Feenote voids it there once your bookkeeper has moved that money off it.',
  };
}

export function voidRefused({ booksName }: Wording, { message }: BooksError): Finding {
  const reason = `It could not be voided in ${booksName}. ${message}`;
  return { cause: 'invoiceRefused', subject: '', reason };
}
