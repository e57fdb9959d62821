import { draftInvoice, finalInvoice, pay } from '@feenote/dev/testing/builders';
import { connectStripe } from '@feenote/dev/testing/online-payments';
import { accepted } from '@feenote/dev/testing/people';
import { startPayment } from '@feenote/dev/testing/portal';
import { LIMITS } from '@feenote/domain/limits';
import { expect } from 'vitest';

import { test } from './portal-fixtures.ts';
import { buildApp } from '../src/app.ts';

const numbersOn = (page) => [...page.matchAll(/<h2>(INV-\d+)</g)].map(([, number]) => number);

test('lists only the client’s own issued invoices', async ({ admin, portal, invoice }) => {
  await draftInvoice(admin, { clientId: invoice.clientId });
  await finalInvoice(admin);
  const page = await accepted(portal.get(''));

  expect(page.match(/<article/g)).toHaveLength(1);
  expect(numbersOn(page)).toEqual([invoice.number]);
});

test('the balance adds up what is left to pay', async ({ admin, portal, invoice }) => {
  await pay(admin, invoice, { amount: 9_800 });
  await finalInvoice(admin, { clientId: invoice.clientId, total: 2_550 });

  expect(await accepted(portal.get(''))).toContain('$125.50');
});

test('an unpaid invoice comes before a newer paid one', async ({ admin, portal, invoice }) => {
  const newer = await finalInvoice(admin, { clientId: invoice.clientId });
  await pay(admin, newer);

  expect(numbersOn(await accepted(portal.get('')))).toEqual([invoice.number, newer.number]);
});

test('the oldest of 21 invoices is on a second page', async ({ admin, portal, invoice }) => {
  const { clientId } = invoice;
  await Promise.all(Array.from({ length: 20 }, () => finalInvoice(admin, { clientId })));
  const [more] = /\?cursor=[\w-]+/.exec(await accepted(portal.get('')));

  expect(numbersOn(await accepted(portal.get(more)))).toEqual([invoice.number]);
});

test('a case’s later title stays within the firm', async ({ admin, portal, invoice }) => {
  await accepted(admin.patch(`/cases/${invoice.caseId}`, { title: 'Slow payer' }));

  expect(await accepted(portal.get(''))).not.toContain('Slow payer');
});

test('days are written as the firm’s invoices write them', async ({ admin, client, portal }) => {
  await admin.patch('/firm', { timeZone: 'Europe/London' });
  await finalInvoice(admin, { clientId: client.id, dueDate: '2099-03-04' });
  expect(await accepted(portal.get(''))).toContain('due 4 Mar 2099');
});

test('the page for a missing invoice keeps the portal’s tabs', async ({ client, portal }) => {
  expect((await portal.get(`/invoices/${client.id}`)).data).toMatch(/<nav.*was not found/);
});

test('an invoice downloads as a PDF', async ({ portal, invoice }) => {
  expect(await accepted(portal.get(`/invoices/${invoice.id}/pdf`))).toMatch(/^%PDF/);
});

test('without a card connection it says how to pay', async ({ admin, client, portal }) => {
  await admin.patch('/firm', { paymentInstructions: 'Wire to account 4471' });
  await finalInvoice(admin, { clientId: client.id });
  const page = await accepted(portal.get(''));

  expect(page).toContain('Wire to account 4471');
  expect(page).not.toContain('by card');
});

test('with a card connection it offers to pay the balance', async ({ admin, portal, invoice }) => {
  await connectStripe(admin);
  await pay(admin, invoice, { amount: 9_800 });

  expect(await accepted(portal.get(''))).toContain('Pay $100.00 by card');
});

test('Pay on a page from before a void says why it stopped', async ({ admin, portal, invoice }) => {
  await connectStripe(admin);
  await admin.post(`/invoices/${invoice.id}/void`);

  expect(await portal.submit(`/invoices/${invoice.id}/pay`)).toMatchObject({
    status: 409,
    data: expect.stringContaining('No payment was started'),
  });
});

test('coming back from the checkout does not count as paying', async ({
  admin,
  portal,
  invoice,
}) => {
  await connectStripe(admin);
  await startPayment(portal, invoice);

  expect(await accepted(portal.get(`/invoices/${invoice.id}/return`))).toContain(
    'not confirmed yet',
  );
});

test('asking after a payment is limited by the hour', async ({ portal, invoice }) => {
  const ask = () => portal.get(`/invoices/${invoice.id}/return`);
  await Promise.all(Array.from({ length: LIMITS.portalActionsInHour }, () => accepted(ask())));

  expect((await ask()).status).toBe(429);
});

test.for([true, false])(
  'shows whether test mode is on: %s',
  async (testMode, { server, portal }) => {
    const parts = { ...server.parts, stripe: { ...server.parts.stripe, testMode } };
    const request = { url: portal.url, headers: { cookie: portal.cookie } };
    const { body } = await buildApp(parts, { level: 'silent' }).inject(request);

    expect(body.includes('Test mode')).toBe(testMode);
  },
);
