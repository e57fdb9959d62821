import { activeContactNamed, createContact, updateContact } from './contacts.ts';
import { createInvoice, salesInvoiceNumbered, updateInvoice } from './invoices.ts';
import { createPayment, updatePayment } from './payments.ts';
import type { Contact, Invoice, Ledger, Organisation, Payment } from './state.ts';
import { showContact, showInvoice, type Shown, showPayment } from './wire.ts';

export interface Stored {
  id: string;
  updatedAt: number;
}

/** A kind of record that the API lists and writes. */
export interface Collection<Row extends Stored> {
  name: string;
  scope: string;
  idField: string;
  errorFlag: string;
  searchedFields: string[];
  rows: (organisation: Organisation) => Row[];
  show: (row: Row, organisation: Organisation) => Shown;
  create: (ledger: Ledger, given: unknown, unitPlaces: number) => Row;
  update: (ledger: Ledger, row: Row, given: unknown, unitPlaces: number) => Row;
  /** The record that a POST without an id overwrites. */
  match?: (ledger: Ledger, given: Shown) => Row | undefined;
}

export const CONTACTS: Collection<Contact> = {
  name: 'Contacts',
  scope: 'accounting.contacts',
  idField: 'ContactID',
  errorFlag: 'HasValidationErrors',
  searchedFields: ['Name', 'ContactNumber', 'EmailAddress'],
  rows: ({ contacts }) => contacts,
  show: showContact,
  create: createContact,
  update: updateContact,
  match: ({ organisation }, { Name }) => activeContactNamed(organisation.contacts, Name),
};

export const INVOICES: Collection<Invoice> = {
  name: 'Invoices',
  scope: 'accounting.invoices',
  idField: 'InvoiceID',
  errorFlag: 'HasErrors',
  searchedFields: ['InvoiceNumber', 'Reference'],
  rows: ({ invoices }) => invoices,
  show: showInvoice,
  create: createInvoice,
  update: updateInvoice,
  match: (ledger, { InvoiceNumber }) => salesInvoiceNumbered(ledger, InvoiceNumber),
};

export const PAYMENTS: Collection<Payment> = {
  name: 'Payments',
  scope: 'accounting.payments',
  idField: 'PaymentID',
  errorFlag: 'HasValidationErrors',
  searchedFields: [],
  rows: ({ payments }) => payments,
  show: showPayment,
  create: createPayment,
  update: updatePayment,
};
