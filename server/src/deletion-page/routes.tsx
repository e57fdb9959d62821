import type { FastifyError } from 'fastify';

import { clientRoutes } from './client-routes.tsx';
import { StoppedPage } from './pages/StoppedPage.tsx';
import { START_PATH } from './paths.ts';
import { startRoutes } from './start-routes.tsx';
import { userRoutes } from './user-routes.tsx';
import type { Parts } from '../context.ts';
import { explainError } from '../http/error-answers.ts';
import type { Routes } from '../http/routes.ts';
import { sendPage } from '../pages/send-page.ts';

/** Takes deletion requests without the app. A mailed link proves who is asking. */
export function deletionPageRoutes(routes: Routes, parts: Parts): void {
  routes.register(scopedRoutes, { parts, prefix: START_PATH });
}

function scopedRoutes(routes: Routes, { parts }: { parts: Parts }): void {
  routes.setErrorHandler((error: FastifyError, request, reply) => {
    const { status, message } = explainError(error, request);
    return sendPage(reply.code(status), <StoppedPage message={message} />);
  });
  routes.register(startRoutes, parts);
  userRoutes(routes, parts);
  clientRoutes(routes, parts);
}
