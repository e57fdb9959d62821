import { addMinutes } from 'date-fns/addMinutes';
import { range } from 'es-toolkit';
import { expect } from 'vitest';

import { allow, apiOf, askForTokens, DAY, test, tokensFor } from './xero-fixtures.ts';

// The other tests prove little unless the stand-in has Xero's traps.

function invoiceOf(...lines) {
  return {
    Type: 'ACCREC',
    Status: 'AUTHORISED',
    Contact: { Name: 'Acme LLC' },
    InvoiceNumber: 'INV-7',
    DueDate: DAY,
    LineItems: lines.map((line) => ({ Description: 'Advice', AccountCode: '400', ...line })),
  };
}

const INVOICE = invoiceOf({ UnitAmount: 100, TaxType: 'NONE' });
const KEYED = { headers: { 'idempotency-key': 'once' } };

test("tax is the account's default, rounded on each line", async ({ api }) => {
  const line = { UnitAmount: 58.33 };
  const { data } = await api.put('/Invoices', invoiceOf(line, line, line));
  expect(data.Invoices).toMatchObject([{ TotalTax: 14.43, Total: 189.42 }]);
});

test.for([
  ['/Invoices', 160],
  ['/Invoices?unitdp=4', 164.8],
])('%s makes 1,000 at 0.1648 into %s', async ([path, SubTotal], { api }) => {
  const { data } = await api.put(path, invoiceOf({ Quantity: 1_000, UnitAmount: 0.1648 }));
  expect(data.Invoices).toMatchObject([{ SubTotal }]);
});

test('a POST overwrites the invoice of the same number', async ({ api, company, customerId }) => {
  const id = company.addInvoice({ customerId, number: 'INV-7', total: 1 });
  await api.post('/Invoices', INVOICE);
  expect(company.invoices()).toMatchObject([{ id, total: 10_000 }]);
});

test('a key replays its answer for six minutes only', async ({ api, clock }) => {
  const first = await api.put('/Invoices', INVOICE, KEYED);
  expect((await api.put('/Invoices', INVOICE, KEYED)).data).toEqual(first.data);
  clock.moveTo(addMinutes(clock.now(), 6));
  expect((await api.put('/Invoices', INVOICE, KEYED)).data.Type).toBe('ValidationException');
});

test('a key replays a failure whose cause is gone', async ({ api, company }) => {
  company.closeThrough('2999-12-31');
  await api.put('/Invoices', INVOICE, KEYED);
  company.closeThrough(null);
  expect((await api.put('/Invoices', INVOICE, KEYED)).status).toBe(400);
});

test('a key is refused with another body', async ({ api }) => {
  await api.put('/Invoices', INVOICE, KEYED);
  const { data } = await api.put('/Invoices', { ...INVOICE, InvoiceNumber: 'INV-8' }, KEYED);
  expect(data.Message).toContain('used with a different request');
});

test('a backslash does not escape a quote in a filter', async ({ api }) => {
  const { data } = await api.get('/Contacts', { params: { where: 'Name=="A \\"B\\""' } });
  expect(data.Type).toBe('QueryParseException');
});

test('the sixty-first call in a minute is told how long to wait', async ({ api }) => {
  const replies = await Promise.all(range(61).map(() => api.get('/Organisation')));
  expect(replies.filter(({ status }) => status !== 200)).toMatchObject([
    { status: 429, headers: { 'retry-after': expect.stringMatching(/^\d+$/) } },
  ]);
});

test('a token opens only the organisations of its consent', async ({ xero, tokens }) => {
  expect((await apiOf(xero, xero.addCompany(), tokens).get('/Invoices')).status).toBe(403);
});

test('a token opens only its scopes', async ({ xero, company }) => {
  const tokens = await tokensFor(xero, [company], 'accounting.invoices.read');
  expect((await apiOf(xero, company, tokens).put('/Invoices', INVOICE)).status).toBe(401);
});

test('the old broad scope is refused', async ({ xero }) => {
  expect((await allow(xero, 'accounting.transactions')).get('error')).toBe('invalid_scope');
});

test('a replaced refresh token works for thirty minutes', async ({ xero, tokens, clock }) => {
  const form = { grant_type: 'refresh_token', refresh_token: tokens.refresh_token };
  await askForTokens(xero, form);
  expect(await askForTokens(xero, form)).toHaveProperty('access_token');
  clock.moveTo(addMinutes(clock.now(), 30));
  expect(await askForTokens(xero, form)).toEqual({ error: 'invalid_grant' });
});
