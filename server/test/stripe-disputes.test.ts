import { setDispute } from '@feenote/dev/server/stand-ins/stripe/charges';
import { expect } from 'vitest';

import { refund, subjectsTo, syncNow, test as stripeTest } from './stripe-fixtures.ts';

const test = stripeTest.extend('dispute', ({ stripe, payment }) => (status) => {
  setDispute(stripe, payment.providerId, status);
  return stripe.webhooks.delivered();
});

const OPEN = { status: 'paid', payments: [{ dispute: 'open', refundable: 0 }] };
const WON = { status: 'paid', payments: [{ dispute: 'won', refundable: 19_800 }] };
const LOST = {
  status: 'final',
  balance: 19_800,
  payments: [
    { dispute: 'lost', refundable: 0 },
    { amount: -19_800, reversal: 'dispute' },
  ],
};

const COURSES = [
  [['needs_response'], OPEN],
  [['a_status_yet_to_be_invented'], OPEN],
  [['needs_response', 'under_review', 'won'], WON],
  [['warning_needs_response', 'warning_closed'], WON],
  [['needs_response', 'lost'], LOST],
  [['prevented'], LOST],
  [['lost', 'won'], WON],
];

test.for(COURSES)(
  'webhooks follow a dispute through %j',
  async ([statuses, invoice], { dispute, reread }) => {
    for (const status of statuses) await dispute(status);

    expect(await reread()).toMatchObject(invoice);
  },
);

test.for(COURSES)(
  'syncs follow a dispute through %j',
  async ([statuses, invoice], { stripe, admin, dispute, reread }) => {
    await stripe.webhooks.setMode('drop');
    for (const status of statuses) {
      await dispute(status);
      await syncNow(admin);
    }

    expect(await reread()).toMatchObject(invoice);
  },
);

test('a late “opened” does not reopen a dispute that was won', async ({
  stripe,
  dispute,
  reread,
}) => {
  await stripe.webhooks.setMode('reorder');
  await dispute('won');
  await stripe.webhooks.setMode('deliver');

  expect(await reread()).toMatchObject(WON);
});

test('a chargeback takes the dispute’s own amount', async ({ admin, payment, dispute, reread }) => {
  await refund(admin, payment, { amount: 800 });
  await dispute('lost');

  expect((await reread()).payments.map((row) => row.amount)).toEqual([19_800, -800, -19_000]);
});

test('a disputed payment cannot be refunded', async ({ admin, payment, dispute }) => {
  await dispute('needs_response');

  expect((await refund(admin, payment)).data.code).toBe('disputed');
});

test('admins hear once of each turn', async ({ server, admin, payment, dispute }) => {
  for (const status of ['needs_response', 'under_review', 'lost']) await dispute(status);

  expect(await subjectsTo(server, admin)).toEqual([
    `Payment disputed: invoice ${payment.invoiceNumber}`,
    `Dispute lost: invoice ${payment.invoiceNumber}`,
  ]);
});
