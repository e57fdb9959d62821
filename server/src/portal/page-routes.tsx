import cookies from '@fastify/cookie';

import { answerPortalError } from './answer-error.tsx';
import { dataRoutes } from './data-routes.tsx';
import { entryRoutes } from './entry-routes.tsx';
import { requireClient } from './guard.tsx';
import { invoiceRoutes } from './invoice-routes.tsx';
import { portalClosed } from './links.ts';
import { messageRoutes } from './message-routes.tsx';
import { invoicesPath } from './paths.ts';
import { sessionCookie } from './session-cookie.ts';
import { endSession } from './sessions.ts';
import type { Parts } from '../context.ts';
import { REDIRECT } from '../http/answers.ts';
import type { Routes } from '../http/routes.ts';
import { ProblemPage } from '../pages/ProblemPage.tsx';
import { sendPage } from '../pages/send-page.ts';

interface Options {
  parts: Parts;
}

export function portalPageRoutes(routes: Routes, { parts }: Options): void {
  routes.register(cookies);
  routes.register(entryRoutes, parts);
  routes.register(signedInRoutes, { parts, prefix: '/:clientId' });
  routes.setNotFoundHandler((_request, reply) =>
    sendPage(reply.code(404), <ProblemPage message={portalClosed().message} />),
  );
}

function signedInRoutes(routes: Routes, { parts }: Options): void {
  routes.setErrorHandler(answerPortalError);
  requireClient(routes, parts);
  invoiceRoutes(routes);
  messageRoutes(routes);
  dataRoutes(routes);

  routes.post('/sign-out', {
    schema: { summary: 'Sign out of the portal', response: REDIRECT },
    handler: ({ visit }, reply) => {
      endSession(visit, visit.sessionToken);
      sessionCookie(visit, visit.client.id).clear(reply);
      return reply.redirect(invoicesPath(visit.client.id), 303);
    },
  });
}
