import { finalInvoice, pay } from '@feenote/dev/testing/builders';
import { completeCheckout, connectStripe, payOnline } from '@feenote/dev/testing/online-payments';
import { accepted } from '@feenote/dev/testing/people';
import { openPortal, startPayment } from '@feenote/dev/testing/portal';
import { expect } from 'vitest';

import { pressPay, test, waitMinutes } from './stripe-fixtures.ts';

const lastCall = (stripe) => stripe.faults.calls.at(-1).call;

test('two taps on Pay at once share one page', async ({ stripe, portal, invoice }) => {
  const urls = await Promise.all([startPayment(portal, invoice), startPayment(portal, invoice)]);

  expect(stripe.state.sessions).toHaveLength(1);
  expect(urls[0]).toBe(urls[1]);
});

test('a page that is about to run out is replaced', async ({
  server,
  portal,
  invoice,
  session,
}) => {
  await waitMinutes(server, 50);

  expect(await startPayment(portal, invoice)).not.toContain(session.id);
  expect(session.status).toBe('expired');
});

test('Pay works again after a lost reply', async ({ stripe, portal, invoice, reread }) => {
  stripe.faults.cause('lose-reply');
  const refusal = await pressPay(portal, invoice);
  stripe.faults.mend();
  await completeCheckout(await startPayment(portal, invoice));

  expect(refusal.data).toContain('The card service did not answer');
  expect(await reread()).toMatchObject({ paid: 19_800 });
});

test('a payment by check expires the open page', async ({ server, admin, invoice, session }) => {
  await pay(admin, invoice, { amount: 100 });
  await server.runJobs();

  expect(session.status).toBe('expired');
});

test('the next page asks for the new balance', async ({ stripe, admin, portal, invoice }) => {
  await startPayment(portal, invoice);
  await pay(admin, invoice, { amount: 10_000 });
  await startPayment(portal, invoice);

  expect(stripe.state.sessions).toMatchObject([{ amount_total: 9_800 }, { status: 'expired' }]);
});

test('expiring is retried until Stripe has done it', async ({
  server,
  admin,
  invoice,
  session,
}) => {
  server.stripe.faults.cause('outage', { call: /expire/ });
  await pay(admin, invoice);
  await server.runJobs();
  const statusInOutage = session.status;
  server.stripe.faults.mend();
  await waitMinutes(server, 1);

  expect([statusInOutage, session.status]).toEqual(['open', 'expired']);
});

test('money that still arrives is kept as an excess', async ({ admin, invoice, checkoutUrl }) => {
  await pay(admin, invoice, { amount: 5_000 });
  await completeCheckout(checkoutUrl);

  expect(await accepted(admin.get('/receivables'))).toMatchObject({
    outstanding: 0,
    excess: 5_000,
  });
});

test('a payment made while its page is being expired is kept', async ({
  server,
  stripe,
  admin,
  invoice,
  checkoutUrl,
  reread,
}) => {
  await stripe.webhooks.setMode('drop');
  stripe.faults.cause('hang', { call: /expire/ });
  await pay(admin, invoice);
  const check = server.runJobs();
  await expect.poll(() => lastCall(stripe), { timeout: 15_000 }).toContain('expire');
  await completeCheckout(checkoutUrl);
  stripe.faults.mend();
  await check;

  expect((await reread()).excess).toBe(19_800);
});

test('a page is withheld if the balance changes as it is made', async ({
  stripe,
  admin,
  portal,
  invoice,
}) => {
  stripe.faults.cause('hang');
  const tap = pressPay(portal, invoice);
  await expect.poll(() => lastCall(stripe), { timeout: 15_000 }).toBe('POST /v1/checkout/sessions');
  await pay(admin, invoice, { amount: 100 });
  stripe.faults.mend();

  expect((await tap).data).toContain('has just changed');
});

test('voiding expires the open page', async ({ server, admin, invoice, session }) => {
  await admin.post(`/invoices/${invoice.id}/void`);
  await server.runJobs();

  expect(session.status).toBe('expired');
});

test('a void invoice gets no page', async ({ stripe, admin, portal, invoice }) => {
  await admin.post(`/invoices/${invoice.id}/void`);
  await pressPay(portal, invoice);

  expect(stripe.state.sessions).toEqual([]);
});

test('a payment after a void is all excess', async ({ admin, invoice, checkoutUrl, reread }) => {
  await admin.post(`/invoices/${invoice.id}/void`);
  await completeCheckout(checkoutUrl);

  expect(await reread()).toMatchObject({ status: 'void', excess: 19_800 });
});

test.for([
  ['USD', 1_999, 1_999],
  ['USD', 7_990, 7_990],
  ['JPY', 100, 100],
  ['ISK', 500, 50_000],
  ['HUF', 50_050, 50_050],
  ['KWD', 12_340, 12_340],
  ['MGA', 500_000, 5_000],
])('%s %d is %d on the wire', async ([currency, total, onTheWire], { stripe, admin }) => {
  await accepted(admin.patch('/firm', { currency }));
  await connectStripe(admin);
  const payment = await payOnline(admin, await finalInvoice(admin, { total }));

  expect(stripe.state.sessions[0].amount_total).toBe(onTheWire);
  expect(payment.amount).toBe(total);
});

test.for([
  ['USD', 49],
  ['USD', 100_000_000],
  ['MGA', 500_050],
  ['UGX', 50_000],
])('%s %d is never sent to Stripe', async ([currency, total], { stripe, admin }) => {
  await accepted(admin.patch('/firm', { currency }));
  await connectStripe(admin);
  const invoice = await finalInvoice(admin, { total });
  await pressPay(await openPortal(admin, invoice.clientId), invoice);

  expect(lastCall(stripe)).not.toContain('checkout');
});

test('Stripe learns the invoice number, never the case', async ({
  stripe,
  admin,
  invoice,
  payment,
}) => {
  const { title, matterNo } = await accepted(admin.get(`/cases/${invoice.caseId}`));
  const confidences = [title, matterNo, invoice.clientName, invoice.lines[0].description, '@'];
  const sent = JSON.stringify(stripe.faults.calls);

  expect(sent).toContain(payment.invoiceNumber);
  expect(confidences.filter((text) => sent.includes(text))).toEqual([]);
});
