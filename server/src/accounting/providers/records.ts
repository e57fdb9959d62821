import type { Day } from '@feenote/domain/days';

// Money is in the currency's smallest unit. A marker is our own id, which the books carry so that
// a record can be recognized after a lost reply.

export interface OurCustomer {
  marker: string;
  name: string;
  code: string;
  email: string | null;
  phone: string | null;
  address: string | null;
}

export interface OurInvoice {
  marker: string;
  customerId: string;
  number: string;
  issueDate: Day;
  dueDate: Day;
  lines: OurLine[];
  discount: number;
  taxPct: number;
  tax: number;
  total: number;
}

/** `quantity` has at most two decimals, `unitPrice` is whole, and their product is `amount`. */
export interface OurLine {
  kind: 'fee' | 'expense';
  date: Day;
  description: string;
  quantity: number;
  unitPrice: number;
  amount: number;
}

export interface OurPayment {
  marker: string;
  customerId: string;
  invoiceId: string;
  amount: number;
  date: Day;
  reference: string;
}

export interface BooksCustomer {
  id: string;
  marker: string | null;
  name: string;
  email: string | null;
}

export interface BooksInvoice {
  id: string;
  marker: string | null;
  customerId: string;
  number: string;
  state: 'live' | 'voided' | 'deleted';
  total: number;
  tax: number;
  /** The total, less payments and credits. */
  balance: number;
  paymentIds: string[];
}

export function deletedInvoice(id: string): BooksInvoice {
  const blanks = { marker: null, customerId: '', number: '', paymentIds: [] };
  return { id, state: 'deleted', total: 0, tax: 0, balance: 0, ...blanks };
}

/** The cash that one payment puts on one invoice. A check that covers two invoices is two of these. */
export interface BooksPayment {
  id: string;
  marker: string | null;
  invoiceId: string;
  amount: number;
  date: Day;
  /** Without the marker. */
  reference: string;
}
