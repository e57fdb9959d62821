import { createDevClock } from '@feenote/dev/server/clock';
import { startXeroStandIn } from '@feenote/dev/server/stand-ins/books/xero/stand-in';
import { directVisitor, visitor } from '@feenote/dev/testing/people';
import { invoiceTotals } from '@feenote/domain/billing/amounts';
import { sum } from 'es-toolkit';
import { test as baseTest } from 'vitest';

import { createXero } from '../src/accounting/providers/xero/xero.ts';
import { newId } from '../src/database/ids.ts';

const PUBLIC_URL = 'https://feenote.example';
export const DAY = '2027-01-07';

/** The provider and the stand-in by themselves, with no sync between them. */
export const test = baseTest
  .extend('currency', () => 'USD')
  .extend('clock', () => createDevClock())
  .extend('xero', async ({ clock }, { onCleanup }) => {
    const xero = await startXeroStandIn({ publicUrl: PUBLIC_URL, now: clock.now });
    onCleanup(xero.stop);
    return xero;
  })
  .extend('company', ({ xero, currency }) => xero.addCompany({ currency }))
  .extend('tokens', ({ xero, company }) => tokensFor(xero, [company]))
  .extend('api', ({ xero, company, tokens }) => apiOf(xero, company, tokens))
  .extend('books', ({ xero, company, tokens, currency }) =>
    createXero(xero.app).open(callWith(tokens), company.id, currency),
  )
  .extend('setup', async ({ books }) => {
    const { incomeAccounts, depositAccounts } = await books.readChoices();
    return {
      feesAccountId: incomeAccounts[0].id,
      expensesAccountId: incomeAccounts[1].id,
      depositAccountId: depositAccounts[0].id,
      taxCodeId: 'OUTPUT',
    };
  })
  .extend('mapping', ({ books, setup }) => books.prepare(setup))
  .extend('customerId', ({ company }) => company.addCustomer({ name: 'Norvik Marine' }))
  .extend('send', ({ books, mapping, customerId }) => async (fields = {}) => {
    const invoices = [ourInvoice({ customerId, ...fields })];
    return (await books.createInvoices(invoices, mapping, newId()))[0];
  });

const redirect = { redirect_uri: `${PUBLIC_URL}/integrations/accounting/callback` };

/** Presses Allow, and returns the query that the browser would come back with. */
export async function allow(xero, scope) {
  const { clientId, authorizeUrl } = xero.app;
  const params = { response_type: 'code', client_id: clientId, scope, state: 'any', ...redirect };
  const form = new URLSearchParams({ answer: 'allow' });
  const { pathname } = new URL(authorizeUrl);
  const { headers } = await directVisitor(xero.url).post(pathname, form, { params });
  return new URL(headers.location).searchParams;
}

export async function tokensFor(xero, companies, scope = createXero(xero.app).scope) {
  xero.nextConsent = companies;
  const code = (await allow(xero, scope)).get('code');
  return askForTokens(xero, { grant_type: 'authorization_code', code, ...redirect });
}

export async function askForTokens({ app, url }, form) {
  const auth = { username: app.clientId, password: app.clientSecret };
  return (await visitor(url).post(app.tokenUrl, new URLSearchParams(form), { auth })).data;
}

/** Calls the stand-in directly, as another of Xero's clients would. */
export function apiOf(xero, company, tokens) {
  const headers = { authorization: `Bearer ${tokens.access_token}`, 'xero-tenant-id': company.id };
  return visitor(`${xero.url}/api.xro/2.0`, headers);
}

function callWith(tokens) {
  const authorization = `Bearer ${tokens.access_token}`;
  return (url, init) => fetch(url, { ...init, headers: { authorization, ...init?.headers } });
}

export function ourCustomer(fields) {
  const blanks = { email: null, phone: null, address: null };
  return { marker: newId(), name: 'Acme LLC', code: 'ACME', ...blanks, ...fields };
}

export function ourLine(amount, fields = {}) {
  const line = { kind: 'fee', date: DAY, description: 'Draft brief', quantity: 1 };
  return { ...line, unitPrice: amount, amount, ...fields };
}

export function ourInvoice({ amounts = [19_800], discount = 0, taxPct = 0, ...fields }) {
  return {
    marker: newId(),
    number: newId().slice(-8),
    issueDate: DAY,
    dueDate: DAY,
    lines: amounts.map((amount) => ourLine(amount)),
    discount,
    taxPct,
    ...invoiceTotals(sum(amounts), discount, taxPct),
    ...fields,
  };
}

export function ourPayment(invoice, fields = {}) {
  const payment = { marker: newId(), invoiceId: invoice.id, date: DAY, reference: '' };
  return { ...payment, amount: invoice.total, ...fields };
}
