import { sessionAt } from '@feenote/dev/server/stand-ins/stripe/sessions';
import { addClient, finalInvoice } from '@feenote/dev/testing/builders';
import { completeCheckout, connectStripe } from '@feenote/dev/testing/online-payments';
import { accepted } from '@feenote/dev/testing/people';
import { mailTo, openPortal, startPayment } from '@feenote/dev/testing/portal';

import { test as serverTest } from './fixtures.ts';

const PAYER = 'payer@norvik.example';

/** A connected firm's invoice of 198.00, and each step of paying it. */
export const test = serverTest
  .extend('stripe', ({ server }) => server.stripe)
  .extend('invoice', async ({ admin }) => {
    await connectStripe(admin);
    return finalInvoice(admin, { clientId: (await addClient(admin, { email: PAYER })).id });
  })
  .extend('portal', ({ admin, invoice }) => openPortal(admin, invoice.clientId))
  .extend('checkoutUrl', ({ portal, invoice }) => startPayment(portal, invoice))
  .extend('session', ({ stripe, checkoutUrl }) => sessionAt(stripe, checkoutUrl))
  .extend(
    'reread',
    ({ admin, invoice }) =>
      () =>
        accepted(admin.get(`/invoices/${invoice.id}`)),
  )
  .extend('payment', async ({ checkoutUrl, reread }) => {
    await completeCheckout(checkoutUrl);
    return (await reread()).payments[0];
  });

export async function integrationOf(admin) {
  const { items } = await accepted(admin.get('/integrations'));
  return items.find((integration) => integration.kind === 'payments');
}

export function syncNow(admin) {
  return accepted(admin.post('/integrations/payments/sync'));
}

export function refund(admin, payment, fields) {
  return admin.post(`/payments/${payment.id}/refund`, { amount: payment.amount, ...fields });
}

export function pressPay(portal, invoice) {
  return portal.submit(`/invoices/${invoice.id}/pay`);
}

export function waitMinutes(server, minutes) {
  server.clock.advanceDays(minutes / 24 / 60);
  return server.runJobs();
}

export async function receipts(server) {
  return (await mailTo(server.url, PAYER)).filter((mail) => mail.subject.startsWith('Receipt'));
}

export async function subjectsTo(server, { email }) {
  return (await mailTo(server.url, email)).map((mail) => mail.subject);
}
