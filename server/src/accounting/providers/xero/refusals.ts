import { uniq } from 'es-toolkit';

import { BooksError } from '../books-error.ts';

interface KnownRefusal {
  wording: RegExp;
  reason: string;
  details?: BooksError['details'];
}

// Xero's rules have no codes, so they are known by their wording. The first that matches wins.
const KNOWN_REFUSALS: KnownRefusal[] = [
  {
    wording: /contact name .* already assigned to another contact/i,
    reason: 'Another contact in Xero has this name. Rename one of them, then retry.',
    details: { isTaken: true },
  },
  {
    wording: /Invoice # must be unique/i,
    reason: 'Another invoice in Xero has this number. Renumber that one, then retry.',
    details: { isTaken: true },
  },
  {
    wording: /(period|end of year) lock date/i,
    reason: 'Its date is in a period that is closed in Xero. Move the lock date there, then retry.',
  },
  {
    wording: /exceeds the amount outstanding/i,
    reason:
      'The payment is more than is owed on the invoice in Xero. Check its payments and credits there, then retry.',
  },
  {
    wording: /against Authorised documents/i,
    reason: 'The invoice is already paid or void in Xero. Check it there, then retry.',
  },
  {
    wording: /not of valid status for modification|allocated to it/i,
    reason:
      'The invoice has a payment or credit applied in Xero. Move that off it there, then retry.',
  },
  {
    wording: /^(?!account).*contact.* archived/i,
    reason: 'The client is archived in Xero. Restore the contact there, then retry.',
    details: { isInactive: true },
  },
  {
    wording: /has been archived|not a valid code|cannot be used with/i,
    reason:
      'Xero no longer accepts an account or the tax rate in the set-up. Choose another, then retry.',
  },
  {
    wording: /limit of invoices you can approve/i,
    reason: 'Your Xero plan allows no more invoices this month. Upgrade it or wait, then retry.',
  },
  {
    wording: /not subscribed to currency/i,
    reason: 'Xero does not have this currency. Add it there, then retry.',
  },
  {
    wording: /reconciled/i,
    reason: 'The payment is reconciled in Xero. Unreconcile it there, then retry.',
  },
];

/** Turns Xero's validation messages into a reason for an admin. Unknown ones are quoted. */
export function explainRefusal(messages: string[]): BooksError {
  const known = KNOWN_REFUSALS.find(({ wording }) => messages.some((text) => wording.test(text)));
  if (known) return new BooksError('person', known.reason, known.details);
  const quoted = uniq(messages).join(' ') || 'It gave no reason.';
  return new BooksError('person', `Xero refused this. ${quoted}`);
}
