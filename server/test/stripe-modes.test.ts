import { finalInvoice } from '@feenote/dev/testing/builders';
import {
  completeCheckout,
  connectStripe,
  payOnline,
  stripeKeyOf,
} from '@feenote/dev/testing/online-payments';
import { startPayment } from '@feenote/dev/testing/portal';
import { expect } from 'vitest';

import {
  integrationOf,
  pressPay,
  refund,
  subjectsTo,
  syncNow,
  test,
  waitMinutes,
} from './stripe-fixtures.ts';

const liveKeyOf = (admin) => stripeKeyOf(admin).replace('test', 'live');

function goLive(server) {
  server.parts.stripe.testMode = false;
}

test('a live server refuses a test key', async ({ server, admin }) => {
  goLive(server);

  expect((await connectStripe(admin)).lastError).toContain('live keys only');
});

test('a test server refuses a live key', async ({ admin }) => {
  expect((await connectStripe(admin, liveKeyOf(admin))).lastError).toContain('test keys only');
});

test('a live server takes a live payment', async ({ server, admin }) => {
  goLive(server);
  await connectStripe(admin, liveKeyOf(admin));

  expect(await payOnline(admin, await finalInvoice(admin))).toMatchObject({ reference: '' });
});

test('a test payment says so', ({ payment }) => {
  expect(payment.reference).toBe('Test mode');
});

test('going live asks a connected firm for a live key', async ({ server, admin }) => {
  await connectStripe(admin);
  goLive(server);

  expect((await integrationOf(admin)).lastError).toContain('now in live mode');
});

test('a live server opens no page on a test connection', async ({ server, portal, invoice }) => {
  goLive(server);
  await pressPay(portal, invoice);

  expect(server.stripe.state.sessions).toEqual([]);
});

test('a test page left open settles nothing on a live server', async ({
  server,
  admin,
  portal,
  checkoutUrl,
  reread,
}) => {
  goLive(server);
  await portal.get(await completeCheckout(checkoutUrl));
  await syncNow(admin);
  await connectStripe(admin, liveKeyOf(admin));
  await waitMinutes(server, 1);

  expect((await reread()).payments).toEqual([]);
});

test('a test page left open does not block a live one', async ({
  server,
  admin,
  portal,
  invoice,
  checkoutUrl,
}) => {
  goLive(server);
  await connectStripe(admin, liveKeyOf(admin));

  expect(await startPayment(portal, invoice)).not.toBe(checkoutUrl);
});

test('going live removes a test payment, with its refund', async ({
  server,
  admin,
  payment,
  reread,
}) => {
  await refund(admin, payment, { amount: 800 });

  goLive(server);
  await server.runJobs();

  expect(await reread()).toMatchObject({ status: 'final', balance: 19_800, payments: [] });
});

test('admins hear once that test payments were removed', async ({ server, admin, checkoutUrl }) => {
  await completeCheckout(checkoutUrl);

  goLive(server);
  await server.runJobs();
  await server.runJobs();

  expect(await subjectsTo(server, admin)).toEqual(['Test payments were removed']);
});

test('a spell in test mode costs no live payment', async ({ server, admin }) => {
  goLive(server);
  await connectStripe(admin, liveKeyOf(admin));
  const { id } = await payOnline(admin, await finalInvoice(admin));
  server.parts.stripe.testMode = true;
  await connectStripe(admin);
  await payOnline(admin, await finalInvoice(admin));

  goLive(server);
  await server.runJobs();

  expect((await admin.get('/payments')).data.items).toMatchObject([{ id }]);
});
