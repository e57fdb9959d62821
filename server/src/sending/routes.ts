import { sendingSchema } from '@feenote/domain/api/invoices';
import { newSendingSchema } from '@feenote/domain/api/sending';

import { sendInvoice } from './send-invoice.ts';
import { adminOnly } from '../accounts/guards.ts';
import { FILE_WORK } from '../http/rate-limits.ts';
import { idParams, type Routes } from '../http/routes.ts';

export function sendingRoutes(routes: Routes): void {
  routes.post('/invoices/:id/send', {
    onRequest: adminOnly,
    config: FILE_WORK,
    schema: {
      summary: 'Mail an invoice, with its files attached',
      params: idParams,
      body: newSendingSchema.nullish(),
      response: { 200: sendingSchema },
    },
    handler: ({ caller, params, body }) => sendInvoice(caller, params.id, body ?? {}),
  });
}
