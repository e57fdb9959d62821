import { toMinorUnits } from '@feenote/domain/currency';
import type { Day } from '@feenote/domain/days';
import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { explainRefusal } from './refusals.ts';
import { BooksError } from '../books-error.ts';

/** `/Date(1658880000000+0000)/`. A calendar day is its midnight in UTC. */
export const xeroDaySchema = z
  .string()
  .transform((text) => new Date(Number(/^\/Date\((-?\d+)/.exec(text)?.[1])))
  .pipe(z.date())
  .transform((midnight): Day => midnight.toISOString().slice(0, 10));

const verdictSchema = z.object({
  StatusAttributeString: z.string().nullish(),
  HasErrors: z.boolean().nullish(),
  HasValidationErrors: z.boolean().nullish(),
  ValidationErrors: z.array(z.object({ Message: z.string() })).nullish(),
});
type Verdict = z.infer<typeof verdictSchema>;

const failureSchema = z
  .object({ Message: z.string().optional(), Elements: z.array(verdictSchema).optional() })
  .catch({});

/** Xero keeps two decimals even in a currency that has none. */
export function amountOf(faceValue: number, currency: string): number {
  return Math.round(toMinorUnits(faceValue, currency));
}

export async function readBody<Body>(response: Response, schema: z.ZodType<Body>): Promise<Body> {
  const text = await response.text().catch(() => '');
  const [, body] = attempt((): unknown => JSON.parse(text));
  if (response.status === 400 && text.includes('used with a different request')) {
    throw new BooksError('later', 'Xero still remembers an earlier attempt at this record.');
  }
  if (!response.ok) throw failureOf(response.status, body);
  return checked(body, schema);
}

export async function readRows<Row>(
  response: Response,
  name: string,
  row: z.ZodType<Row>,
): Promise<Row[]> {
  const envelope = await readBody(response, z.record(z.string(), z.unknown()));
  return checked(envelope[name], z.array(row));
}

/** A record can be refused inside a 200, and may then carry an id all the same. */
export function outcomeOf<Row>(reply: unknown, row: z.ZodType<Row>): Row | BooksError {
  const verdict = checked(reply, verdictSchema);
  const messages = messagesOf(verdict);
  const isFlagged =
    verdict.StatusAttributeString === 'ERROR' || verdict.HasErrors || verdict.HasValidationErrors;
  return isFlagged || messages.length > 0 ? explainRefusal(messages) : checked(reply, row);
}

export function unreadableReply(): BooksError {
  return new BooksError('later', 'Xero sent a reply that Feenote could not read.');
}

function checked<Value>(given: unknown, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(given);
  if (!result.success) throw unreadableReply();
  return result.data;
}

function failureOf(status: number, body: unknown): BooksError {
  if (status === 403) {
    return new BooksError('reconnect', 'Xero no longer lets Feenote in. Reconnect to carry on.');
  }
  if (status === 404) return new BooksError('person', 'Xero no longer has this record.');

  const { Message = `Error ${status}`, Elements = [] } = failureSchema.parse(body);
  const messages = Elements.flatMap(messagesOf);
  return explainRefusal(messages.length > 0 ? messages : [Message]);
}

function messagesOf({ ValidationErrors }: Verdict): string[] {
  return (ValidationErrors ?? []).map((error) => error.Message);
}
