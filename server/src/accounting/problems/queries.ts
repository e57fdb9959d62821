import type { BooksProblem } from '@feenote/domain/api/accounting';
import type { Page, PageQuery } from '@feenote/domain/api/pages';

import { type Cause, rulesOf } from './causes.ts';
import type { FirmContext } from '../../context.ts';
import { allOf } from '../../database/conditions.ts';
import { cursorParameters, mapPage, PAGE_LIMIT, toPage } from '../../database/paging.ts';
import { notFound } from '../../http/refusal.ts';

type Row = Omit<BooksProblem, 'title' | 'remedies'> & { cause: Cause; recordName: string };

const SELECT_PROBLEMS = `
  SELECT id, kind, cause, reason, amount, clientId, invoiceId, coalesce(
    (SELECT number FROM invoices WHERE id = invoiceId),
    (SELECT name FROM clients WHERE id = clientId)) AS recordName
  FROM books_problems`;

const IS_OPEN = 'firmId = :firmId AND answer IS NULL';

export function getProblem({ database, firmId }: FirmContext, id: string): BooksProblem {
  const sql = `${SELECT_PROBLEMS} WHERE firmId = :firmId AND id = :id`;
  const row = database.get<Row>(sql, { firmId, id });
  if (!row) throw notFound('problem');
  return toProblem(row);
}

/** What failed comes before the bookkeeper's list, and each has its newest first. */
export function listOpenProblems(
  { database, firmId }: FirmContext,
  { cursor }: PageQuery,
): Page<BooksProblem> {
  const where = allOf(IS_OPEN, cursor && '(kind, id) < (:cursorKey, :cursorId)');
  const rows = database.all<Row>(
    `${SELECT_PROBLEMS} WHERE ${where} ORDER BY kind DESC, id DESC ${PAGE_LIMIT}`,
    { firmId, ...cursorParameters(cursor) },
  );
  return mapPage(toPage(rows, 'kind'), toProblem);
}

export function listProblemsOf(
  { database, firmId }: FirmContext,
  recordId: string,
): BooksProblem[] {
  const sql = `${SELECT_PROBLEMS} WHERE ${IS_OPEN} AND recordId = :recordId ORDER BY id`;
  return database.all<Row>(sql, { firmId, recordId }).map(toProblem);
}

function toProblem(row: Row): BooksProblem {
  const { heading, remedies } = rulesOf(row);
  return { ...row, title: `${heading} ${row.recordName}`, remedies };
}
