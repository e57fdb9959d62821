import { z } from 'zod';

import { exportPdf } from './export-invoice.ts';
import { adminOnly } from '../accounts/guards.ts';
import { idParams, type Routes } from '../http/routes.ts';
import { sendDownload } from '../http/send-download.ts';

export function documentRoutes(routes: Routes): void {
  routes.post('/invoices/:id/export', {
    onRequest: adminOnly,
    schema: { params: idParams, querystring: z.object({ format: z.literal('pdf') }) },
    handler: async ({ caller, params }, reply) =>
      sendDownload(reply, await exportPdf(caller, params.id)),
  });
}
