import { failRefund, refundCharge } from '@feenote/dev/server/stand-ins/stripe/charges';
import { pay } from '@feenote/dev/testing/builders';
import { completeCheckout } from '@feenote/dev/testing/online-payments';
import { accepted, signIn } from '@feenote/dev/testing/people';
import { v7 as newId } from 'uuid';
import { expect } from 'vitest';

import { readText } from './read-pdf.ts';
import { refund, subjectsTo, syncNow, test, waitMinutes } from './stripe-fixtures.ts';

function refundAtStripe(stripe, payment, amount) {
  return refundCharge(stripe, { payment_intent: payment.providerId, amount });
}

async function loseRefundReply(stripe, call) {
  await stripe.webhooks.setMode('drop');
  stripe.faults.cause('lose-reply', { call: /POST/ });
  expect((await call()).data.code).toBe('stripe_unreachable');
  stripe.faults.mend();
}

test('a full refund reopens the invoice', async ({ admin, payment }) => {
  expect(await accepted(refund(admin, payment))).toMatchObject({
    status: 'final',
    balance: 19_800,
  });
});

test('a partial refund is a negative row that points at its payment', async ({
  admin,
  payment,
}) => {
  expect(await accepted(refund(admin, payment, { amount: 800 }))).toMatchObject({
    status: 'partially_paid',
    payments: [
      { refundable: 19_000 },
      { amount: -800, reversesId: payment.id, reversal: 'refund', refundable: 0 },
    ],
  });
});

test('refuses to refund more than is left', async ({ admin, payment }) => {
  await refund(admin, payment, { amount: 800 });

  expect((await refund(admin, payment)).data.fields.amount).toContain('$190.00');
});

test('a typed-in payment cannot be refunded', async ({ admin, invoice }) => {
  expect((await refund(admin, await pay(admin, invoice))).data.code).toBe('not_online');
});

test('refunding an excess clears it', async ({ admin, invoice, checkoutUrl, reread }) => {
  await pay(admin, invoice, { amount: 800 });
  await completeCheckout(checkoutUrl);
  await refund(admin, (await reread()).payments[1], { amount: 800 });

  expect(await reread()).toMatchObject({ status: 'paid', excess: 0 });
});

test('two partial refunds and a replay of the first count once each', async ({
  stripe,
  admin,
  payment,
  reread,
}) => {
  await refund(admin, payment, { amount: 500 });
  await refund(admin, payment, { amount: 300 });
  stripe.webhooks.announce('refund.created', stripe.state.refunds.at(-1));
  await stripe.webhooks.delivered();

  expect((await reread()).payments.map((row) => row.amount)).toEqual([19_800, -500, -300]);
});

test('one refund sent twice at once is made once', async ({ stripe, admin, payment }) => {
  const fields = { id: newId(), amount: 800 };
  await Promise.all([1, 2].map(() => accepted(refund(admin, payment, fields))));

  expect(stripe.state.refunds).toHaveLength(1);
});

test('a retry days after a lost reply refunds nothing more', async ({ server, admin, payment }) => {
  const fields = { id: newId(), amount: 800 };
  await loseRefundReply(server.stripe, () => refund(admin, payment, fields));
  server.clock.advanceDays(2);
  const invoice = await accepted(refund(await signIn(server.url, admin), payment, fields));

  expect(server.stripe.state.refunds).toHaveLength(1);
  expect(invoice.paid).toBe(19_000);
});

test('a refund whose reply was lost is found with no retry', async ({
  server,
  admin,
  payment,
  reread,
}) => {
  await loseRefundReply(server.stripe, () => refund(admin, payment));
  await server.runJobs();

  expect((await reread()).paid).toBe(0);
});

test('a refund stops when it finds one that the admin has not seen', async ({
  stripe,
  admin,
  payment,
}) => {
  await stripe.webhooks.setMode('drop');
  refundAtStripe(stripe, payment, 800);

  expect((await refund(admin, payment, { amount: 800 })).data.code).toBe('changed');
});

test('a refund made at Stripe arrives by webhook', async ({ stripe, payment, reread }) => {
  refundAtStripe(stripe, payment, 800);
  await stripe.webhooks.delivered();

  expect((await reread()).balance).toBe(800);
});

test('a refund is found after a year with no webhook or check', async ({
  server,
  admin,
  payment,
}) => {
  await server.stripe.webhooks.setMode('drop');
  refundAtStripe(server.stripe, payment, 800);
  await waitMinutes(server, 365 * 24 * 60);
  const { get } = await signIn(server.url, admin);

  expect((await accepted(get('/receivables'))).outstanding).toBe(800);
});

test('a sync reads every page of refunds', async ({ stripe, admin, payment, reread }) => {
  await stripe.webhooks.setMode('drop');
  for (let count = 0; count < 105; count += 1) refundAtStripe(stripe, payment, 1);
  await syncNow(admin);

  expect((await reread()).balance).toBe(105);
});

test.for(['deliver', 'drop'])(
  'a refund that later fails is undone (webhooks: %s)',
  async (mode, { server, stripe, admin, payment, reread }) => {
    await stripe.webhooks.setMode(mode);
    await refund(admin, payment);
    await server.runJobs();
    failRefund(stripe, stripe.state.refunds[0]);
    await (mode === 'drop' ? syncNow(admin) : stripe.webhooks.delivered());

    expect(await reread()).toMatchObject({ status: 'paid', payments: [{ refundable: 19_800 }] });
    expect(await subjectsTo(server, admin)).toEqual([expect.stringContaining('Refund failed')]);
  },
);

test('the PDF names a refund and adds it back', async ({ admin, invoice, payment }) => {
  await refund(admin, payment, { amount: 800 });

  expect(await readText(admin, invoice)).toMatch(
    /−\$198\.00 Refund, [\w ,]+ \$8\.00 Balance due \$8\.00/,
  );
});
