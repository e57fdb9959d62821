import { finalInvoice } from '@feenote/dev/testing/builders';

export const ROUTES = [
  { route: 'GET /invoices/:id/ledes-gaps', role: 'admin', record: finalInvoice },
  {
    route: 'PATCH /invoices/:id/line-codes',
    role: 'admin',
    record: finalInvoice,
    body: ({ lines }) => ({ lineIds: [lines[0].id], taskCode: 'L110' }),
    logs: 'updated invoice',
  },
];
