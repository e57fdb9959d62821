import { expect, test } from 'vitest';

import { DAY, ourPayment } from './xero-fixtures.ts';
import { createXero } from '../src/accounting/providers/xero/xero.ts';
import { newId } from '../src/database/ids.ts';

function booksThatAnswer(status, body) {
  const text = typeof body === 'object' ? JSON.stringify(body) : body;
  const call = async () => new Response(text, { status });
  return createXero({ apiUrl: 'https://xero.example' }).open(call, 'tenant', 'USD');
}

function refusal(...messages) {
  return { Elements: [{ ValidationErrors: messages.map((Message) => ({ Message })) }] };
}

test.for([
  ['a disconnected organisation', 'reconnect', 403, { Detail: 'AuthenticationUnsuccessful' }],
  ['a missing record', 'person', 404, 'Not found'],
  ['XML', 'later', 200, '<Response />'],
  ['an empty list', 'later', 200, { Invoices: [] }],
  ['a refusal inside a 200', 'person', 200, { Invoices: [{ StatusAttributeString: 'ERROR' }] }],
  ['a reused key', 'later', 400, 'Idempotency Key: 1 is used with a different request.'],
])('%s is sorted as %s', async ([, needs, status, body]) => {
  await expect(booksThatAnswer(status, body).voidInvoice('id')).rejects.toMatchObject({ needs });
});

test('an unknown refusal is quoted', async () => {
  const books = booksThatAnswer(400, refusal('Tracking is required.'));
  await expect(books.voidInvoice('id')).rejects.toThrow('Xero refused this. Tracking is required.');
});

test('a known refusal is found among others', async () => {
  const body = refusal('Not saved.', 'You have reached the limit of invoices you can approve.');
  await expect(booksThatAnswer(400, body).voidInvoice('id')).rejects.toThrow('Your Xero plan');
});

test('a refused payment is not taken as made because it has an id', async () => {
  const payment = { PaymentID: newId(), HasValidationErrors: true };
  const mapping = { accountCodes: { fee: '1', expense: '1' }, depositAccountId: '1', taxRates: [] };
  const books = booksThatAnswer(200, { Payments: [payment] });
  const outcomes = await books.createPayments([ourPayment({ total: 1 })], mapping, 'request');
  expect(outcomes).toMatchObject([{ needs: 'person' }]);
});

test('a 304 means that nothing changed', async () => {
  const changes = await booksThatAnswer(304).listChanges(new Date(DAY));
  expect(changes).toEqual({ invoiceIds: [], paymentIds: [] });
});
