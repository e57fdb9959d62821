import { addClient, today } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';

const password = (_record, person) => ({ password: person.password });

async function clientRequest(admin) {
  const client = await addClient(admin);
  return accepted(admin.post(`/clients/${client.id}/deletion-request`, { receivedOn: today() }));
}

async function handOver(_record, admin) {
  const { items } = await accepted(admin.get('/users'));
  const colleague = items.find(({ id }) => id !== admin.id);
  await accepted(admin.patch(`/users/${colleague.id}`, { role: 'admin' }));
  return { password: admin.password };
}

/** These erase whoever calls them, so the deletion tests try them instead. */
export const ONE_WAY_ROUTES = [
  'POST /me/deletion-request/erase-now',
  'POST /firm/deletion-request/erase-now',
];

export const ROUTES = [
  { route: 'GET /me/deletion', role: 'anyone' },
  {
    route: 'POST /me/deletion-request',
    role: 'anyone',
    body: handOver,
    logs: 'created deletionRequest',
  },
  { route: 'DELETE /me/deletion-request', role: 'anyone' },
  { route: 'GET /firm/deletion', role: 'admin' },
  {
    route: 'POST /firm/deletion-request',
    role: 'admin',
    body: password,
    logs: 'created deletionRequest',
  },
  { route: 'DELETE /firm/deletion-request', role: 'admin' },
  { route: 'GET /clients/:id/deletion', role: 'admin', record: addClient },
  {
    route: 'POST /clients/:id/deletion-request',
    role: 'admin',
    record: addClient,
    body: () => ({ receivedOn: today() }),
    logs: 'created deletionRequest',
  },
  { route: 'GET /deletion-requests', role: 'admin' },
  {
    route: 'POST /deletion-requests/:id/approve',
    role: 'admin',
    record: clientRequest,
    logs: 'deleted client',
  },
  {
    route: 'POST /deletion-requests/:id/decline',
    role: 'admin',
    record: clientRequest,
    body: () => ({ reason: 'The case is still in court.' }),
    logs: 'declined deletionRequest',
  },
];
