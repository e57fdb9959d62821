import { sessionAt } from '@feenote/dev/server/stand-ins/stripe/sessions';
import { draftInvoice, finalInvoice, pay } from '@feenote/dev/testing/builders';
import { connectStripe, payOnline } from '@feenote/dev/testing/online-payments';
import { accepted } from '@feenote/dev/testing/people';
import { mailTo, startPayment } from '@feenote/dev/testing/portal';
import { describe, expect } from 'vitest';

import { signInAgain, test } from './restore-fixtures.ts';
import { receipts, refund, syncNow } from './stripe-fixtures.ts';

describe('the next invoice number', () => {
  test('must be confirmed before a finalize', async ({ server, admin, restore }) => {
    const draft = await draftInvoice(admin);
    const restored = await restore(await server.backUp());

    expect(await restored.post(`/invoices/${draft.id}/finalize`)).toMatchObject({
      status: 409,
      data: { code: 'number_unconfirmed' },
    });
  });

  test('is the one confirmed', async ({ server, restore }) => {
    const admin = await restore(await server.backUp());
    await accepted(admin.post('/firm/numbering', { nextInvoiceNo: 7 }));

    expect((await finalInvoice(admin)).number).toBe('INV-7');
  });

  test('cannot be confirmed lower', async ({ server, admin, restore }) => {
    await finalInvoice(admin);
    const restored = await restore(await server.backUp());

    expect((await restored.post('/firm/numbering', { nextInvoiceNo: 1 })).status).toBe(422);
  });

  test('is confirmed by each firm for itself', async ({ server, otherFirm, restore }) => {
    const admin = await restore(await server.backUp());
    await accepted(admin.post('/firm/numbering', { nextInvoiceNo: 7 }));
    const otherAdmin = await signInAgain(server, otherFirm.admin);

    await expect(finalInvoice(otherAdmin)).rejects.toThrow('number_unconfirmed');
  });
});

describe('a card payment since the backup', () => {
  test('is recorded again, with its refund', async ({ server, admin, invoice, restore }) => {
    const backup = await server.backUp();
    await accepted(refund(admin, await payOnline(admin, invoice), { amount: 800 }));
    const restored = await restore(backup);
    await server.runJobs();

    expect((await accepted(restored.get(`/invoices/${invoice.id}`))).paid).toBe(19_000);
  });

  test('gets a receipt that quotes no balance', async ({ server, admin, invoice, restore }) => {
    const backup = await server.backUp();
    await pay(admin, invoice, { amount: 5_000 });
    await payOnline(admin, invoice);

    await syncNow(await restore(backup));

    expect((await receipts(server)).at(-1).text).not.toContain('remains to be paid');
  });

  test('is found after a second restore', async ({ server, admin, invoice, restore }) => {
    const backup = await server.backUp();
    await payOnline(admin, invoice);
    await syncNow(await restore(backup));
    const restored = await restore(backup);
    await syncNow(restored);

    expect((await accepted(restored.get(`/invoices/${invoice.id}`))).status).toBe('paid');
  });

  test('is mailed once to the admins if its invoice was lost', async ({
    server,
    admin,
    restore,
  }) => {
    await connectStripe(admin);
    const backup = await server.backUp();
    const { providerId } = await payOnline(admin, await finalInvoice(admin));
    const restored = await restore(backup);
    await syncNow(restored);
    await syncNow(restored);

    const mail = await mailTo(server.url, admin.email);
    expect(mail.filter(({ text }) => text.includes(providerId))).toMatchObject([
      { text: expect.stringContaining('$198.00') },
    ]);
  });
});

test('a lost invoice’s card payment is listed less its refund', async ({
  server,
  admin,
  restore,
}) => {
  await connectStripe(admin);
  const backup = await server.backUp();
  const payment = await payOnline(admin, await finalInvoice(admin));
  await accepted(refund(admin, payment, { amount: 800 }));

  await syncNow(await restore(backup));

  const mail = await mailTo(server.url, admin.email);
  expect(mail.find(({ text }) => text.includes(payment.providerId)).text).toContain('$190.00');
});

test('a payment in the backup is not doubled', async ({ server, payment, restore }) => {
  const admin = await restore(await server.backUp());
  await syncNow(admin);

  expect((await accepted(admin.get('/payments'))).items).toMatchObject([{ id: payment.id }]);
});

test('a checkout left open since is closed', async ({ server, portal, invoice, restore }) => {
  const backup = await server.backUp();
  const checkoutUrl = await startPayment(portal, invoice);
  await syncNow(await restore(backup));

  expect(sessionAt(server.stripe, checkoutUrl).status).toBe('expired');
});
