import { closeBooks, connectBooks } from '@feenote/dev/testing/accounting';
import { finalInvoice, pay, today } from '@feenote/dev/testing/builders';
import { connectStripe, payOnline } from '@feenote/dev/testing/online-payments';
import { accepted } from '@feenote/dev/testing/people';
import { waitFor } from '@testing-library/react-native';

import { launch, openAt, phoneOf } from '../support/app';
import { controlIntervals, passSeconds } from '../support/clock';
import { see, seeNo, tap, tapThrough } from '../support/gestures';
import { newFirm, payInBooks, runServerJobs } from '../support/server';
import { answerOf } from '../support/signal';

let admin;
beforeEach(async () => {
  ({ admin } = await newFirm());
  // Xero, since the server waits out QuickBooks' limit of calls a second.
  await connectBooks(admin, 'xero');
});

function syncBooks() {
  return accepted(admin.post('/integrations/accounting/sync'));
}

async function openIntegrations() {
  await syncBooks();
  await openAt(admin, '/(more)/settings/integrations');
}

async function openInvoice({ id }) {
  await syncBooks();
  const phone = await openAt(admin, `/(invoices)/invoices/${id}`);
  await see('Xero');
  return phone;
}

describe('an invoice in a closed period', () => {
  let invoice;
  beforeEach(async () => {
    await closeBooks(admin, today());
    invoice = await finalInvoice(admin);
  });

  test('is listed with its reason, and links to itself', async () => {
    await openIntegrations();
    await see(/closed/);
    await tap('Open invoice');

    await see('Not synced');
  });

  test('syncs on Try again, once the period is open', async () => {
    controlIntervals();
    await openInvoice(invoice);
    await closeBooks(admin, null);
    await tap('Try again');
    await seeNo('Not synced');
    await runServerJobs();
    passSeconds(2);

    await see('Synced');
  });

  test('among many is on a list of its own', async () => {
    const { clientId } = invoice;
    const others = await Promise.all([1, 2, 3].map(() => finalInvoice(admin, { clientId })));
    await openIntegrations();
    await tap('See all that need attention');

    for (const { number } of [invoice, ...others]) await see(new RegExp(number));
  });
});

test.each([
  ['It’s the same', 1, 45_600],
  ['It’s different', 2, 78_900],
])('a payment entered on both sides, with “%s”, counts as %i', async (answer, count, total) => {
  const invoice = await finalInvoice(admin, { total });
  await syncBooks();
  await payInBooks(invoice);
  await pay(admin, invoice, { reference: 'Check 4417' });
  await openIntegrations();
  await tap(answer);
  await seeNo(answer);
  await syncBooks();

  expect((await accepted(admin.get(`/invoices/${invoice.id}`))).payments).toHaveLength(count);
});

test('Send again asks first, since it makes a new record', async () => {
  const url = '/integrations/accounting/problems';
  const record = { id: 'deleted', clientId: 'client', invoiceId: 'invoice', amount: null };
  const words = { title: 'Invoice INV-1', reason: 'It was deleted in your books.' };
  const problem = { ...record, ...words, kind: 'failed', remedies: ['sendAgain'] };
  const phone = await phoneOf(admin);
  phone.signal.befall(`GET ${url}`, answerOf({ items: [problem], nextCursor: null }));
  launch(phone, '/(more)/settings/books-problems');
  await tap('Send again');

  expect(phone.device.confirm.mock.lastCall[0].title).toBe('Send it again?');
  await waitFor(() => expect(phone.signal.count(`POST ${url}/deleted`)).toBe(1));
});

test('a refund is listed for the bookkeeper until it is ticked off', async () => {
  await connectStripe(admin);
  const payment = await payOnline(admin, await finalInvoice(admin));
  await accepted(admin.post(`/payments/${payment.id}/refund`, { amount: 5_000 }));
  await openIntegrations();
  await see('$50.00');
  await tap('Mark as done');

  await seeNo('For the bookkeeper');
});

test('a payment entered in the books says so, and cannot be deleted', async () => {
  const invoice = await finalInvoice(admin, { total: 32_100 });
  await syncBooks();
  await payInBooks(invoice);
  const { device } = await openInvoice(invoice);
  await tapThrough(/from your books/, 'Delete payment');

  await see('It came from your books. Change it there.');
  expect(device.confirm).not.toHaveBeenCalled();
});

test('the void question warns of money that is applied in the books', async () => {
  const invoice = await finalInvoice(admin);
  await pay(admin, invoice, { amount: 10_000 });
  const { device } = await openInvoice(invoice);
  await tapThrough('More actions', 'Void invoice');
  await see(/is void$/);

  expect(device.confirm.mock.lastCall[0].message).toMatch(/Money is applied to it in Xero/);
});
