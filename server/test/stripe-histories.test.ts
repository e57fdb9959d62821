import {
  amountLeft,
  failRefund,
  findDispute,
  refundCharge,
  setDispute,
} from '@feenote/dev/server/stand-ins/stripe/charges';
import { paySession, sessionAt } from '@feenote/dev/server/stand-ins/stripe/sessions';
import { paymentBody } from '@feenote/dev/testing/builders';
import { totalAmount } from '@feenote/domain/billing/amounts';
import fc from 'fast-check';
import { expect } from 'vitest';

import { pressPay, refund, syncNow, test, waitMinutes } from './stripe-fixtures.ts';

const latestIntentId = (stripe) => paidSessions(stripe)[0].payment_intent.id;
const paidSessions = ({ state }) => state.sessions.filter((each) => each.payment_status === 'paid');

async function openPage({ portal, invoice, pages }) {
  const { location } = (await pressPay(portal, invoice)).headers;
  if (location?.includes('/checkout/')) pages.push(location);
}

function payEveryPage({ stripe, pages }) {
  for (const session of pages.map((url) => sessionAt(stripe, url))) {
    if (session.status === 'open') paySession(stripe, session);
  }
}

async function refundInApp({ admin, reread }) {
  const payment = (await reread()).payments.find((row) => row.refundable >= 1_234);
  if (payment) await refund(admin, payment, { amount: 1_234 });
}

function refundAtStripe({ stripe }) {
  const intentId = latestIntentId(stripe);
  const amount = Math.min(777, amountLeft(stripe, intentId));
  if (amount && !findDispute(stripe, intentId))
    refundCharge(stripe, { payment_intent: intentId, amount });
}

const STEPS = [
  openPage,
  openPage,
  payEveryPage,
  refundInApp,
  refundAtStripe,
  ({ stripe }) => stripe.state.refunds[0] && failRefund(stripe, stripe.state.refunds[0]),
  ({ stripe }) => setDispute(stripe, latestIntentId(stripe), 'lost'),
  ({ stripe }) => setDispute(stripe, latestIntentId(stripe), 'won'),
  ({ admin, invoice }) =>
    admin.post(`/invoices/${invoice.id}/payments`, paymentBody({ amount: 99 })),
  ({ stripe }) => stripe.webhooks.setMode('drop'),
  ({ stripe }) => stripe.webhooks.setMode('repeat'),
  ({ stripe }) => stripe.webhooks.setMode('reorder'),
  ({ stripe }) => stripe.faults.cause('outage', { call: /GET/ }),
  ({ stripe }) => stripe.faults.cause('lose-reply', { call: /POST .*refunds/ }),
  ({ stripe }) => stripe.faults.mend(),
  ({ server }) => waitMinutes(server, 1),
];

const HISTORIES = fc.sample(fc.array(fc.constantFrom(...STEPS), { minLength: 40, maxLength: 40 }), {
  seed: 4,
  numRuns: Number(process.env.STRIPE_HISTORIES ?? 3),
});

function movementsAtStripe(stripe) {
  const refunds = stripe.state.refunds.filter((each) => each.status === 'succeeded');
  const chargebacks = stripe.state.disputes.filter((each) => each.status === 'lost');
  return Object.fromEntries([
    ...paidSessions(stripe).map((each) => [each.payment_intent.id, each.amount_total]),
    ...[...refunds, ...chargebacks].map((each) => [each.id, -each.amount]),
  ]);
}

test.for(HISTORIES)(
  'after random history %#, the books match Stripe’s to the cent',
  async (steps, { server, stripe, admin, portal, invoice, checkoutUrl, reread }) => {
    const world = { server, stripe, admin, portal, invoice, reread, pages: [checkoutUrl] };
    for (const step of [payEveryPage, ...steps]) await step(world);
    stripe.faults.mend();
    await syncNow(admin);

    const { payments, paid } = await reread();
    const online = payments.filter((row) => row.origin === 'stripe');
    expect(Object.fromEntries(online.map((row) => [row.providerId, row.amount]))).toEqual(
      movementsAtStripe(stripe),
    );
    expect(paid).toBe(totalAmount(payments));
  },
);
