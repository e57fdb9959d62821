import type { FastifyRequest } from 'fastify';
import { NIL } from 'uuid';
import { z } from 'zod';

import type { Collection, Stored } from './collections.ts';
import { badRequest, ValidationError, withId } from './errors.ts';
import type { Ledger } from './state.ts';
import type { Shown } from './wire.ts';

export type ApiRequest = FastifyRequest<{ Params: { id?: string } }>;

const recordSchema = z.record(z.string(), z.unknown());

const querySchema = z.object({
  summarizeErrors: z.stringbool().default(true),
  unitdp: z.string().optional(),
});

export function writeRecords<Row extends Stored>(
  collection: Collection<Row>,
  ledger: Ledger,
  request: ApiRequest,
): object {
  const { summarizeErrors, unitdp } = querySchema.parse(request.query);
  const unitPlaces = unitdp === '4' ? 4 : 2;
  const results = recordsIn(request.body, collection.name).map((given) =>
    resultOf(collection, given, () => {
      const target = targetOf(collection, ledger, request, given);
      const row = target
        ? collection.update(ledger, target, given, unitPlaces)
        : collection.create(ledger, given, unitPlaces);
      return collection.show(row, ledger.organisation);
    }),
  );

  const Elements = results.filter((result) => result.StatusAttributeString === 'ERROR');
  if (summarizeErrors && Elements.length > 0) {
    const Message = 'A validation exception occurred';
    throw badRequest(10, 'ValidationException', { Message, Elements });
  }
  return { [collection.name]: results };
}

/** A body is one record, or a list of them under the collection's name. */
function recordsIn(body: unknown, name: string): Shown[] {
  const listed = recordSchema.safeParse(body).data?.[name] ?? [body];
  const records = z.array(recordSchema).min(1).safeParse(listed).data;
  if (records) return records;
  throw badRequest(14, 'PostDataInvalidException', { Message: 'Invalid Json data' });
}

/** A PUT always creates. A POST updates the record that it can match. */
function targetOf<Row extends Stored>(
  collection: Collection<Row>,
  ledger: Ledger,
  { method, params }: ApiRequest,
  given: Shown,
): Row | undefined {
  if (method === 'PUT') return undefined;
  const id = params.id ?? given[collection.idField];
  if (typeof id === 'string') return withId(collection.rows(ledger.organisation), id);
  return collection.match?.(ledger, given);
}

function resultOf(
  { idField, errorFlag }: Pick<Collection<Stored>, 'idField' | 'errorFlag'>,
  given: Shown,
  write: () => Shown,
): Shown {
  try {
    return { ...write(), StatusAttributeString: 'OK' };
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    return {
      ...given,
      [idField]: NIL,
      [errorFlag]: true,
      StatusAttributeString: 'ERROR',
      ValidationErrors: [{ Message: error.message }],
    };
  }
}
