import type { Day } from '@feenote/domain/days';
import type { FastifyReply } from 'fastify';
import type { z } from 'zod';

import type { Ledger } from './state.ts';

export interface Answer {
  status: number;
  body: object | string;
  headers?: Record<string, string | number>;
}

/** Refuses a whole request. */
export class ApiError extends Error {
  constructor(readonly answer: Answer) {
    super(JSON.stringify(answer.body));
  }
}

/** Refuses one record. */
export class ValidationError extends Error {}

export function ensure(condition: unknown, message: string): asserts condition {
  if (!condition) throw new ValidationError(message);
}

export function ensureUnlocked({ organisation: { lockDate } }: Ledger, date: Day): void {
  ensure(
    lockDate === null || date > lockDate,
    `The document date cannot be before the period lock date, currently set at ${lockDate}`,
  );
}

export function validated<Value>(schema: z.ZodType<Value>, given: unknown): Value {
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new ValidationError(faults.join(' '));
}

export function withId<Row extends { id: string }>(rows: Row[], id: string): Row {
  const row = rows.find((each) => each.id === id);
  if (row) return row;
  throw new ApiError({ status: 404, body: "The resource you're looking for cannot be found" });
}

export function badRequest(ErrorNumber: number, Type: string, details: object): ApiError {
  return new ApiError({ status: 400, body: { ErrorNumber, Type, ...details } });
}

export function denial(status: 401 | 403, Detail: string, headers?: Answer['headers']): ApiError {
  const Title = status === 401 ? 'Unauthorized' : 'Forbidden';
  const Instance = crypto.randomUUID();
  const body = { Type: null, Title, Status: status, Detail, Instance, Extensions: {} };
  return new ApiError({ status, body, headers });
}

export function tooManyCalls(window: 'minute' | 'day', waitSeconds: number): ApiError {
  const headers = { 'x-rate-limit-problem': window, 'retry-after': waitSeconds };
  return new ApiError({ status: 429, body: '', headers });
}

export function answerOf(work: () => Answer): Answer {
  try {
    return work();
  } catch (error) {
    if (error instanceof ApiError) return error.answer;
    throw error;
  }
}

export function sendAnswer(reply: FastifyReply, answer: Answer): FastifyReply {
  const { status, headers = {}, body } = answer;
  return reply.code(status).headers(headers).send(body);
}
