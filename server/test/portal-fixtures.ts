import { addClient, finalInvoice } from '@feenote/dev/testing/builders';
import { invite, mailTo, openPortal } from '@feenote/dev/testing/portal';

import { test as serverTest } from './fixtures.ts';

export const test = serverTest
  .extend('client', ({ admin }) => addClient(admin, { email: 'ap@norvik.example' }))
  .extend('link', ({ admin, client }) => invite(admin, client.id))
  .extend('portal', ({ admin, client }) => openPortal(admin, client.id))
  .extend('invoice', ({ admin, client }) => finalInvoice(admin, { clientId: client.id }))
  .extend('mailOf', ({ server }) => {
    return (person) => mailTo(server.url, person.email);
  });
