import type { Finding } from './causes.ts';
import type { Wording } from './wording.ts';
import type { BooksError } from '../providers/books-error.ts';
import type { BooksCustomer } from '../providers/records.ts';

export function clientRefused({ message }: BooksError): Finding {
  return { cause: 'clientRefused', subject: '', reason: message };
}

export function clientInDoubt({ booksName }: Wording, theirs: BooksCustomer): Finding {
  const email = theirs.email ?? 'no e-mail address';
  return {
    cause: 'clientInDoubt',
    subject: theirs.id,
    reason: `${booksName} already has a customer of this name (${email}). Is it the same one?`,
    reasonOnceErased: `${booksName} already has a customer of this name. Is it the same one?`,
  };
}

export function customerGone({ booksName }: Wording, customerId: string): Finding {
  return {
    cause: 'customerGone',
    subject: customerId,
    reason:
      `Its customer was archived or merged in ${booksName}, so its invoices wait. ` +
      'Restore the customer there and try again, or send the client again.',
  };
}
