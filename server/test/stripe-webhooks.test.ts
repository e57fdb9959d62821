import { refundCharge } from '@feenote/dev/server/stand-ins/stripe/charges';
import { completeCheckout, connectStripe } from '@feenote/dev/testing/online-payments';
import Stripe from 'stripe';
import { expect } from 'vitest';

import { test as stripeTest, waitMinutes } from './stripe-fixtures.ts';

/** The invoice has been paid at Stripe, and `deliver` is the first that the server hears of it. */
const test = stripeTest.extend('deliver', async ({ stripe, guest, admin, session }) => {
  await stripe.webhooks.setMode('drop');
  await completeCheckout(session.url);
  const genuine = {
    firmId: admin.firmId,
    secret: stripe.state.endpoints[0].secret,
    timestamp: Math.floor(Date.now() / 1_000),
    payload: JSON.stringify({ object: 'event', data: { object: { id: session.id } } }),
  };

  return async (changes) => {
    const { firmId, appended = '', signature, ...signed } = { ...genuine, ...changes };
    const headers = {
      'content-type': 'application/json',
      'stripe-signature': signature ?? Stripe.webhooks.generateTestHeaderString(signed),
    };
    const body = Buffer.from(signed.payload + appended);
    return (await guest.post(`/webhooks/stripe/${firmId}`, body, { headers })).status;
  };
});

test('a genuine webhook settles the invoice', async ({ deliver, reread }) => {
  expect(await deliver()).toBe(200);
  expect((await reread()).status).toBe('paid');
});

test.for([
  ['forged', { secret: 'whsec_guessed' }],
  ['stale', { timestamp: Math.floor(Date.now() / 1_000) - 301 }],
  ['altered', { appended: ' ' }],
  ['unsigned', { signature: false }],
])('a webhook that is %s changes nothing', async ([, changes], { deliver, reread }) => {
  expect(await deliver(changes)).toBe(400);
  expect((await reread()).payments).toEqual([]);
});

test('another firm’s webhook cannot touch this invoice', async ({
  stripe,
  otherFirm,
  deliver,
  reread,
}) => {
  await connectStripe(otherFirm.admin);
  await deliver({ firmId: otherFirm.admin.firmId, secret: stripe.state.endpoints[0].secret });

  expect((await reread()).payments).toEqual([]);
});

test('an event about the account’s other business is accepted and ignored', async ({
  deliver,
  reread,
}) => {
  const payload = JSON.stringify({ type: 'payout.paid', data: { object: { id: 'po_1' } } });

  expect(await deliver({ payload })).toBe(200);
  expect((await reread()).payments).toEqual([]);
});

test('a webhook that comes during an outage is acted on later', async ({
  server,
  deliver,
  reread,
}) => {
  server.stripe.faults.cause('outage');
  const status = await deliver();
  server.stripe.faults.mend();
  await waitMinutes(server, 1);

  expect([status, (await reread()).status]).toEqual([200, 'paid']);
});

test('a refund’s webhook may overtake its payment’s', async ({ stripe, session, reread }) => {
  await stripe.webhooks.setMode('reorder');
  await completeCheckout(session.url);
  refundCharge(stripe, { payment_intent: session.payment_intent.id, amount: 800 });
  await stripe.webhooks.setMode('deliver');

  expect((await reread()).paid).toBe(19_000);
});
