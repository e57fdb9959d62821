import { range } from 'es-toolkit';
import { expect, onTestFinished, vi } from 'vitest';

import { setUp, test as baseTest } from './quickbooks-fixtures.ts';

// The connector's tests prove something only while the stand-in refuses what QuickBooks does.

const test = baseTest
  .extend('send', ({ call, standIn, company }) => async (path, body, secondsLater) => {
    const headers = { 'content-type': 'application/json' };
    const init = body && { method: 'POST', headers, body: JSON.stringify(body) };
    const address = `${standIn.url}/v3/company/${company.id}/${path}`;
    return (await call(address, init, secondsLater)).json();
  })
  .extend('sell', async ({ send, books, company }) => {
    const CustomerRef = { value: company.addCustomer({ name: 'Acme' }) };
    const ItemRef = { value: (await setUp(books)).itemIds.fee };
    return (Amount, detail) => {
      const line = { Amount, SalesItemLineDetail: { ItemRef, ...detail } };
      return send('invoice', {
        CustomerRef,
        Line: [{ DetailType: 'SalesItemLineDetail', ...line }],
      });
    };
  });

const codeOf = (reply) => reply.Fault?.Error[0].code;

test.for([
  ["Customer WHERE DisplayName = 'O'Brien'", '4000'],
  ["Customer WHERE DisplayName = 'O’Neil'", '4000'],
  ["Customer WHERE Id = '1' OR Id = '2'", '4000'],
  ["Invoice WHERE PrivateNote = 'x'", '4001'],
  ['Invoice STARTPOSITION 0', '4001'],
  ['Invoice MAXRESULTS 1001', '4001'],
])('a query of %s is refused with %s', async ([source, code], { send }) => {
  const query = new URLSearchParams({ query: `SELECT * FROM ${source}` });
  expect(codeOf(await send(`query?${query}`))).toBe(code);
});

test('a colon in a name is refused', async ({ send }) => {
  expect(codeOf(await send('customer', { DisplayName: 'In re: Smith' }))).toBe('2040');
});

test('a line must be rounded half up', async ({ sell }) => {
  const price = { Qty: 128.35, UnitPrice: 14.5 };
  expect(codeOf(await sell(1861.07, price))).toBe('6070');
  expect(await sell(1861.08, price)).toMatchObject({ Invoice: { TotalAmt: 1861.08 } });
});

test('a US line takes only TAX or NON', async ({ sell }) => {
  expect(codeOf(await sell(10, { TaxCodeRef: { value: '11' } }))).toBe('6100');
});

test('a repeated request id gets the first reply and does no work', async ({ send, company }) => {
  const first = await send('customer?requestid=1', { DisplayName: 'Acme' });
  expect(await send('customer?requestid=1', { DisplayName: 'Bolt' })).toEqual(first);
  expect(company.customers()).toHaveLength(1);
});

test('the eleventh call in a second is throttled', async ({ clock, send }) => {
  vi.useFakeTimers({ toFake: ['Date'], now: clock.now() });
  onTestFinished(() => vi.useRealTimers());
  const replies = await Promise.all(range(11).map(() => send('preferences', undefined, 0)));
  expect(replies.map(codeOf).filter(Boolean)).toEqual(['3001']);
});
