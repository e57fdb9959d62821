import { expect, test } from 'vitest';

import {
  createQuickBooks,
  quickBooksAddresses,
} from '../src/accounting/providers/quickbooks/quickbooks.ts';

const provider = createQuickBooks({ clientId: '', clientSecret: '', ...quickBooksAddresses(true) });

const fault = (code, Detail = '') => ({ Fault: { Error: [{ code, Message: 'Error', Detail }] } });

/** Reads an invoice through a `Call` that gives this answer and reaches no network. */
function readAnswered(status, body) {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  const call = async () => new Response(text, { status });
  return provider.open(call, '1', 'USD').readInvoices(['7']);
}

test.for([
  ['a fault inside a 200', 'later', 200, fault('10000')],
  ['a fault inside a query’s reply', 'person', 200, { QueryResponse: fault('4001') }],
  ['a gateway’s lower-case fault', 'reconnect', 403, { fault: { error: [{ code: '3100' }] } }],
  ['throttling with a 403', 'later', 403, fault('003001')],
  ['a lapsed subscription', 'later', 400, fault('6190')],
  ['a request id in use', 'later', 400, fault('600')],
  ['the other code for a closed period', 'person', 400, fault('6200')],
  ['a page of HTML', 'later', 200, '<html>Maintenance</html>'],
  ['an empty object', 'later', 200, {}],
  ['an invoice without a total', 'later', 200, { QueryResponse: { Invoice: [{ Id: '7' }] } }],
])('%s is sorted as "%s"', async ([, needs, status, body]) => {
  await expect(readAnswered(status, body)).rejects.toMatchObject({ needs });
});

test('an unknown refusal is passed on in QuickBooks’ words', async () => {
  await expect(readAnswered(400, fault('6000', 'Choose a class.'))).rejects.toThrow(
    'QuickBooks refused it: Choose a class.',
  );
});

test('a callback whose company id is not a number covers no company', async () => {
  const callback = new URLSearchParams({ realmId: '1/query' });
  expect(await provider.listCompanies(() => expect.unreachable(), callback)).toEqual([]);
});
