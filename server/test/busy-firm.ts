import { connectBooks } from '@feenote/dev/testing/accounting';
import { addEvent, addTask } from '@feenote/dev/testing/agenda';
import {
  addCase,
  addClient,
  addExpense,
  addReceipt,
  finalInvoice,
  logTime,
} from '@feenote/dev/testing/builders';
import { connectStripe, payOnline } from '@feenote/dev/testing/online-payments';
import { accepted } from '@feenote/dev/testing/people';
import { writeAsFirm } from '@feenote/dev/testing/portal';

import { paceStandIn } from './books-fixtures.ts';

/** Has an admin use every feature, so that an erasure meets every kind of row. */
export async function useEveryFeature(server, admin, clientFields) {
  paceStandIn(server, 'xero');
  await connectBooks(admin, 'xero');
  await connectStripe(admin);

  const client = await addClient(admin, clientFields);
  const rates = [{ userId: admin.id, rate: 25_000 }];
  const { id: caseId } = await addCase(admin, { clientId: client.id, rates });
  await logTime(admin, { caseId });
  await addTask(admin, { caseId });
  await addEvent(admin);
  await addReceipt(admin, await addExpense(admin, { caseId }));
  const invoice = await finalInvoice(admin, { caseId });
  await accepted(
    admin.post(`/invoices/${invoice.id}/send`, { to: client.email ?? 'ap@norvik.example' }),
  );
  const payment = await payOnline(admin, invoice);
  await server.runJobs();
  await accepted(admin.post(`/payments/${payment.id}/refund`, { amount: 100 }));
  await server.runJobs();

  await writeAsFirm(admin, client.id, 'The hearing has moved');
  await admin.post('/integrations/accounting/connect', { provider: 'xero' });
  await admin.post('/auth/login', { email: admin.email, password: 'mistyped' });
  await accepted(admin.post('/forgot-password', new URLSearchParams({ email: admin.email })));
  return client;
}
