import {
  exportFormatSchema,
  previewSchema,
  unsavedDraftSchema,
} from '@feenote/domain/api/documents';
import { z } from 'zod';

import { draw } from './draw.ts';
import { exportDocument, exportInvoice } from './export-invoice.ts';
import { savedSource, unsavedSource } from './sources.ts';
import { adminOnly } from '../accounts/guards.ts';
import { FILE_WORK } from '../http/rate-limits.ts';
import { idParams, type Routes } from '../http/routes.ts';
import { sendDownload } from '../http/send-download.ts';

export function documentRoutes(routes: Routes): void {
  routes.post('/invoices/:id/export', {
    onRequest: adminOnly,
    config: FILE_WORK,
    schema: { params: idParams, querystring: z.object({ format: exportFormatSchema }) },
    handler: async ({ caller, params, query }, reply) =>
      sendDownload(reply, await exportInvoice(caller, params.id, query.format)),
  });

  routes.get('/invoices/:id/preview', {
    onRequest: adminOnly,
    config: FILE_WORK,
    schema: { params: idParams, response: { 200: previewSchema } },
    handler: async ({ caller, params }) => draw('preview', await savedSource(caller, params.id)),
  });

  routes.post('/invoice-previews', {
    onRequest: adminOnly,
    config: FILE_WORK,
    schema: { body: unsavedDraftSchema, response: { 200: previewSchema } },
    handler: ({ caller, body }) => draw('preview', unsavedSource(caller, body)),
  });

  routes.post('/invoice-previews/pdf', {
    onRequest: adminOnly,
    config: FILE_WORK,
    schema: { body: unsavedDraftSchema },
    handler: async ({ caller, body }, reply) =>
      sendDownload(reply, await exportDocument(unsavedSource(caller, body), 'pdf')),
  });
}
