import { addClient } from '@feenote/dev/testing/builders';

/** These take a mailed link's token. deletion-page.test.ts tries each without one. */
export const LINKED_ROUTES = [
  'GET /delete-account/user/confirm',
  'POST /delete-account/user/confirm',
  'POST /delete-account/user/cancel',
  'POST /delete-account/user/close-firm',
  'POST /delete-account/user/keep-firm',
  'GET /delete-account/user/export',
  'GET /delete-account/user/firm-export',
  'GET /delete-account/clients/:id/confirm',
  'POST /delete-account/clients/:id/confirm',
  'POST /delete-account/clients/:id/cancel',
  'GET /delete-account/clients/:id/export',
];

export const OPEN_ROUTES = [
  'GET /firm-export',
  'GET /delete-account',
  'POST /delete-account',
  'GET /delete-account/sent',
  ...LINKED_ROUTES,
];

export const ROUTES = [
  { route: 'GET /me/export', role: 'anyone' },
  { route: 'GET /clients/:id/export', role: 'admin', record: addClient },
  { route: 'POST /firm/export-link', role: 'admin' },
];
