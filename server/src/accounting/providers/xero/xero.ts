import { type Api, openApi } from './api.ts';
import { listChanges } from './changes.ts';
import { disconnect, listOrganisations } from './connections.ts';
import {
  createContact,
  findContacts,
  findMarkedContact,
  traceContact,
  updateContact,
} from './contacts.ts';
import {
  createInvoices,
  findInvoices,
  listInvoicesChangedSince,
  readInvoices,
  voidInvoice,
} from './invoices.ts';
import { createPayments, deletePayment, readPayments } from './payments.ts';
import { prepare, readChoices, readCurrency } from './setup.ts';
import type { Books, Provider, ProviderApp } from '../provider.ts';

export const XERO_ADDRESSES = {
  authorizeUrl: 'https://login.xero.com/identity/connect/authorize',
  tokenUrl: 'https://identity.xero.com/connect/token',
  revokeUrl: 'https://identity.xero.com/connect/revocation',
  apiUrl: 'https://api.xero.com',
};

const SCOPES = [
  'offline_access',
  'accounting.contacts',
  'accounting.invoices',
  'accounting.payments',
  'accounting.settings.read',
];

export function createXero(app: ProviderApp): Provider {
  return {
    app,
    scope: SCOPES.join(' '),
    // Xero has no limit by the second. Pulls are few, since a Starter app gets 1,000 calls a day.
    limits: { callsPerSecond: 60, callsPerMinute: 60, batchSize: 50, pullEveryMinutes: 15 },
    listCompanies: (call) => listOrganisations(app, call),
    revoke: (call, tenantId, refreshToken) => disconnect(app, call, tenantId, refreshToken),
    open: (call, tenantId, currency) => booksAt(openApi(app, call, tenantId, currency)),
  };
}

function booksAt(api: Api): Books {
  return {
    readCurrency: () => readCurrency(api),
    readChoices: () => readChoices(api),
    prepare: (setup) => prepare(api, setup),

    findCustomers: (customer) => findContacts(api, customer),
    findMarkedCustomer: (marker) => findMarkedContact(api, marker),
    traceCustomer: (id) => traceContact(api, id),
    createCustomer: (customer, requestId) => createContact(api, customer, requestId),
    updateCustomer: (id, customer) => updateContact(api, id, customer),

    findInvoices: (numbers) => findInvoices(api, numbers),
    listInvoicesChangedSince: (since) => listInvoicesChangedSince(api, since),
    readInvoices: (ids) => readInvoices(api, ids),
    createInvoices: (invoices, mapping, requestId) =>
      createInvoices(api, invoices, mapping, requestId),
    voidInvoice: (id) => voidInvoice(api, id),

    readPayments: (invoices) => readPayments(api, invoices),
    createPayments: (payments, mapping, requestId) =>
      createPayments(api, payments, mapping, requestId),
    deletePayment: (id) => deletePayment(api, id),

    listChanges: (since) => listChanges(api, since),
  };
}
