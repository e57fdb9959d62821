import type { Choice } from '@feenote/domain/api/accounting';

import { QuickBooksApi } from './api.ts';
import { listChanges } from './changes.ts';
import {
  createCustomer,
  findCustomers,
  findMarkedCustomer,
  traceCustomer,
  updateCustomer,
} from './customers.ts';
import {
  createInvoices,
  findInvoices,
  listInvoicesChangedSince,
  readInvoices,
  voidInvoice,
} from './invoices.ts';
import { createPayments, deletePayment, readPayments } from './payments.ts';
import { readCompany, readPreferences } from './settings.ts';
import { prepare, readChoices } from './setup.ts';
import { appAuthorization } from '../app-authorization.ts';
import { BooksError } from '../books-error.ts';
import type { Books, Call, Provider, ProviderApp } from '../provider.ts';

export function quickBooksAddresses(
  isSandbox: boolean,
): Omit<ProviderApp, 'clientId' | 'clientSecret'> {
  return {
    authorizeUrl: 'https://appcenter.intuit.com/connect/oauth2',
    tokenUrl: 'https://oauth.platform.intuit.com/oauth2/v1/tokens/bearer',
    revokeUrl: 'https://developer.api.intuit.com/v2/oauth2/tokens/revoke',
    apiUrl: isSandbox
      ? 'https://sandbox-quickbooks.api.intuit.com'
      : 'https://quickbooks.api.intuit.com',
  };
}

export function createQuickBooks(app: ProviderApp): Provider {
  return {
    app,
    scope: 'com.intuit.quickbooks.accounting',
    limits: { callsPerSecond: 10, callsPerMinute: 500, batchSize: 30, pullEveryMinutes: 5 },
    listCompanies: (call, callback) => listCompanies(app, call, callback.get('realmId') ?? ''),
    revoke: (call, _companyId, refreshToken) => revoke(app, call, refreshToken),
    open: (call, companyId, currency) => open(new QuickBooksApi(app, call, companyId), currency),
  };
}

/** The admin has already chosen one company on Intuit's page. */
async function listCompanies(app: ProviderApp, call: Call, id: string): Promise<Choice[]> {
  if (!/^\d+$/.test(id)) return [];
  const { CompanyName } = await readCompany(new QuickBooksApi(app, call, id));
  return [{ id, name: CompanyName }];
}

async function revoke(app: ProviderApp, call: Call, token: string): Promise<void> {
  const response = await call(new URL(app.revokeUrl), {
    method: 'POST',
    headers: {
      authorization: appAuthorization(app),
      'content-type': 'application/json',
    },
    body: JSON.stringify({ token }),
  });
  if (response.ok) return;
  throw new BooksError('person', 'Disconnect Feenote in QuickBooks too, under Apps.');
}

function open(api: QuickBooksApi, currency: string): Books {
  const company = { api, currency };
  return {
    readCurrency: async () => (await readPreferences(api)).CurrencyPrefs.HomeCurrency.value,
    readChoices: () => readChoices(api),
    prepare: (setup) => prepare(api, setup),
    findCustomers: (customer) => findCustomers(api, customer),
    findMarkedCustomer: (marker) => findMarkedCustomer(api, marker),
    traceCustomer: (id) => traceCustomer(api, id),
    createCustomer: (customer, requestId) => createCustomer(api, customer, requestId),
    updateCustomer: (id, customer) => updateCustomer(api, id, customer),
    findInvoices: (numbers) => findInvoices(company, numbers),
    listInvoicesChangedSince: (since) => listInvoicesChangedSince(company, since),
    readInvoices: (ids) => readInvoices(company, ids),
    createInvoices: (...batch) => createInvoices(company, ...batch),
    voidInvoice: (id) => voidInvoice(api, id),
    readPayments: (invoices) => readPayments(company, invoices),
    createPayments: (...batch) => createPayments(company, ...batch),
    deletePayment: (id) => deletePayment(api, id),
    listChanges: (since, now) => listChanges(api, since, now),
  };
}
