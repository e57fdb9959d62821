import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { RefusalPage } from './pages/RefusalPage.tsx';
import { sentForm } from './sent-form.ts';
import { explainError } from '../http/error-answers.ts';
import { sendPage } from '../pages/send-page.ts';

export function answerPortalError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { status, message } = explainError(error, request);
  return sendPage(
    reply.code(status),
    <RefusalPage visit={request.visit} message={message} unsentText={sentForm(request).body} />,
  );
}
