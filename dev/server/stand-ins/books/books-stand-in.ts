import type { Day } from '@feenote/domain/days';
import type { ProviderApp } from '@feenote/server/accounting/providers/provider';

/** What both accounting stand-ins offer to tests and the dev page. Money is in cents. */
export interface BooksStandIn {
  /** Its loopback addresses and test credentials. `authorizeUrl` is on the dev server's address. */
  app: ProviderApp;
  /** Its own address, to which the dev server passes the consent page's requests unchanged. */
  url: string;
  /** Pressing Allow makes one new USD company, unless a test has put its own here first. */
  nextConsent: Company[] | null;
  addCompany: (options?: { name?: string; currency?: string }) => Company;
  companies: () => Company[];
  /** Decides each call to the API or the token endpoint. */
  fate: (call: ApiCall) => Fate;
  /** Every call to the API or the token endpoint so far, with the status that it got. */
  calls: (ApiCall & { status: number })[];
  stop: () => Promise<void>;
}

export interface StandInOptions {
  publicUrl: string;
  now: () => Date;
  /** Where its state is kept. Without one, nothing is. */
  dataFolder?: string;
}

export interface ApiCall {
  method: string;
  path: string;
  subject: 'token' | 'customer' | 'invoice' | 'payment' | 'other';
  isWrite: boolean;
  at: Date;
}

/**
 * `loseReply` does the work and then drops the connection. `throttle` is a 429, `fail` a 5xx, and
 * `hang` never answers.
 */
export type Fate = 'pass' | 'loseReply' | 'throttle' | 'fail' | 'hang';

/** One company's books, as its bookkeeper sees and changes them. */
export interface Company {
  id: string;
  name: string;
  customers: () => { id: string; name: string; email: string | null }[];
  invoices: () => CompanyInvoice[];
  payments: () => CompanyPayment[];

  addCustomer: (customer: { name: string; email?: string }) => string;
  archiveCustomer: (id: string) => void;
  restoreCustomer: (id: string) => void;
  /** Moves its invoices to the other customer, and archives it. */
  mergeCustomer: (id: string, intoId: string) => void;
  addVendor: (name: string) => void;
  addInvoice: (invoice: { customerId: string; number: string; total: number }) => string;
  addPayment: (payment: Omit<CompanyPayment, 'id'>) => string;
  deletePayment: (id: string) => void;
  voidInvoice: (id: string) => void;
  deleteInvoice: (id: string) => void;
  creditInvoice: (id: string, amount: number) => void;
  /** Null reopens the books. */
  closeThrough: (day: Day | null) => void;
  /** Ends every token, as disconnecting the app at the provider does. */
  revokeAccess: () => void;
  isConnected: () => boolean;
}

export interface CompanyInvoice {
  id: string;
  customerId: string;
  number: string;
  date: Day;
  isVoid: boolean;
  tax: number;
  total: number;
  balance: number;
}

export interface CompanyPayment {
  id: string;
  date: Day;
  reference: string;
  applied: { invoiceId: string; amount: number }[];
}
