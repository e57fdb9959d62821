import { pageQuerySchema } from '@feenote/domain/api/pages';
import type { FastifyError } from 'fastify';

import { InvoicePage } from './pages/InvoicePage.tsx';
import { InvoicesPage } from './pages/InvoicesPage.tsx';
import { Notice } from '../pages/Notice.tsx';
import { PaymentOutcome } from './pages/PaymentOutcome.tsx';
import { invoicePath } from './paths.ts';
import { getPortalInvoice, listPortalInvoices } from './queries.ts';
import { rateLimit } from './rate-limit.ts';
import { exportInvoice, MEDIA_TYPES } from '../documents/export-invoice.ts';
import { fileOf, HTML_PAGE, REDIRECT } from '../http/answers.ts';
import { explainError } from '../http/error-answers.ts';
import { idParams, type Routes } from '../http/routes.ts';
import { sendDownload } from '../http/send-download.ts';
import { settleInvoice, startCheckout } from '../online-payments/portal-checkout.ts';
import { sendPage } from '../pages/send-page.ts';

export function invoiceRoutes(routes: Routes): void {
  readingRoutes(routes);
  payingRoutes(routes);
}

function readingRoutes(routes: Routes): void {
  routes.get('/', {
    schema: {
      summary: 'Show the client’s invoices',
      querystring: pageQuerySchema,
      response: HTML_PAGE,
    },
    handler: ({ visit, query }, reply) =>
      sendPage(reply, <InvoicesPage visit={visit} page={listPortalInvoices(visit, query)} />),
  });

  routes.get('/invoices/:id', {
    schema: { summary: 'Show an invoice', params: idParams, response: HTML_PAGE },
    handler: ({ visit, params }, reply) =>
      sendPage(reply, <InvoicePage visit={visit} invoice={getPortalInvoice(visit, params.id)} />),
  });

  routes.get('/invoices/:id/pdf', {
    config: { rateLimit },
    schema: {
      summary: 'Download an invoice as a PDF',
      params: idParams,
      response: fileOf(MEDIA_TYPES.pdf),
    },
    handler: async ({ visit, params }, reply) =>
      sendDownload(reply, await exportInvoice(visit, getPortalInvoice(visit, params.id).id, 'pdf')),
  });
}

function payingRoutes(routes: Routes): void {
  routes.post('/invoices/:id/pay', {
    config: { rateLimit },
    schema: {
      summary: 'Go to Stripe’s checkout to pay an invoice',
      params: idParams,
      response: REDIRECT,
    },
    handler: async (request, reply) => {
      const { visit, params } = request;
      const { href } = new URL(invoicePath(getPortalInvoice(visit, params.id)), visit.publicUrl);
      const addresses = { returnUrl: `${href}/return`, cancelUrl: href };
      try {
        return reply.redirect(await startCheckout(visit, params.id, addresses), 303);
      } catch (error) {
        const { status, message } = explainError(error as FastifyError, request);
        return sendPage(
          reply.code(status),
          <InvoicePage visit={visit} invoice={getPortalInvoice(visit, params.id)}>
            <Notice tone="caution" title="No payment was started" text={message} />
          </InvoicePage>,
        );
      }
    },
  });

  // Arriving here proves nothing. The page shows what is recorded after Stripe has been asked.
  routes.get('/invoices/:id/return', {
    config: { rateLimit },
    schema: { summary: 'Show how a card payment ended', params: idParams, response: HTML_PAGE },
    handler: async ({ visit, params }, reply) => {
      await settleInvoice(visit, getPortalInvoice(visit, params.id).id);
      const invoice = getPortalInvoice(visit, params.id);
      return sendPage(
        reply,
        <InvoicePage visit={visit} invoice={invoice}>
          <PaymentOutcome visit={visit} invoice={invoice} />
        </InvoicePage>,
      );
    },
  });
}
