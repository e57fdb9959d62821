import { readdirSync } from 'node:fs';

import { finalInvoice, logTime } from '@feenote/dev/testing/builders';
import { connectStripe } from '@feenote/dev/testing/online-payments';
import { accepted, newFirm } from '@feenote/dev/testing/people';
import { openPortal, startPayment } from '@feenote/dev/testing/portal';
import { ACCOUNT_ERASED } from '@feenote/domain/api/deletion';
import { omit } from 'es-toolkit';
import { expect, vi } from 'vitest';

import { useEveryFeature } from './busy-firm.ts';
import { ask, eraseNow, FIRM, statusOf, tablesOf, test, waitDays } from './erasure-fixtures.ts';

async function openCheckout(admin) {
  await connectStripe(admin);
  const invoice = await finalInvoice(admin);
  await startPayment(await openPortal(admin, invoice.clientId), invoice);
}

test('the team is told at each step', async ({ server, admin, timekeeper, subjectsTo }) => {
  await ask(admin, FIRM);
  await admin.delete(FIRM);
  await server.runJobs();
  await eraseNow(admin, FIRM);

  expect(await subjectsTo(timekeeper)).toEqual([
    expect.stringContaining('Ashby & Tate LLP closes in Feenote on'),
    'Ashby & Tate LLP stays open in Feenote',
    'Ashby & Tate LLP has been erased from Feenote',
  ]);
});

test('the outlook counts everyone’s work', async ({ admin, timekeeper, caseId }) => {
  await logTime(admin, { caseId });
  await logTime(timekeeper, { caseId });

  expect((await accepted(admin.get('/firm/deletion'))).counts.timeEntries).toBe(2);
});

test('a timekeeper sees when the firm closes', async ({ admin, timekeeper }) => {
  const { eraseOn } = await ask(admin, FIRM);

  expect((await accepted(timekeeper.get('/me/deletion'))).firmClosesOn).toBe(eraseOn);
});

test('a timekeeper cannot bring the closing forward', async ({ admin, timekeeper }) => {
  await ask(admin, FIRM);

  await expect(ask(timekeeper, `${FIRM}/erase-now`)).rejects.toThrow('answered 403');
});

test('erases every row and file of the firm, and none of another', async ({
  server,
  otherFirm,
}) => {
  const records = () => omit(tablesOf(server), ['deletion_requests', 'erased_tokens']);
  await useEveryFeature(server, otherFirm.admin);
  await otherFirm.admin.delete('/integrations/payments');
  await otherFirm.admin.delete('/integrations/accounting');
  await server.runJobs();
  const before = records();

  const { admin } = await newFirm(server.url);
  await useEveryFeature(server, admin);
  await eraseNow(admin, FIRM);
  await server.runJobs();

  expect(records()).toEqual(before);
  expect(readdirSync(server.parts.receiptsFolder)).toEqual([otherFirm.admin.firmId]);
});

test('disconnects the books and Stripe', async ({ server, admin }) => {
  await useEveryFeature(server, admin);
  await ask(admin, FIRM);
  await waitDays(server, 8);

  expect(server.books.xero.companies()[0].isConnected()).toBe(false);
  expect(server.stripe.state.endpoints).toEqual([]);
});

test('an outage at Stripe delays the closing, but not for ever', async ({ server, admin }) => {
  await openCheckout(admin);
  const request = await ask(admin, FIRM);
  server.stripe.faults.cause('outage');

  await waitDays(server, 8);
  expect(statusOf(server, request)).toBe('received');
  await waitDays(server, 3);
  expect(statusOf(server, request)).toBe('erased');
});

test('a closing that is cancelled while Stripe answers erases nothing', async ({
  server,
  admin,
}) => {
  const { faults } = server.stripe;
  await openCheckout(admin);
  const callsBefore = faults.calls.length;
  faults.cause('hang');
  const erasing = eraseNow(admin, FIRM);
  await vi.waitUntil(() => faults.calls.length > callsBefore, 10_000);
  await admin.delete(FIRM);
  faults.mend();

  await expect(erasing).rejects.toThrow('not_open');
  expect((await admin.get('/firm')).status).toBe(200);
});

test('every phone of the firm is told', async ({ admin, timekeeper, guest }) => {
  await eraseNow(admin, FIRM);

  expect((await guest.post('/auth/refresh', timekeeper.tokens)).data.code).toBe(ACCOUNT_ERASED);
});

test('finishes the firm’s other requests too', async ({ server, admin, timekeeper }) => {
  const request = await ask(timekeeper);
  await eraseNow(admin, FIRM);
  await waitDays(server, 2);

  expect(statusOf(server, request)).toBe('done');
});
