import { createDevClock } from '@feenote/dev/server/clock';
import { startQuickBooksStandIn } from '@feenote/dev/server/stand-ins/books/quickbooks/stand-in';
import { directVisitor, redirectOf } from '@feenote/dev/testing/people';
import { secondsInDay } from 'date-fns/constants';
import { v7 as newId } from 'uuid';
import { test as baseTest } from 'vitest';

import { createQuickBooks } from '../src/accounting/providers/quickbooks/quickbooks.ts';

const PUBLIC_URL = 'https://feenote.example';
export const DAY = '2026-03-10';

/** The connector alone, without the server: `books` is opened on the stand-in's `company`. */
export const test = baseTest
  .extend('currency', () => 'USD')
  .extend('clock', () => createDevClock())
  .extend('standIn', async ({ clock }, { onCleanup }) => {
    const standIn = await startQuickBooksStandIn({ publicUrl: PUBLIC_URL, now: clock.now });
    onCleanup(standIn.stop);
    return standIn;
  })
  .extend('company', ({ standIn, currency }) => standIn.addCompany({ currency }))
  .extend('call', ({ standIn, clock, company }) => authorize(standIn, clock, company))
  .extend('books', ({ standIn, call, company, currency }) =>
    createQuickBooks(standIn.app).open(call, company.id, currency),
  );

export function ourCustomer(fields = {}) {
  const contact = { email: null, phone: null, address: null };
  return { marker: newId(), name: `Client ${newId()}`, code: 'NOR', ...contact, ...fields };
}

export function ourLine(amount, fields = {}) {
  const price = { quantity: 1, unitPrice: amount, amount };
  return { kind: 'fee', date: DAY, description: 'Draft brief', ...price, ...fields };
}

/** An invoice of 180.00, unless told otherwise. */
export function ourInvoice(fields) {
  const { lines = [ourLine(18_000)], discount = 0, tax = 0 } = fields;
  const total = lines.reduce((sum, line) => sum + line.amount, tax - discount);
  const heading = { marker: newId(), number: newId().slice(-12), issueDate: DAY, dueDate: DAY };
  return { ...heading, lines, discount, taxPct: 0, tax, total, ...fields };
}

/** Prepares the first accounts on offer, with the tax code of this name. */
export async function setUp(books, { taxCode, ...fields } = {}) {
  const { incomeAccounts, depositAccounts, taxCodes } = await books.readChoices();
  return books.prepare({
    feesAccountId: incomeAccounts[0].id,
    expensesAccountId: incomeAccounts[1].id,
    depositAccountId: depositAccounts[0].id,
    taxCodeId: taxCodes.find(({ name }) => name === taxCode)?.id ?? null,
    ...fields,
  });
}

/** Sends one invoice for a new customer, and returns what the books made of it or their error. */
export async function sendInvoice(books, { mapping, ...fields } = {}) {
  const customerId = fields.customerId ?? (await books.createCustomer(ourCustomer(), newId())).id;
  const invoice = ourInvoice({ ...fields, customerId });
  const [outcome] = await books.createInvoices([invoice], mapping ?? (await setUp(books)), newId());
  return Object.assign(outcome, { customerId });
}

export function ourPayment({ id, customerId, balance }, fields = {}) {
  const details = { amount: balance, date: DAY, reference: '1001' };
  return { marker: newId(), customerId, invoiceId: id, ...details, ...fields };
}

export function enterCheck(company, invoiceId, amount, date = DAY) {
  return company.addPayment({ date, reference: '1001', applied: [{ invoiceId, amount }] });
}

/** Presses Allow, and returns the code that the browser would come back with. */
async function allow({ app, url }, client) {
  const { scope } = createQuickBooks(app);
  const params = { ...client, response_type: 'code', scope, state: 'any' };
  const form = new URLSearchParams({ answer: 'allow' });
  const { pathname } = new URL(app.authorizeUrl);
  const reply = await directVisitor(url).post(pathname, form, { params });
  return new URL(redirectOf(reply)).searchParams.get('code');
}

/** A `Call` that moves the clock on, to stay within the rate limits without waiting. */
async function authorize(standIn, clock, company) {
  const { app } = standIn;
  const client = {
    client_id: app.clientId,
    redirect_uri: `${PUBLIC_URL}/integrations/accounting/callback`,
  };
  standIn.nextConsent = [company];
  const code = await allow(standIn, client);
  const response = await fetch(app.tokenUrl, {
    method: 'POST',
    headers: { authorization: `Basic ${btoa(`${app.clientId}:${app.clientSecret}`)}` },
    body: new URLSearchParams({ ...client, grant_type: 'authorization_code', code }),
  });
  const authorization = `Bearer ${(await response.json()).access_token}`;

  return (address, init = {}, secondsLater = 0.2) => {
    clock.advanceDays(secondsLater / secondsInDay);
    return fetch(address, { ...init, headers: { authorization, ...init.headers } });
  };
}
