import type { BooksSetup, Choice, SetupForm } from '@feenote/domain/api/accounting';

import type { BooksError } from './books-error.ts';
import type {
  BooksCustomer,
  BooksInvoice,
  BooksPayment,
  OurCustomer,
  OurInvoice,
  OurPayment,
} from './records.ts';

/** The operator's registered app, and where the provider is reached. */
export interface ProviderApp {
  clientId: string;
  clientSecret: string;
  authorizeUrl: string;
  tokenUrl: string;
  revokeUrl: string;
  apiUrl: string;
}

/**
 * `fetch` with the firm's token, within the provider's limits. It has already turned a lost
 * connection, a 401, a 429 and a 5xx into a `BooksError`.
 */
export type Call = (url: URL, init?: RequestInit) => Promise<Response>;

/** A provider only translates. What to send, when, and what to do on failure is the sync's. */
export interface Provider {
  app: ProviderApp;
  scope: string;
  limits: {
    callsPerSecond: number;
    callsPerMinute: number;
    /** How many records one create takes. */
    batchSize: number;
    pullEveryMinutes: number;
  };
  /** The companies that a consent covers. `callback` is the query that the browser came back with. */
  listCompanies: (call: Call, callback: URLSearchParams) => Promise<Choice[]>;
  revoke: (call: Call, companyId: string, refreshToken: string) => Promise<void>;
  open: (call: Call, companyId: string, currency: string) => Books;
}

/** What a provider needs at hand to write under a set-up, such as item ids. The sync stores it. */
export type Mapping = Record<string, unknown>;

/** For each record of a batch, in its order: what the books made of it, or why they would not. */
export type Outcomes<Made> = Promise<(Made | BooksError)[]>;

/** One company's books. Each method throws only a `BooksError`. */
export interface Books {
  readCurrency: () => Promise<string>;
  readChoices: () => Promise<Omit<SetupForm, 'values'>>;
  /** Safe to repeat. */
  prepare: (setup: BooksSetup) => Promise<Mapping>;

  /** The active customers that have this client's name, as the books would spell it. */
  findCustomers: (customer: OurCustomer) => Promise<BooksCustomer[]>;
  /** May have to read every customer. */
  findMarkedCustomer: (marker: string) => Promise<BooksCustomer | undefined>;
  /** Its own id while it is active. Otherwise the one it was merged into, if the books tell. */
  traceCustomer: (id: string) => Promise<string | null>;
  createCustomer: (customer: OurCustomer, requestId: string) => Promise<BooksCustomer>;
  updateCustomer: (id: string, customer: OurCustomer) => Promise<void>;

  /** The invoices that have these numbers, whoever made them. */
  findInvoices: (numbers: string[]) => Promise<BooksInvoice[]>;
  listInvoicesChangedSince: (since: Date) => Promise<BooksInvoice[]>;
  /** One for each id. An invoice that is no longer there comes as `deleted`. */
  readInvoices: (ids: string[]) => Promise<BooksInvoice[]>;
  createInvoices: (
    invoices: OurInvoice[],
    mapping: Mapping,
    requestId: string,
  ) => Outcomes<BooksInvoice>;
  voidInvoice: (id: string) => Promise<void>;

  /** Every payment that now puts cash on one of these invoices. */
  readPayments: (invoices: BooksInvoice[]) => Promise<BooksPayment[]>;
  createPayments: (
    payments: OurPayment[],
    mapping: Mapping,
    requestId: string,
  ) => Outcomes<BooksPayment>;
  /** One that is already gone counts as deleted. */
  deletePayment: (id: string) => Promise<void>;

  /** What to read again. Null where the books cannot tell, so that everything must be. */
  listChanges: (since: Date, now: Date) => Promise<Changes | null>;
}

export interface Changes {
  /** Changed, voided or deleted, or named by a changed payment. */
  invoiceIds: string[];
  /** Changed or deleted. */
  paymentIds: string[];
}
