import {
  accountingSchema,
  booksConnectSchema,
  booksProblemSchema,
  booksSetupSchema,
  companyChoiceSchema,
  CONSENT_RETURN_URL,
  consentSchema,
  invoiceInBooksSchema,
  remedyChoiceSchema,
  setupFormSchema,
} from '@feenote/domain/api/accounting';
import { pageOf, pageQuerySchema } from '@feenote/domain/api/pages';

import { adminOnly } from '../accounts/guards.ts';
import type { Parts } from '../context.ts';
import { chooseCompany } from './connection/choose-company.ts';
import { completeConsent } from './connection/connect-books.ts';
import { beginConsent } from './connection/consents.ts';
import { CALLBACK_PATH } from './connection/oauth.ts';
import { applyRemedy } from './problems/apply-remedy.ts';
import { confirmSetup } from './setup/confirm-setup.ts';
import { readSetupForm } from './setup/setup-form.ts';
import { listProblems, viewAccounting, viewInvoiceInBooks } from './views.ts';
import { NO_CONTENT, REDIRECT } from '../http/answers.ts';
import { idParams, type Routes } from '../http/routes.ts';
import { checkIsNotScrubbing } from '../http/scrub-guards.ts';

export function accountingRoutes(routes: Routes): void {
  routes.get('/integrations/accounting', {
    onRequest: adminOnly,
    schema: {
      summary: 'Read the state of the accounting connection',
      response: { 200: accountingSchema },
    },
    handler: ({ caller }) => viewAccounting(caller),
  });

  routes.post('/integrations/accounting/connect', {
    onRequest: adminOnly,
    schema: {
      summary: 'Start connecting the books, and get the provider’s consent page',
      body: booksConnectSchema,
      response: { 200: consentSchema },
    },
    handler: ({ caller, body }) => ({ authorizeUrl: beginConsent(caller, body.provider) }),
  });

  routes.post('/integrations/accounting/company', {
    onRequest: adminOnly,
    schema: {
      summary: 'Choose one of the companies that the consent covers',
      body: companyChoiceSchema,
      response: { 200: accountingSchema },
    },
    handler: async ({ caller, body }) => {
      await chooseCompany(caller, body.companyId);
      return viewAccounting(caller);
    },
  });

  routes.get('/integrations/accounting/setup', {
    onRequest: adminOnly,
    schema: {
      summary: 'Read the set-up, with the accounts and tax codes that the books offer',
      response: { 200: setupFormSchema },
    },
    handler: ({ caller }) => {
      // Asking the books can renew their token, which has to be stored.
      checkIsNotScrubbing(caller);
      return readSetupForm(caller);
    },
  });

  routes.post('/integrations/accounting/setup', {
    onRequest: adminOnly,
    schema: {
      summary: 'Confirm the set-up, and start syncing',
      body: booksSetupSchema,
      response: { 200: accountingSchema },
    },
    handler: async ({ caller, body }) => {
      await confirmSetup(caller, body);
      return viewAccounting(caller);
    },
  });

  routes.get('/integrations/accounting/problems', {
    onRequest: adminOnly,
    schema: {
      summary: 'List the sync’s problems, each with its remedies',
      querystring: pageQuerySchema,
      response: { 200: pageOf(booksProblemSchema) },
    },
    handler: ({ caller, query }) => listProblems(caller, query),
  });

  routes.post('/integrations/accounting/problems/:id', {
    onRequest: adminOnly,
    schema: {
      summary: 'Apply a remedy to a problem',
      params: idParams,
      body: remedyChoiceSchema,
      response: NO_CONTENT,
    },
    handler: ({ caller, params, body }, reply) => {
      applyRemedy(caller, params.id, body.remedy);
      reply.code(204).send();
    },
  });

  routes.get('/invoices/:id/accounting', {
    onRequest: adminOnly,
    schema: {
      summary: 'Read how an invoice stands in the books',
      params: idParams,
      response: { 200: invoiceInBooksSchema },
    },
    handler: ({ caller, params }) => viewInvoiceInBooks(caller, params.id),
  });
}

export function consentCallbackRoutes(routes: Routes, parts: Parts): void {
  routes.get(CALLBACK_PATH, {
    // A HEAD would spend the state.
    exposeHeadRoute: false,
    schema: {
      summary: 'Take the answer from the provider’s consent page, and return to the app',
      response: REDIRECT,
    },
    handler: async (request, reply) => {
      await completeConsent(parts, new URL(request.url, parts.publicUrl).searchParams);
      return reply.header('cache-control', 'no-store').redirect(CONSENT_RETURN_URL, 303);
    },
  });
}
