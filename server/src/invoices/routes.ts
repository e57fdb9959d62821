import {
  draftChangesSchema,
  finalizeSchema,
  invoiceQuerySchema,
  invoiceSchema,
  invoiceSummarySchema,
  newDraftSchema,
  receivablesSchema,
} from '@feenote/domain/api/invoices';
import { pageOf } from '@feenote/domain/api/pages';

import { finalizeInvoice } from './finalize-invoice.ts';
import { inLinesTurn } from './lines-turn.ts';
import { getReceivables, listInvoices } from './list-queries.ts';
import { readInvoiceInSteps } from './read-in-steps.ts';
import { addDraft, deleteDraft, editDraft } from './save-draft.ts';
import { voidInvoice } from './void-invoice.ts';
import { adminOnly } from '../accounts/guards.ts';
import { idParams, type Routes } from '../http/routes.ts';

export function invoiceRoutes(routes: Routes): void {
  routes.get('/invoices', {
    onRequest: adminOnly,
    schema: { querystring: invoiceQuerySchema, response: { 200: pageOf(invoiceSummarySchema) } },
    handler: ({ caller, query }) => listInvoices(caller, query),
  });

  routes.get('/receivables', {
    onRequest: adminOnly,
    schema: { response: { 200: receivablesSchema } },
    handler: ({ caller }) => getReceivables(caller),
  });

  routes.get('/invoices/:id', {
    onRequest: adminOnly,
    schema: { params: idParams, response: { 200: invoiceSchema } },
    handler: ({ caller, params }) => readInvoiceInSteps(caller, params.id),
  });

  routes.post('/invoices', {
    onRequest: adminOnly,
    schema: { body: newDraftSchema, response: { 200: invoiceSchema } },
    handler: ({ caller, body }) => addDraft(caller, body),
  });

  routes.patch('/invoices/:id', {
    onRequest: adminOnly,
    schema: { params: idParams, body: draftChangesSchema, response: { 200: invoiceSchema } },
    handler: ({ caller, params, body }) =>
      inLinesTurn(params.id, () => editDraft(caller, params.id, body)),
  });

  routes.delete('/invoices/:id', {
    onRequest: adminOnly,
    schema: { params: idParams },
    handler: async ({ caller, params }, reply) => {
      await inLinesTurn(params.id, () => deleteDraft(caller, params.id));
      return reply.code(204).send();
    },
  });

  routes.post('/invoices/:id/finalize', {
    onRequest: adminOnly,
    schema: { params: idParams, body: finalizeSchema, response: { 200: invoiceSchema } },
    handler: ({ caller, params, body }) =>
      inLinesTurn(params.id, () => finalizeInvoice(caller, params.id, body?.expectedTotal)),
  });

  routes.post('/invoices/:id/void', {
    onRequest: adminOnly,
    schema: { params: idParams, response: { 200: invoiceSchema } },
    handler: ({ caller, params }) => inLinesTurn(params.id, () => voidInvoice(caller, params.id)),
  });
}
