import get from 'es-toolkit/compat/get';
import type { z } from 'zod';

interface Details {
  type?: 'api_error' | 'idempotency_error';
  code?: string;
  param?: string;
}

export class ApiError extends Error {
  readonly body: object;

  constructor(
    readonly statusCode: number,
    message: string,
    details: Details = {},
  ) {
    super(message);
    this.body = { error: { type: 'invalid_request_error', message, ...details } };
  }
}

export function noSuch(noun: string, id: string): ApiError {
  return new ApiError(404, `No such ${noun}: '${id}'`, { code: 'resource_missing' });
}

/** Refuses the first unknown, missing or invalid parameter in Stripe's terms. */
export function readParameters<Value>(schema: z.ZodType<Value>, given: unknown = {}): Value {
  const result = schema.safeParse(given);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const path = issue?.path ?? [];
  if (issue?.code === 'unrecognized_keys') {
    throw badParameter('parameter_unknown', 'Received unknown parameter', [
      ...path,
      ...issue.keys.slice(0, 1),
    ]);
  }
  if (get(given, path) === undefined) {
    throw badParameter('parameter_missing', 'Missing required param', path);
  }
  if (issue?.code === 'invalid_type' && ['int', 'number'].includes(issue.expected)) {
    throw badParameter('parameter_invalid_integer', 'Invalid integer', path);
  }
  throw badParameter(undefined, 'Invalid value', path);
}

function badParameter(code: string | undefined, fault: string, path: PropertyKey[]): ApiError {
  const [name, ...inner] = path.map(String);
  const param = [name, ...inner.map((part) => `[${part}]`)].join('');
  return new ApiError(400, `${fault}: ${param}`, { code, param });
}
