import { addClient } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';

/** These take a client's cookie instead of a token. portal-access.test.ts tries each. */
export const CLIENT_ROUTES = [
  'GET /portal/:clientId',
  'GET /portal/:clientId/invoices/:id',
  'GET /portal/:clientId/invoices/:id/pdf',
  'POST /portal/:clientId/invoices/:id/pay',
  'GET /portal/:clientId/invoices/:id/return',
  'GET /portal/:clientId/messages',
  'POST /portal/:clientId/messages',
  'GET /portal/:clientId/data',
  'GET /portal/:clientId/data/export',
  'GET /portal/:clientId/data/deletion',
  'POST /portal/:clientId/data/deletion',
  'POST /portal/:clientId/data/withdrawal',
  'POST /portal/:clientId/sign-out',
];

export const OPEN_ROUTES = [
  'GET /portal/origins',
  'GET /portal/invite/:token',
  'POST /portal/invite/:token',
  'GET /portal/:clientId/link',
  'POST /portal/:clientId/link',
  ...CLIENT_ROUTES,
];

async function readMark(client, admin) {
  const { id } = await accepted(admin.post(`/clients/${client.id}/messages`, { body: 'Hello' }));
  return { upToId: id };
}

export const ROUTES = [
  {
    route: 'POST /clients/:id/portal-invite',
    role: 'admin',
    record: (admin) => addClient(admin, { email: 'ap@norvik.example' }),
    logs: 'invited client',
  },
  { route: 'GET /messages', role: 'admin' },
  { route: 'GET /messages/unread', role: 'admin' },
  { route: 'GET /clients/:id/messages', role: 'admin', record: addClient },
  {
    route: 'POST /clients/:id/messages',
    role: 'admin',
    record: addClient,
    body: () => ({ body: 'Hello' }),
    logs: 'created message',
  },
  { route: 'POST /clients/:id/messages/read', role: 'admin', record: addClient, body: readMark },
];
