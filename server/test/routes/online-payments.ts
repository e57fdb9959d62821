import { finalInvoice } from '@feenote/dev/testing/builders';
import { connectStripe, payOnline, stripeKeyOf } from '@feenote/dev/testing/online-payments';

export const OPEN_ROUTES = ['POST /webhooks/stripe/:id'];

async function onlinePayment(admin) {
  await connectStripe(admin);
  return payOnline(admin, await finalInvoice(admin));
}

export const ROUTES = [
  { route: 'GET /integrations', role: 'admin' },
  {
    route: 'POST /integrations/payments/connect',
    role: 'admin',
    body: (_record, admin) => ({ apiKey: stripeKeyOf(admin) }),
    logs: 'connected integration',
  },
  {
    route: 'POST /integrations/:kind/sync',
    role: 'admin',
    url: () => '/integrations/payments/sync',
  },
  { route: 'DELETE /integrations/:kind', role: 'admin', url: () => '/integrations/payments' },
  {
    route: 'POST /payments/:id/refund',
    role: 'admin',
    record: onlinePayment,
    body: () => ({ amount: 100 }),
    logs: 'refunded payment',
  },
];
