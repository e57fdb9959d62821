import { invoiceSchema } from '@feenote/domain/api/invoices';
import { pageOf, pageQuerySchema } from '@feenote/domain/api/pages';
import { newPaymentSchema, newRefundSchema, paymentSchema } from '@feenote/domain/api/payments';

import { deletePayment } from './delete-payment.ts';
import { getPayment, listPayments } from './queries.ts';
import { recordPayment } from './record-payment.ts';
import { adminOnly } from '../accounts/guards.ts';
import { NO_CONTENT } from '../http/answers.ts';
import { idParams, type Routes } from '../http/routes.ts';
import { refundPayment } from '../online-payments/refund-payment.ts';

export function paymentRoutes(routes: Routes): void {
  routes.get('/payments', {
    onRequest: adminOnly,
    schema: {
      summary: 'List the payments and refunds, newest first',
      querystring: pageQuerySchema,
      response: { 200: pageOf(paymentSchema) },
    },
    handler: ({ caller, query }) => listPayments(caller, query),
  });

  routes.get('/payments/:id', {
    onRequest: adminOnly,
    schema: { summary: 'Read a payment', params: idParams, response: { 200: paymentSchema } },
    handler: ({ caller, params }) => getPayment(caller, params.id),
  });

  routes.post('/invoices/:id/payments', {
    onRequest: adminOnly,
    schema: {
      summary: 'Record a payment on an invoice',
      params: idParams,
      body: newPaymentSchema,
      response: { 200: paymentSchema },
    },
    handler: ({ caller, params, body }) => recordPayment(caller, params.id, body),
  });

  routes.post('/payments/:id/refund', {
    onRequest: adminOnly,
    schema: {
      summary: 'Refund all or part of a card payment through Stripe',
      description: 'Repeating the body’s `id` never refunds twice, however much later.',
      params: idParams,
      body: newRefundSchema,
      response: { 200: invoiceSchema },
    },
    handler: ({ caller, params, body }) => refundPayment(caller, params.id, body),
  });

  routes.delete('/payments/:id', {
    onRequest: adminOnly,
    schema: {
      summary: 'Delete a payment that was recorded by hand',
      params: idParams,
      response: NO_CONTENT,
    },
    handler: ({ caller, params }, reply) => {
      deletePayment(caller, params.id);
      reply.code(204).send();
    },
  });
}
