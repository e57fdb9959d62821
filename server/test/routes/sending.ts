import { finalInvoice } from '@feenote/dev/testing/builders';

export const ROUTES = [
  {
    route: 'POST /invoices/:id/send',
    role: 'admin',
    record: finalInvoice,
    body: () => ({ to: 'ap@norvik.example' }),
    logs: 'sent invoice',
  },
];
