import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { malformed, notFound, Refusal, tooLarge } from './refusal.ts';

const DISK_FULL_CODES = ['SQLITE_FULL', 'ENOSPC', 'EDQUOT'];
const DISK_FULL = 'The server’s disk is full. Try again once whoever runs it has made room.';

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = explainError(error, request);
  reply.code(refusal.status).send(refusal.toBody());
}

/** Puts any error in words for the caller, and logs the ones that are the server's own fault. */
export function explainError(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validationContext === 'params') return notFound('record');
  if (error.validation) return invalidFields(error.validation);
  if (error.statusCode === 413) return tooLarge('That is too large to send.');
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal(error.statusCode, 'malformed', error.message);
  }
  request.log.error(error);
  if (DISK_FULL_CODES.includes(error.code)) return new Refusal(507, 'disk_full', DISK_FULL);
  return new Refusal(500, 'server_error', 'Something went wrong on the server. Try again.');
}

function invalidFields(issues: NonNullable<FastifyError['validation']>): Refusal {
  const fields: Record<string, string> = {};
  for (const { instancePath, message = 'That is not valid.' } of issues) {
    fields[instancePath.slice(1).replaceAll('/', '.')] ??= message;
  }
  return malformed(issues[0]?.message ?? 'That request is not valid.', fields);
}
