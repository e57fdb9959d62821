import { createRequire } from 'node:module';
import path from 'node:path';

import formBodies from '@fastify/formbody';
import staticFiles from '@fastify/static';
import type { FastifyError } from 'fastify';

import { ProblemPage } from './ProblemPage.tsx';
import { sendPage } from './send-page.ts';
import { explainError } from '../http/error-answers.ts';
import type { Routes } from '../http/routes.ts';

const ASSETS = path.join(import.meta.dirname, '../../public');
const FONTS = path.dirname(createRequire(import.meta.url).resolve('@fontsource-variable/inter'));

/** What every hosted page needs: its styles, form posts, and errors shown as a page. */
export function hostPages(routes: Routes): void {
  routes.register(formBodies);
  routes.register(staticFiles, { root: ASSETS, prefix: '/assets/' });
  routes.register(staticFiles, { root: FONTS, prefix: '/fonts/', decorateReply: false });
  routes.setErrorHandler((error: FastifyError, request, reply) => {
    const { status, message } = explainError(error, request);
    return sendPage(reply.code(status), <ProblemPage message={message} />);
  });
}
