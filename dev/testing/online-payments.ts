import { accepted, directVisitor, redirectOf } from './people.ts';
import { openPortal, startPayment } from './portal.ts';

/** A key to a stand-in account of this firm's own. */
export function stripeKeyOf(admin) {
  return `rk_test_${admin.firmId.replaceAll('-', '')}`;
}

/** Returns the integration. */
export function connectStripe(admin, apiKey = stripeKeyOf(admin)) {
  return accepted(admin.post('/integrations/payments/connect', { apiKey }));
}

/** Presses Pay on the stand-in's page, and returns the address that it sends the payer back to. */
export async function completeCheckout(checkoutUrl) {
  return redirectOf(await directVisitor(checkoutUrl).post('', { outcome: 'pay' }));
}

/** Pays the balance through the portal of a connected firm, and returns the payment. */
export async function payOnline(admin, invoice) {
  const portal = await openPortal(admin, invoice.clientId);
  await completeCheckout(await startPayment(portal, invoice));
  const { payments } = await accepted(admin.get(`/invoices/${invoice.id}`));
  return payments.findLast((payment) => payment.origin === 'stripe');
}
