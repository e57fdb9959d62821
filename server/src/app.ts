import helmet from '@fastify/helmet';
import { LIMITS } from '@feenote/domain/limits';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { accountingRoutes, consentCallbackRoutes } from './accounting/routes.ts';
import { requireSignIn } from './accounts/guards.ts';
import { passwordPageRoutes } from './accounts/password-page-routes.tsx';
import { accountRoutes } from './accounts/routes.ts';
import { signInRoutes } from './accounts/sign-in-routes.ts';
import { activityRoutes } from './activity/routes.ts';
import { eventRoutes } from './agenda/routes.ts';
import { caseRoutes } from './cases/routes.ts';
import { clientRoutes } from './clients/routes.ts';
import type { Parts } from './context.ts';
import { leavingRoutes } from './deletion/leaving-routes.ts';
import { deletionRoutes } from './deletion/routes.ts';
import { deletionPageRoutes } from './deletion-page/routes.tsx';
import { documentRoutes } from './documents/routes.ts';
import { exportLinkRoutes } from './exports/link-routes.ts';
import { exportRoutes } from './exports/routes.ts';
import { firmRoutes } from './firm/routes.ts';
import { answerError } from './http/error-answers.ts';
import { limitJsonBodies } from './http/json-bodies.ts';
import { type LogOptions, privateLogger } from './http/logging.ts';
import { limitRates } from './http/rate-limits.ts';
import type { Routes } from './http/routes.ts';
import {
  delayScrubForHandlers,
  refuseChangesDuringScrub,
  refusePagesDuringScrub,
} from './http/scrub-guards.ts';
import { refusePlainHttp } from './http/transport.ts';
import { integrationRoutes } from './integrations/routes.ts';
import { invoiceRoutes } from './invoices/routes.ts';
import { ledesRoutes } from './ledes/routes.ts';
import { messageRoutes } from './messages/routes.ts';
import { webhookRoutes } from './online-payments/webhook-routes.ts';
import { guardPages } from './pages/guard-pages.ts';
import { hostPages } from './pages/host-pages.tsx';
import { answerUnknownAddress } from './pages/unknown-address.tsx';
import { paymentRoutes } from './payments/routes.ts';
import { portalPageRoutes } from './portal/page-routes.tsx';
import { portalInviteRoutes, portalOriginRoutes } from './portal/routes.ts';
import { receiptRoutes } from './receipts/routes.ts';
import { sendingRoutes } from './sending/routes.ts';
import { syncRoutes } from './sync/routes.ts';

/** Given a transport, the app answers only over HTTPS. */
export function buildApp(
  parts: Parts,
  log: LogOptions,
  transport?: FastifyServerOptions,
): FastifyInstance {
  const app = Fastify({
    ...transport,
    logger: privateLogger(log),
    frameworkErrors: answerError,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: LIMITS.secondsToSend * 1000,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(answerUnknownAddress);

  app.register(helmet, {
    // Pages load only from this server, by relative address, so there is nothing to upgrade.
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  if (transport) app.addHook('onRequest', refusePlainHttp);
  limitRates(app);
  limitJsonBodies(app);
  app.addHook('preValidation', refuseChangesDuringScrub(parts));
  app.addHook('onRoute', delayScrubForHandlers(parts));

  app.register(openApi, parts);
  app.register(signedInApi, parts);
  app.register(webhookRoutes, parts);
  app.register(pages, parts);
  return app;
}

function openApi(routes: Routes, parts: Parts): void {
  routes.get('/health', {
    schema: {
      summary: 'Check that the server is up',
      response: { 200: z.object({ status: z.string() }) },
    },
    handler: () => ({ status: 'ok' }),
  });
  signInRoutes(routes, parts);
  portalOriginRoutes(routes, parts);
}

function signedInApi(routes: Routes, parts: Parts): void {
  requireSignIn(routes, parts);
  accountRoutes(routes);
  firmRoutes(routes);
  clientRoutes(routes);
  caseRoutes(routes);
  syncRoutes(routes);
  eventRoutes(routes);
  routes.register(receiptRoutes);
  invoiceRoutes(routes);
  documentRoutes(routes);
  ledesRoutes(routes);
  sendingRoutes(routes);
  paymentRoutes(routes);
  portalInviteRoutes(routes);
  messageRoutes(routes);
  integrationRoutes(routes);
  accountingRoutes(routes);
  activityRoutes(routes);
  leavingRoutes(routes);
  deletionRoutes(routes);
  exportRoutes(routes);
}

function pages(routes: Routes, parts: Parts): void {
  hostPages(routes);
  guardPages(routes, parts);
  routes.register(pageRoutes, parts);
}

function pageRoutes(routes: Routes, parts: Parts): void {
  routes.addHook('preValidation', refusePagesDuringScrub(parts));
  passwordPageRoutes(routes, parts);
  consentCallbackRoutes(routes, parts);
  exportLinkRoutes(routes, parts);
  deletionPageRoutes(routes, parts);
  routes.register(portalPageRoutes, { parts, prefix: '/portal' });
}
