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
import { NO_CONTENT } from '../http/answers.ts';
import { idParams, type Routes } from '../http/routes.ts';

export function invoiceRoutes(routes: Routes): void {
  routes.get('/invoices', {
    onRequest: adminOnly,
    schema: {
      summary: 'List or search the invoices, newest first',
      querystring: invoiceQuerySchema,
      response: { 200: pageOf(invoiceSummarySchema) },
    },
    handler: ({ caller, query }) => listInvoices(caller, query),
  });

  routes.get('/receivables', {
    onRequest: adminOnly,
    schema: {
      summary: 'Read the totals that are outstanding, overdue and overpaid',
      response: { 200: receivablesSchema },
    },
    handler: ({ caller }) => getReceivables(caller),
  });

  routes.get('/invoices/:id', {
    onRequest: adminOnly,
    schema: {
      summary: 'Read an invoice, with its lines and payments',
      params: idParams,
      response: { 200: invoiceSchema },
    },
    handler: ({ caller, params }) => readInvoiceInSteps(caller, params.id),
  });

  routes.post('/invoices', {
    onRequest: adminOnly,
    schema: {
      summary: 'Draft an invoice from a case’s unbilled work',
      body: newDraftSchema,
      response: { 200: invoiceSchema },
    },
    handler: ({ caller, body }) => addDraft(caller, body),
  });

  routes.patch('/invoices/:id', {
    onRequest: adminOnly,
    schema: {
      summary: 'Change a draft',
      params: idParams,
      body: draftChangesSchema,
      response: { 200: invoiceSchema },
    },
    handler: ({ caller, params, body }) =>
      inLinesTurn(params.id, () => editDraft(caller, params.id, body)),
  });

  routes.delete('/invoices/:id', {
    onRequest: adminOnly,
    schema: { summary: 'Delete a draft', params: idParams, response: NO_CONTENT },
    handler: async ({ caller, params }, reply) => {
      await inLinesTurn(params.id, () => deleteDraft(caller, params.id));
      return reply.code(204).send();
    },
  });

  routes.post('/invoices/:id/finalize', {
    onRequest: adminOnly,
    schema: {
      summary: 'Give a draft its number, and lock its entries',
      description:
        'After a restore, it is a 409 `number_unconfirmed` until `POST /firm/numbering`.',
      params: idParams,
      body: finalizeSchema,
      response: { 200: invoiceSchema },
    },
    handler: ({ caller, params, body }) =>
      inLinesTurn(params.id, () => finalizeInvoice(caller, params.id, body?.expectedTotal)),
  });

  routes.post('/invoices/:id/void', {
    onRequest: adminOnly,
    schema: {
      summary: 'Void an invoice, which frees its work to be billed again',
      params: idParams,
      response: { 200: invoiceSchema },
    },
    handler: ({ caller, params }) => inLinesTurn(params.id, () => voidInvoice(caller, params.id)),
  });
}
