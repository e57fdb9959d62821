import {
  declineCard,
  endDebit,
  paySession,
  startDebit,
} from '@feenote/dev/server/stand-ins/stripe/sessions';
import { pay, today } from '@feenote/dev/testing/builders';
import { completeCheckout } from '@feenote/dev/testing/online-payments';
import { accepted } from '@feenote/dev/testing/people';
import { startPayment } from '@feenote/dev/testing/portal';
import { describe, expect } from 'vitest';

import {
  integrationOf,
  pressPay,
  receipts,
  syncNow,
  test,
  waitMinutes,
} from './stripe-fixtures.ts';

test('the webhook alone records the payment', async ({ session, payment, reread }) => {
  const providerId = session.payment_intent.id;

  expect(payment).toMatchObject({ amount: 19_800, method: 'online', origin: 'stripe', providerId });
  expect(await reread()).toMatchObject({ status: 'paid', balance: 0 });
});

test('the client gets a receipt', async ({ server, payment }) => {
  const [{ text }] = await receipts(server);

  expect(text).toContain(`$198.00 for invoice ${payment.invoiceNumber}`);
});

test('a receipt writes its day as the firm’s region does', async ({
  server,
  stripe,
  admin,
  session,
}) => {
  await accepted(admin.patch('/firm', { timeZone: 'Europe/London' }));

  paySession(stripe, session, new Date('2026-03-04T12:00Z'));
  await stripe.webhooks.delivered();

  expect((await receipts(server))[0].text).toContain('4 Mar 2026');
});

test('an online payment cannot be deleted', async ({ admin, payment }) => {
  expect((await admin.delete(`/payments/${payment.id}`)).status).toBe(409);
});

describe('paid, but no webhook arrives', () => {
  const unheard = test.extend('returnUrl', { auto: true }, async ({ stripe, checkoutUrl }) => {
    await stripe.webhooks.setMode('delay');
    return completeCheckout(checkoutUrl);
  });

  unheard('the return page settles it', async ({ portal, returnUrl, reread }) => {
    await portal.get(returnUrl);

    expect((await reread()).status).toBe('paid');
  });

  unheard('“Sync now” settles it', async ({ admin, reread }) => {
    await syncNow(admin);

    expect((await reread()).status).toBe('paid');
  });

  unheard('the periodic check settles it', async ({ server, reread }) => {
    await waitMinutes(server, 1);

    expect((await reread()).status).toBe('paid');
  });

  unheard(
    'all of them at once record it once',
    async ({ server, stripe, admin, portal, returnUrl, reread }) => {
      await Promise.all([
        stripe.webhooks.setMode('repeat'),
        portal.get(returnUrl),
        syncNow(admin),
        waitMinutes(server, 1),
      ]);
      const { items } = await accepted(admin.get('/activity'));

      expect(stripe.webhooks.answers).toEqual([200, 200, 200]);
      expect((await reread()).payments).toHaveLength(1);
      expect(items.filter((row) => row.entityType === 'payment')).toMatchObject([{ userId: null }]);
      expect(await receipts(server)).toHaveLength(1);
    },
  );

  unheard.for(['outage', 'throttle', 'garble', 'lose-reply'])(
    'the return page survives the fault “%s”, and a later check settles it',
    async (fault, { server, stripe, portal, returnUrl, reread }) => {
      stripe.faults.cause(fault);
      const page = await portal.get(returnUrl);
      stripe.faults.mend();
      await waitMinutes(server, 1);

      expect(page.status).toBeLessThan(400);
      expect((await reread()).status).toBe('paid');
    },
  );

  unheard.for([{ amount_total: 100 }, { currency: 'eur' }])(
    'a session with %j is reported and not recorded',
    async (changes, { admin, session, reread }) => {
      Object.assign(session, changes);
      await syncNow(admin);

      expect((await integrationOf(admin)).lastError).toContain('not what was asked for');
      expect((await reread()).payments).toEqual([]);
    },
  );
});

test('a payment is dated when it was made', async ({ stripe, session, reread }) => {
  paySession(stripe, session, new Date('2026-03-04T12:00'));
  await stripe.webhooks.delivered();

  expect((await reread()).payments[0].date).toBe('2026-03-04');
});

test('coming back does not count as paying', async ({ portal, session, reread }) => {
  await portal.get(session.success_url);

  expect(await reread()).toMatchObject({ status: 'final', payments: [] });
});

test('a declined card leaves the page payable', async ({ stripe, portal, invoice, session }) => {
  declineCard(stripe, session);

  expect(await startPayment(portal, invoice)).toBe(session.url);
});

describe('a delayed method', () => {
  const debit = test.extend('started', { auto: true }, ({ stripe, session }) => {
    startDebit(stripe, session);
    return stripe.webhooks.delivered();
  });

  debit('brings no payment or receipt while pending', async ({ server, reread }) => {
    expect(await receipts(server)).toEqual([]);
    expect((await reread()).payments).toEqual([]);
  });

  debit('blocks a second attempt', async ({ stripe, portal, invoice }) => {
    await pressPay(portal, invoice);

    expect(stripe.state.sessions).toHaveLength(1);
  });

  debit('keeps the firm from disconnecting', async ({ admin }) => {
    expect((await admin.delete('/integrations/payments')).data.code).toBe('processing');
  });

  debit('pays the invoice when it clears', async ({ stripe, session, reread }) => {
    endDebit(stripe, session, 'succeeded');
    await stripe.webhooks.delivered();

    expect(await reread()).toMatchObject({ status: 'paid', lastPaymentDate: today() });
  });

  debit('frees the invoice when it fails', async ({ stripe, session, portal, invoice }) => {
    endDebit(stripe, session, 'failed');

    expect(await startPayment(portal, invoice)).not.toContain(session.id);
  });
});

test('the portal lists an excess as owed to the client', async ({
  admin,
  invoice,
  portal,
  checkoutUrl,
}) => {
  await pay(admin, invoice, { amount: 5_000 });
  await completeCheckout(checkoutUrl);

  expect(await accepted(portal.get(''))).toContain('$50.00 owed to you');
});
