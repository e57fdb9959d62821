import { finalInvoice, pay } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';

import { openAt } from '../support/app';
import { fill, see, seeNo, tap, tapThrough } from '../support/gestures';
import { newFirm } from '../support/server';

let admin, invoice;
beforeEach(async () => {
  ({ admin } = await newFirm());
  invoice = await finalInvoice(admin, { total: 19_800 });
});

async function amountsRecorded() {
  const { items } = await accepted(admin.get('/payments'));
  return items.map(({ amount }) => amount);
}

test('a payment is recorded from the list, by choosing its invoice', async () => {
  await openAt(admin, '/(more)/more');

  await tapThrough('Payments', 'New', 'Norvik Marine', 'Save');

  await see('INV-1 · Check');
});

test('deleting a payment reopens the balance', async () => {
  await pay(admin, invoice);
  await openAt(admin, '/(more)/payments');

  await tapThrough('Norvik Marine', 'Check', 'Delete payment');

  await see('$0.00 paid of $198.00 · Norvik Marine');
});

describe('after the answer to a payment is lost', () => {
  beforeEach(async () => {
    const { signal } = await openAt(admin, `/payment-form?invoiceId=${invoice.id}`);
    await fill('Amount', '100');
    signal.befall(`POST /invoices/${invoice.id}/payments`, 'loseReply');
    await tap('Save');
    await see('Online only. Connect and try again.');
    signal.fate = () => 'pass';
  });

  test('saving again records it once', async () => {
    await tap('Save');

    await see('Payment of $100.00 recorded');
    expect(await amountsRecorded()).toEqual([10_000]);
  });

  test.each([
    ['Amount', '80'],
    ['Reference', '4417'],
  ])('a changed %s ends the form with what was recorded instead', async (label, text) => {
    await fill(label, text);
    await tap('Save');

    await see('$100.00 was already recorded');
    await seeNo('Save');
  });
});
