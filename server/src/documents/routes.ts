import {
  exportFormatSchema,
  previewSchema,
  unsavedDraftSchema,
} from '@feenote/domain/api/documents';
import { z } from 'zod';

import { draw } from './draw.ts';
import { exportDocument, exportInvoice, MEDIA_TYPES } from './export-invoice.ts';
import { savedSource, unsavedSource } from './sources.ts';
import { adminOnly } from '../accounts/guards.ts';
import { fileOf } from '../http/answers.ts';
import { FILE_WORK } from '../http/rate-limits.ts';
import { idParams, type Routes } from '../http/routes.ts';
import { sendDownload } from '../http/send-download.ts';

export function documentRoutes(routes: Routes): void {
  routes.post('/invoices/:id/export', {
    onRequest: adminOnly,
    config: FILE_WORK,
    schema: {
      summary: 'Download an invoice as a PDF, Word or LEDES file',
      description:
        'For LEDES, an incomplete invoice is a 422 `ledes_incomplete`, with `missing` and `gaps`. ' +
        'A void invoice, or a complete draft, is a 409.',
      params: idParams,
      querystring: z.object({ format: exportFormatSchema }),
      response: fileOf(MEDIA_TYPES.pdf, MEDIA_TYPES.docx, 'text/plain'),
    },
    handler: async ({ caller, params, query }, reply) =>
      sendDownload(reply, await exportInvoice(caller, params.id, query.format)),
  });

  routes.get('/invoices/:id/preview', {
    onRequest: adminOnly,
    config: FILE_WORK,
    schema: {
      summary: 'Preview an invoice as HTML that loads nothing and has no script',
      description: '`warning` is null if the PDF can print every character.',
      params: idParams,
      response: { 200: previewSchema },
    },
    handler: async ({ caller, params }) => draw('preview', await savedSource(caller, params.id)),
  });

  routes.post('/invoice-previews', {
    onRequest: adminOnly,
    config: FILE_WORK,
    schema: {
      summary: 'Preview a draft as HTML, without storing it',
      body: unsavedDraftSchema,
      response: { 200: previewSchema },
    },
    handler: ({ caller, body }) => draw('preview', unsavedSource(caller, body)),
  });

  routes.post('/invoice-previews/pdf', {
    onRequest: adminOnly,
    config: FILE_WORK,
    schema: {
      summary: 'Download a draft as a PDF, without storing it',
      body: unsavedDraftSchema,
      response: fileOf(MEDIA_TYPES.pdf),
    },
    handler: async ({ caller, body }, reply) =>
      sendDownload(reply, await exportDocument(unsavedSource(caller, body), 'pdf')),
  });
}
