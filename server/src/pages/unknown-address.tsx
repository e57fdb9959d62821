import type { FastifyReply, FastifyRequest } from 'fastify';

import { ProblemPage } from './ProblemPage.tsx';
import { sendPage } from './send-page.ts';
import { Refusal } from '../http/refusal.ts';

const WHERE_TO_GO =
  'There is nothing at this address. Clients open their portal from a link in the firm’s e-mail. Members of the firm use the Feenote app.';

/** A browser gets a page, and a program gets the API's usual error. */
export function answerUnknownAddress(request: FastifyRequest, reply: FastifyReply): FastifyReply {
  if (request.headers.accept?.includes('text/html')) {
    return sendPage(reply.code(404), <ProblemPage message={WHERE_TO_GO} />);
  }
  throw new Refusal(404, 'not_found', 'There is nothing at this address.');
}
