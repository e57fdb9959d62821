import { connectBooks, revokeBooks } from '@feenote/dev/testing/accounting';
import { addClient, today } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';

import { openAs } from '../support/app';
import { see, tap } from '../support/gestures';
import { newFirm } from '../support/server';

let admin;
beforeEach(async () => {
  ({ admin } = await newFirm());
});

test('Home leads an admin to a broken connection', async () => {
  await connectBooks(admin, 'xero');
  await revokeBooks(admin);
  await admin.post('/integrations/accounting/sync');
  await openAs(admin);
  await tap('Accounting needs attention');

  await see('Reconnect');
});

test('Home leads an admin to a client’s deletion request', async () => {
  const { id } = await addClient(admin);
  await accepted(admin.post(`/clients/${id}/deletion-request`, { receivedOn: today() }));
  await openAs(admin);
  await tap('Deletion request');

  await see('They have asked to be deleted');
});
