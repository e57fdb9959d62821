import type { Day } from '@feenote/domain/days';

import type { OAuth, OAuthState } from '../shared/oauth.ts';

// Amounts are in cents and instants in epoch milliseconds. `wire.ts` gives them Xero's forms.

export interface State extends OAuthState {
  organisations: Organisation[];
}

export interface World {
  state: State;
  save: () => void;
  now: () => Date;
  oauth: OAuth;
}

/** What a rule works on: one organisation, at one instant. */
export interface Ledger {
  organisation: Organisation;
  now: number;
}

export interface Organisation {
  id: string;
  connectionId: string;
  name: string;
  currency: string;
  lockDate: Day | null;
  contacts: Contact[];
  invoices: Invoice[];
  payments: Payment[];
}

export interface Contact {
  id: string;
  updatedAt: number;
  Name: string;
  ContactStatus: 'ACTIVE' | 'ARCHIVED';
  MergedToContactID?: string;
  ContactNumber?: string;
  EmailAddress?: string;
  IsCustomer: boolean;
  IsSupplier: boolean;
}

export interface Invoice {
  id: string;
  updatedAt: number;
  type: 'ACCREC' | 'ACCPAY';
  status: 'DRAFT' | 'SUBMITTED' | 'AUTHORISED' | 'PAID' | 'VOIDED' | 'DELETED';
  contactId: string;
  number: string;
  reference: string;
  date: Day;
  dueDate?: Day;
  lineAmountTypes: 'Exclusive' | 'Inclusive' | 'NoTax';
  lines: Line[];
  tax: number;
  total: number;
  paid: number;
  credited: number;
}

export interface Line {
  Description: string;
  Quantity: number;
  UnitAmount: number;
  AccountCode?: string;
  TaxType: string;
  amount: number;
  tax: number;
}

export interface Payment {
  id: string;
  updatedAt: number;
  status: 'AUTHORISED' | 'DELETED';
  invoiceId: string;
  accountId: string;
  batchId?: string;
  date: Day;
  amount: number;
  reference: string;
}
