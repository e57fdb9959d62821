import { omit, orderBy } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { Collection, Stored } from './collections.ts';
import type { Organisation } from './state.ts';
import { lowerCaseField, parseWhere } from './where.ts';
import type { Shown } from './wire.ts';

const LARGEST_PAGE = 1_000;

const commaListSchema = z
  .string()
  .transform((list) => list.toLowerCase().split(','))
  .optional();

const querySchema = z.object({
  where: z.string().default(''),
  order: z.string().default(''),
  searchTerm: z.string().toLowerCase().optional(),
  IDs: commaListSchema,
  InvoiceNumbers: commaListSchema,
  ContactIDs: commaListSchema,
  Statuses: commaListSchema,
  includeArchived: z.stringbool().default(false),
  summaryOnly: z.stringbool().default(false),
  page: z.coerce.number().optional(),
  pageSize: z.coerce.number().default(100),
});
type Query = z.infer<typeof querySchema>;

export function listRecords<Row extends Stored>(
  collection: Collection<Row>,
  organisation: Organisation,
  request: FastifyRequest,
): object {
  const query = querySchema.parse(request.query);
  const since = instantOf(request.headers['if-modified-since']);
  const changed = collection.rows(organisation).filter((row) => row.updatedAt >= since);
  const direction = query.order === 'UpdatedDateUTC DESC' ? 'desc' : 'asc';
  const records = orderBy(changed, ['updatedAt', 'id'], [direction, 'asc'])
    .map((row) => collection.show(row, organisation))
    .filter(parseWhere(query.where))
    .filter((record) => passesFilters(record, collection, query))
    .map((record) => omit(record, omittedFields(query)));
  if (query.page === undefined) return { [collection.name]: records };

  const { page } = query;
  const pageSize = Math.min(query.pageSize, LARGEST_PAGE);
  const itemCount = records.length;
  return {
    pagination: { page, pageSize, pageCount: Math.ceil(itemCount / pageSize), itemCount },
    [collection.name]: records.slice((page - 1) * pageSize, page * pageSize),
  };
}

/** The header is read as UTC, to the second. */
function instantOf(ifModifiedSince = '1970-01-01T00:00:00'): number {
  return Date.parse(`${ifModifiedSince.slice(0, 19)}Z`);
}

function passesFilters(
  record: Shown,
  { idField, searchedFields }: Pick<Collection<Stored>, 'idField' | 'searchedFields'>,
  { searchTerm, ...query }: Query,
): boolean {
  const isListed = (field: string, values?: string[]): boolean =>
    !values || values.includes(lowerCaseField(record, field));
  const isFound =
    !searchTerm ||
    searchedFields.some((field) => lowerCaseField(record, field).includes(searchTerm));
  return (
    isFound &&
    isListed(idField, query.IDs) &&
    isListed('InvoiceNumber', query.InvoiceNumbers) &&
    isListed('Contact.ContactID', query.ContactIDs) &&
    isListed('Status', query.Statuses) &&
    (query.includeArchived || record.ContactStatus !== 'ARCHIVED')
  );
}

function omittedFields({ summaryOnly, page }: Query): string[] {
  if (summaryOnly) return ['LineItems', 'Payments'];
  return page === undefined ? ['LineItems'] : [];
}
