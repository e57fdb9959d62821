import { completeCheckout, connectStripe, stripeKeyOf } from '@feenote/dev/testing/online-payments';
import { accepted } from '@feenote/dev/testing/people';
import { startPayment } from '@feenote/dev/testing/portal';
import { describe, expect } from 'vitest';

import {
  integrationOf,
  pressPay,
  subjectsTo,
  syncNow,
  test,
  waitMinutes,
} from './stripe-fixtures.ts';

const disconnect = (admin) => admin.delete('/integrations/payments');

test('a new firm has nothing connected', async ({ admin }) => {
  expect((await accepted(admin.get('/integrations'))).items).toMatchObject([
    { kind: 'accounting', status: 'disconnected' },
    { kind: 'payments', status: 'disconnected' },
  ]);
});

test('connecting names the account and syncs', async ({ admin }) => {
  expect(await connectStripe(admin)).toMatchObject({
    status: 'connected',
    accountName: 'Stand-in account',
    lastSyncAt: expect.any(String),
  });
});

test.for(['sk_test_abc', 'pk_test_abc'])('refuses the key %s', async (apiKey, { admin }) => {
  await expect(connectStripe(admin, apiKey)).rejects.toThrow('Paste a restricted key');
});

test('a refused key shows Stripe’s reason', async ({ stripe, admin }) => {
  stripe.state.revokedKeys.push(stripeKeyOf(admin));

  expect(await connectStripe(admin)).toMatchObject({
    status: 'error',
    provider: null,
    lastError: 'Stripe says: Invalid API Key provided: rk_test_…',
  });
});

test('refuses a key that cannot read disputes', async ({ stripe, admin }) => {
  stripe.faults.cause('forbid', { call: /disputes/ });

  expect((await connectStripe(admin)).lastError).toContain('required permissions');
});

test('refuses an account that cannot take payments', async ({ stripe, admin }) => {
  stripe.state.chargesEnabled = false;

  expect(await connectStripe(admin)).toMatchObject({ status: 'error', provider: null });
});

test('a refused key leaves the working one in place', async ({ admin }) => {
  await connectStripe(admin);

  await expect(connectStripe(admin, 'rk_live_other')).rejects.toThrow('answered 422');
  expect((await integrationOf(admin)).status).toBe('connected');
});

test('connecting again after a lost reply leaves one webhook', async ({ stripe, admin }) => {
  stripe.faults.cause('lose-reply', { call: /POST/ });
  await connectStripe(admin);
  stripe.faults.mend();
  await connectStripe(admin);

  expect(stripe.state.endpoints).toHaveLength(1);
});

test('a new key to the same account keeps the open page', async ({
  admin,
  checkoutUrl,
  reread,
}) => {
  await connectStripe(admin, `${stripeKeyOf(admin)}_2`);
  await completeCheckout(checkoutUrl);

  expect((await reread()).status).toBe('paid');
});

test('moving to another account expires the old one’s pages', async ({
  stripe,
  admin,
  portal,
  invoice,
}) => {
  await startPayment(portal, invoice);
  await connectStripe(admin, 'rk_test_other');
  await startPayment(portal, invoice);

  expect(stripe.state.sessions).toMatchObject([{ status: 'open' }, { status: 'expired' }]);
});

test('an outage shows as an error, which clears by itself', async ({ server, stripe, admin }) => {
  await connectStripe(admin);
  stripe.faults.cause('outage');
  const { status } = await syncNow(admin);
  stripe.faults.mend();
  await waitMinutes(server, 1);

  expect([status, (await integrationOf(admin)).status]).toEqual(['error', 'connected']);
});

describe('disconnecting', () => {
  test('expires open pages and removes the webhook', async ({ stripe, admin, session }) => {
    await accepted(disconnect(admin));

    expect([session.status, stripe.state.endpoints]).toEqual(['expired', []]);
    expect((await integrationOf(admin)).status).toBe('disconnected');
  });

  test('first records a payment not yet heard of', async ({
    stripe,
    admin,
    checkoutUrl,
    reread,
  }) => {
    await stripe.webhooks.setMode('drop');
    await completeCheckout(checkoutUrl);
    await disconnect(admin);

    expect((await reread()).payments).toMatchObject([{ amount: 19_800, refundable: 0 }]);
  });

  test('is refused while an outage keeps a page open', async ({ stripe, admin, session }) => {
    stripe.faults.cause('outage');

    expect([(await disconnect(admin)).status, session.status]).toEqual([409, 'open']);
    expect((await integrationOf(admin)).provider).toBe('stripe');
  });
});

describe('a key revoked while a page is open', () => {
  const revoked = test.extend('key', { auto: true }, async ({ stripe, admin, checkoutUrl }) => {
    stripe.state.revokedKeys.push(stripeKeyOf(admin));
    await completeCheckout(checkoutUrl);
    return stripeKeyOf(admin);
  });

  revoked('is reported to admins, once', async ({ server, admin }) => {
    expect((await syncNow(admin)).lastError).toContain('Invalid API Key');
    expect(await subjectsTo(server, admin)).toEqual(['Clients cannot pay by card']);
  });

  revoked('is not explained to the client', async ({ portal, invoice }) => {
    const { data } = await pressPay(portal, invoice);

    expect(data).toContain('cannot be paid by card right now');
    expect(data).not.toContain('API Key');
  });

  revoked('loses no payment, even through a disconnect', async ({ admin, key, reread }) => {
    await accepted(disconnect(admin));
    await connectStripe(admin, `${key}_2`);

    expect((await reread()).status).toBe('paid');
  });
});

test('a key that the server cannot decrypt asks for a new one', async ({ server, admin }) => {
  await connectStripe(admin);
  server.parts.database.run(`UPDATE integrations SET credentials = 'A' || credentials`);

  expect((await syncNow(admin)).lastError).toContain('Connect again');
});
