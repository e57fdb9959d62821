import { accepted } from '@feenote/dev/testing/people';
import { expect } from 'vitest';

import { test as stripeTest } from './stripe-fixtures.ts';
import { createSdk } from '../src/online-payments/stripe/calls.ts';

const test = stripeTest.extend('create', ({ server }) => ({ amount = 500, ...fields }, options) => {
  const price_data = { currency: 'usd', unit_amount: amount, product_data: { name: 'Invoice' } };
  const usual = {
    mode: 'payment',
    success_url: server.url,
    line_items: [{ quantity: 1, price_data }],
  };
  return createSdk(server.parts, 'rk_test_any').checkout.sessions.create(
    { ...usual, ...fields },
    options,
  );
});

test.for([
  [{ amount: 7_990.000000000001 }, 'parameter_invalid_integer'],
  [{ amount: 10 }, 'amount_too_small'],
  [{ payment_method_types: ['card'] }, 'parameter_unknown'],
  [{ mode: undefined }, 'parameter_missing'],
])('the stand-in refuses %j', async ([fields, code], { create }) => {
  await expect(create(fields)).rejects.toMatchObject({ type: 'StripeInvalidRequestError', code });
});

test('the stand-in replays a repeated idempotency key', async ({ create }) => {
  const { id } = await create({}, { idempotencyKey: 'once' });

  expect(await create({}, { idempotencyKey: 'once' })).toMatchObject({ id });
});

test('the stand-in refuses that key with other parameters', async ({ create }) => {
  await create({}, { idempotencyKey: 'once' });

  await expect(create({ amount: 600 }, { idempotencyKey: 'once' })).rejects.toMatchObject({
    type: 'StripeIdempotencyError',
  });
});

test('Decline says that the card was declined', async ({ guest, checkoutUrl }) => {
  expect(await accepted(guest.post(checkoutUrl, { outcome: 'decline' }))).toContain('was declined');
});

test('the dev page refunds a payment at Stripe', async ({ guest, payment, reread }) => {
  await guest.post(`/dev/forms/stripe/payments/${payment.providerId}`, { action: 'refund' });

  expect((await reread()).paid).toBe(0);
});
