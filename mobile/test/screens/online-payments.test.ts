import { finalInvoice } from '@feenote/dev/testing/builders';
import { connectStripe, payOnline } from '@feenote/dev/testing/online-payments';

import { openAt } from '../support/app';
import { controlIntervals, passSeconds } from '../support/clock';
import { fill, see, seeNo, tap, tapThrough } from '../support/gestures';
import { newFirm, setDispute } from '../support/server';

let admin, invoice;
beforeEach(async () => {
  ({ admin } = await newFirm());
  await connectStripe(admin);
  invoice = await finalInvoice(admin);
});

async function openInvoice() {
  const phone = await openAt(admin, `/(invoices)/invoices/${invoice.id}`);
  await see('Export');
  return phone;
}

describe('an open invoice', () => {
  beforeEach(controlIntervals);

  test('shows a payment without being asked', async () => {
    await openInvoice();
    await payOnline(admin, invoice);
    passSeconds(15);

    await see('Paid online');
  });

  test('is the only screen that refreshes', async () => {
    const { signal } = await openInvoice();
    await payOnline(admin, invoice);
    const listReads = signal.count('GET /invoices');
    passSeconds(15);
    await see('Paid online');

    expect(signal.count('GET /invoices')).toBe(listReads);
  });
});

describe('an online payment', () => {
  let payment;
  beforeEach(async () => {
    payment = await payOnline(admin, invoice);
  });

  const openRefund = () => openAt(admin, `/refund-form?id=${payment.id}&invoiceId=${invoice.id}`);

  test('cannot be deleted', async () => {
    await openInvoice();
    await tap('Paid online');

    await see('Refund payment');
    await seeNo('Delete payment');
  });

  test('is refunded in full after a question that names what will be due', async () => {
    const { device } = await openInvoice();
    await tapThrough('Paid online', 'Refund payment', 'Send refund');

    await see('−$198.00');
    expect(device.confirm.mock.lastCall[0].message).toContain('will have $198.00 due');
  });

  test('cannot be refunded beyond what was paid', async () => {
    await openRefund();
    await fill('Amount', '198.01');
    await tap('Send refund');

    await see('At most $198.00 can be refunded.');
  });

  describe('whose refund in part lost its answer', () => {
    beforeEach(async () => {
      const { signal } = await openRefund();
      await fill('Amount', '50');
      signal.fate = (call) => (call.endsWith('/refund') ? 'loseReply' : 'pass');
      await tap('Send refund');
      await see('Online only. Connect and try again.');
      signal.fate = () => 'pass';
    });

    test('is refunded only once when that is sent again', async () => {
      await tap('Send refund');

      await see('$50.00 refunded');
      expect((await admin.get(`/invoices/${invoice.id}`)).data.paid).toBe(14_800);
    });

    test('says that the first amount stands when another is sent', async () => {
      await fill('Amount', '70');
      await tap('Send refund');

      await see('$50.00 was already refunded');
    });
  });

  test('that is left on a void invoice leads from its notice to the refund', async () => {
    await admin.post(`/payments/${payment.id}/refund`, { amount: 5_000 });
    await admin.post(`/invoices/${invoice.id}/void`);
    await openInvoice();
    await tapThrough('$148.00 is not owed', 'Send refund');

    await see('−$148.00');
    await seeNo('$148.00 is not owed');
  });
});

test.each([
  ['needs_response', 'A card payment is disputed'],
  ['lost', 'Chargeback'],
])('a dispute with the status %s reads as “%s”', async (status, words) => {
  await setDispute(await payOnline(admin, invoice), status);
  await openInvoice();

  await see(words);
});
